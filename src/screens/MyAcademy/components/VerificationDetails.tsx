import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { FactCard } from "../../../components/ui/FactCard";
import { formatDate, formatInstant } from "../../../utils/dates";
import { formatBusinessNumber } from "../../../utils/verification/businessNumber";

export function VerificationDetails({ verification }: { verification: Schemas["Verification"] }) {
  const { t } = useTranslation();
  const details = [
    { label: t("verification.form.academy"), value: verification.academyName },
    { label: t("verification.businessNo"), value: formatBusinessNumber(verification.businessNo) },
    { label: t("verification.representativeName"), value: verification.representativeName },
    {
      label: t("verification.openingDate"),
      value: formatDate(verification.openingDate, "fullDate"),
    },
    {
      label: t("verification.submittedAt"),
      value: formatInstant(verification.createdAt, "monthDayTime"),
    },
  ];

  return <FactCard facts={details} />;
}
