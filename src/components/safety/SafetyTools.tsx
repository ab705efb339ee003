import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useProfile } from "../../hooks/useProfile";
import { useOwnShare } from "../../state/locationShare";
import { useSession } from "../../state/session";
import { ActionTile } from "../ui/ActionTile";
import { Row } from "../ui/Flex";
import { Section } from "../ui/Section";

/** Waits for no request, so that it works offline and while its screen is loading. */
export function SafetyTools() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStudent = useSession()?.role === "student";
  const isSharing = useOwnShare() !== null;
  // Caches the guardians' phone numbers for an alarm without a connection.
  useProfile();

  return (
    <Section title={t("safety.title")}>
      <Row gap="md" align="stretch">
        {isStudent && (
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
