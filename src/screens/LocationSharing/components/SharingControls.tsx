import { useTranslation } from "react-i18next";
import { LocationFaultBanner } from "../../../components/permissions/LocationFaultBanner";
import { Card } from "../../../components/ui/Card";
import { Column } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { Mascot } from "../../../components/ui/Mascot";
import { SwitchRow } from "../../../components/ui/SwitchRow";
import { Text } from "../../../components/ui/Text";
import { useProfile } from "../../../hooks/api/useProfile";
import { useOwnShare } from "../../../state/locationShare";
import { useSharingSwitch } from "../useSharingSwitch";
import { ConsentSheet } from "./ConsentSheet";
import { ShareCountdown } from "./ShareCountdown";
import { SharingNotices } from "./SharingNotices";

export function SharingControls() {
  const { t } = useTranslation();
  const share = useOwnShare();
  const { fault, isStarting, isStopping, setSharing, consentSheetProps } = useSharingSwitch();
  const guardians = useProfile().data?.guardians;
  const recipients = t("safety.sharing.recipients", {
    names:
      guardians?.map(({ displayName }) => displayName).join(", ") ?? t("safety.sharing.guardians"),
  });

  return (
    <>
      <Card variant="hero">
        {share ? (
          <ShareCountdown endsAtMs={share.endsAtMs} />
        ) : (
          <Column gap="xs" align="center">
            <Mascot size={96} />
            <Text variant="title" align="center">
              {t("safety.sharing.offTitle")}
            </Text>
            <Text variant="secondary" color="textMuted" align="center">
              {t("safety.sharing.offMessage")}
            </Text>
          </Column>
        )}
      </Card>
      <Card variant="list">
        <SwitchRow
          leading={<IconTile icon="navigate" />}
          title={t("safety.sharing.switch")}
          caption={isStarting ? t("safety.sharing.starting") : recipients}
          isOn={share !== null}
          onChange={setSharing}
        />
      </Card>
      {fault && <LocationFaultBanner fault={fault} onRetry={() => setSharing(true)} />}
      {!fault && !isStarting && !isStopping && <SharingNotices />}
      <ConsentSheet recipients={recipients} {...consentSheetProps} />
    </>
  );
}
