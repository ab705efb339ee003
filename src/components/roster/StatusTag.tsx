import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { Tag } from "../ui/Tag";

export const STATUS_TONES = { active: "success", paused: "warning", withdrawn: "neutral" } as const;

export function StatusTag({ status }: { status: Schemas["RosterStatus"] }) {
  const { t } = useTranslation();
  return <Tag label={t(`roster.status.${status}`)} tone={STATUS_TONES[status]} />;
}
