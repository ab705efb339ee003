import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { FactCard } from "../../../components/ui/FactCard";
import { formatDate, formatInstant } from "../../../utils/dates";
import { formatBusinessNumber } from "../../../utils/verification/businessNumber";

export function ClaimDetails({ claim }: { claim: Schemas["Verification"] }) {
  const { t } = useTranslation();
  const details = [
    { label: t("verification.form.academy"), value: claim.academyName },
    { label: t("verification.businessNo"), value: formatBusinessNumber(claim.businessNo) },
    { label: t("verification.representativeName"), value: claim.representativeName },
    { label: t("verification.openingDate"), value: formatDate(claim.openingDate, "fullDate") },
    { label: t("verification.submittedAt"), value: formatInstant(claim.createdAt, "monthDayTime") },
  ];

  return <FactCard facts={details} />;
}
