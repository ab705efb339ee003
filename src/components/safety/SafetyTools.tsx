import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useLocationSharingStatus } from "../../hooks/api/useLocationSharing";
import { useProfile } from "../../hooks/api/useProfile";
import { useOwnShareStatus } from "../../hooks/useOwnShareStatus";
import { useSessionStore } from "../../state/session";
import { ActionTile } from "../ui/ActionTile";
import { Row } from "../ui/Flex";
import { Section } from "../ui/Section";
import { SHARE_TILES } from "./shareTiles";
import { StoppedAlarmBanner } from "./StoppedAlarmBanner";

/** The alarm and the fake call need neither a response nor a session. */
export function SafetyTools() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canShare = useSessionStore(
    (state) => state.session?.role === "student" && !state.hasExpired,
  );
  const shareStatus = useOwnShareStatus();
  // An alarm needs the guardians' phone numbers and the consent without waiting for a request.
  const hasNoGuardian = useProfile().data?.guardians.length === 0;
  useLocationSharingStatus({ isEnabled: canShare && !hasNoGuardian });

  return (
    <Section title={t("safety.title")}>
      <Row gap="md" align="stretch">
        {canShare && (
          <ActionTile
            {...(shareStatus ? SHARE_TILES[shareStatus] : { icon: "navigate" })}
            label={t(shareStatus ? `safety.sharing.status.${shareStatus}` : "safety.sharing.title")}
            onPress={() => navigation.navigate("LocationSharing")}
          />
        )}
        <ActionTile
          icon="megaphone"
          tone="danger"
          label={t("alarm.title")}
          onPress={() => navigation.navigate("Alarm")}
        />
        <ActionTile
          icon="call"
          tone="success"
          label={t("safety.fakeCall.title")}
          onPress={() => navigation.navigate("FakeCall")}
        />
      </Row>
      <StoppedAlarmBanner />
    </Section>
  );
}
