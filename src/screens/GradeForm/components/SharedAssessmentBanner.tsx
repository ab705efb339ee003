import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Banner } from "../../../components/ui/Banner";

/** Replaces the fields that an instructor cannot change for other classes' students. */
export function SharedAssessmentBanner({ assessment }: { assessment: Schemas["Assessment"] }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="people"
      tone="neutral"
      message={`${assessment.title} · ${t("grades.max")} ${assessment.max}`}
      caption={t("myAcademy.sharedAssessment")}
    />
  );
}
