import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Card } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { TextButton } from "../../../components/ui/TextButton";
import { useNow } from "../../../hooks/time/useNow";
import { formatAge, formatInstant } from "../../../utils/dates";

interface PhoneCardProps {
  device: Schemas["SignedInDevice"];
  onSignOut: (name: string) => Promise<void>;
}

export function PhoneCard({ device, onSignOut }: PhoneCardProps) {
  const { t } = useTranslation();
  const age = formatAge(device.lastUsedAt, useNow());
  const name = device.deviceName ?? t("signedInPhones.unnamed");

  return (
    <Card variant="list">
      <ListRow
        leading={<IconTile icon="phone-portrait" tone={device.isCurrent ? "success" : "neutral"} />}
        title={name}
        caption={device.isCurrent ? undefined : t("signedInPhones.lastUsed", { age })}
        trailing={device.isCurrent && <Tag tone="success" label={t("signedInPhones.inUse")} />}
      />
      <Row wrap gap="sm" justify="space-between">
        <Text variant="caption" color="textMuted">
          {t("signedInPhones.signedInOn", { date: formatInstant(device.createdAt, "fullDate") })}
        </Text>
        <TextButton
          label={t("account.signOut.action")}
          aria-label={t("signedInPhones.signOutLabel", { name })}
          color="dangerText"
          onPress={() => onSignOut(name)}
        />
      </Row>
    </Card>
  );
}
