import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { FeeGroup } from "../../../components/billing/FeeGroup";
import { FeeRow } from "../../../components/billing/FeeRow";
import { PendingTag } from "../../../components/edits/PendingTag";
import { StatusTag } from "../../../components/roster/StatusTag";
import { Avatar } from "../../../components/ui/Avatar";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import type { RosterEntry } from "../../../types/roster";
import { formatDate } from "../../../utils/dates";
import { joinParts } from "../../../utils/joinParts";
import { formatPaymentDay } from "../../../utils/roster/text";

interface ProfileCardProps {
  entry: RosterEntry;
  classes: Schemas["RosterClass"][];
}

export function ProfileCard({ entry, classes }: ProfileCardProps) {
  const { t } = useTranslation();
  const entryClasses = classes.filter(({ id }) => entry.classIds.includes(id));
  const bornOn =
    entry.birthDate && t("roster.entry.bornOn", { date: formatDate(entry.birthDate, "fullDate") });
  const caption = joinParts([entry.school, bornOn]);

  return (
    <Card variant="hero" gap="lg">
      <Row gap="lg">
        <Avatar name={entry.name} size={64} />
        <Column fill gap="xs">
          <Text role="heading" variant="title">
            {entry.name}
          </Text>
          <Row wrap gap="xs">
            <StatusTag status={entry.status} />
            {entry.grade && <Tag label={t(`domain.childGrade.${entry.grade}`)} tone="primary" />}
            {entryClasses.map(({ id, name }) => (
              <Tag key={id} label={name} tone="secondary" />
            ))}
            {entry.hasPendingEdit && <PendingTag />}
          </Row>
          {caption !== "" && (
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          )}
        </Column>
      </Row>
      {entry.paymentDay !== null && (
        <FeeGroup>
          <FeeRow
            label={`${t("invoice.itemKind.tuition")} · ${formatPaymentDay(entry.paymentDay)}`}
            amountKRW={entry.amountKRW}
          />
        </FeeGroup>
      )}
    </Card>
  );
}
