import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useDeviceServices } from "../../services/DeviceServices";
import { formatPhone } from "../../utils/phone";
import { Row } from "../ui/Flex";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Touchable } from "../ui/Touchable";

export function ContactRow({ contact }: { contact: Schemas["RosterContact"] }) {
  const { t } = useTranslation();
  const { systemApps } = useDeviceServices();
  const relation = t(`rosterRecord.contacts.relation.${contact.relation}`);
  const phone = formatPhone(contact.phone);

  return (
    <ListRow
      title={relation}
      caption={phone}
      trailing={
        <Row gap="sm">
          <Touchable
            aria-label={t("rosterRecord.contacts.text", { relation, phone })}
            onPress={() => systemApps.openTextMessage(contact.phone)}
          >
            <IconTile icon="chatbubble" size={44} />
          </Touchable>
          <Touchable
            aria-label={t("rosterRecord.contacts.call", { relation, phone })}
            onPress={() => systemApps.openDialer(contact.phone)}
          >
            <IconTile icon="call" tone="success" size={44} />
          </Touchable>
        </Row>
      }
    />
  );
}
