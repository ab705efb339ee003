import { useTranslation } from "react-i18next";
import { Tag } from "../ui/Tag";

export function ScoreChangeTag({ change }: { change: number }) {
  const { t } = useTranslation();
  if (change === 0) return <Tag label={t("grades.change.none")} />;
  return change > 0 ? (
    <Tag tone="success" icon="arrow-up" label={t("grades.change.up", { points: change })} />
  ) : (
    <Tag tone="accent" icon="arrow-down" label={t("grades.change.down", { points: -change })} />
  );
}
