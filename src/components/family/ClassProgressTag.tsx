import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/time/useNow";
import { getSeoulTime } from "../../utils/dates";
import { Tag } from "../ui/Tag";

/** Shows by the clock alone whether one of today's classes is running or over. */
export function ClassProgressTag({ start, end }: { start: string; end: string }) {
  const { t } = useTranslation();
  const time = getSeoulTime(useNow());
  if (time < start) return null;
  if (time < end) return <Tag tone="primary" label={t("planner.today.running")} />;
  return <Tag label={t("planner.today.ended")} />;
}
