import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useProfile } from "../../hooks/api/useProfile";
import { useOwnShare } from "../../state/locationShare";
import { useSessionStore } from "../../state/session";
import { ActionTile } from "../ui/ActionTile";
import { Row } from "../ui/Flex";
import { Section } from "../ui/Section";

/** The alarm and the fake call need neither a response nor a session. */
export function SafetyTools() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canShare = useSessionStore(
    (state) => state.session?.role === "student" && !state.hasExpired,
  );
  const isSharing = useOwnShare() !== null;
  // Caches the guardians' phone numbers for an alarm without a connection.
  useProfile();

  return (
    <Section title={t("safety.title")}>
      <Row gap="md" align="stretch">
        {canShare && (
          <ActionTile
            icon={isSharing ? "radio" : "navigate"}
            tone={isSharing ? "accent" : "primary"}
            label={t(isSharing ? "safety.sharing.active" : "safety.sharing.title")}
            onPress={() => navigation.navigate("LocationSharing")}
          />
        )}
        <ActionTile
          icon="megaphone"
          tone="danger"
          label={t("safety.alarm.title")}
          onPress={() => navigation.navigate("Alarm")}
        />
        <ActionTile
          icon="call"
          tone="success"
          label={t("safety.fakeCall.title")}
          onPress={() => navigation.navigate("FakeCall")}
        />
      </Row>
    </Section>
  );
}
