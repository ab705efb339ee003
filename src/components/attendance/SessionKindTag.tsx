import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { formatDate } from "../../utils/dates";
import { Tag } from "../ui/Tag";

/** Marks a session that is not at its usual time. */
export function SessionKindTag({ classSession }: { classSession: Schemas["ClassSession"] }) {
  const { t } = useTranslation();
  const { kind, date, originalDate } = classSession;
  if (kind === "regular") return null;
  const label =
    originalDate && originalDate !== date
      ? t("classCalendar.session.movedFrom", { date: formatDate(originalDate, "monthDay") })
      : t(`classCalendar.session.${kind}`);
  return <Tag tone="accent" label={label} />;
}
