import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { Tag } from "../ui/Tag";

const TONES = { pending: "warning", excused: "secondary", unexcused: "neutral" } as const;

export function DecisionTag({ report: { decision } }: { report: Schemas["AbsenceReport"] }) {
  const { t } = useTranslation();
  return <Tag tone={TONES[decision]} label={t(`absenceReports.decision.${decision}`)} />;
}
