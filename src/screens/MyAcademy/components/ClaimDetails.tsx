import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { formatBusinessNumber } from "../../../utils/businessNumber";
import { formatDate, formatInstant } from "../../../utils/dates";

export function ClaimDetails({ claim }: { claim: Schemas["Verification"] }) {
  const { t } = useTranslation();
  const details = [
    { label: t("verification.form.academy"), value: claim.academyName },
    { label: t("verification.businessNo"), value: formatBusinessNumber(claim.businessNo) },
    { label: t("verification.representativeName"), value: claim.representativeName },
    { label: t("verification.openingDate"), value: formatDate(claim.openingDate, "fullDate") },
    { label: t("verification.submittedAt"), value: formatInstant(claim.createdAt, "monthDayTime") },
  ];

  return (
    <Card gap="md">
      {details.map(({ label, value }) => (
        <Row key={label} accessible gap="md" align="flex-start">
          <Text variant="secondary" color="textMuted">
            {label}
          </Text>
          <Column fill>
            <Text variant="secondary" weight="semiBold" align="right">
              {value}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
