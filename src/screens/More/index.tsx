import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { SettingsRow } from "../../components/account/SettingsRow";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TabScreen } from "../../components/layout/TabScreen";
import { NotificationBell } from "../../components/notifications/NotificationBell";
import { Card } from "../../components/ui/Card";
import { Section } from "../../components/ui/Section";
import { LEGAL_DOCUMENT_IDS } from "../../constants/account";
import { useSession } from "../../state/session";
import { GuestCard } from "./components/GuestCard";
import { ModeCard } from "./components/ModeCard";
import { PreferenceRows } from "./components/PreferenceRows";
import { ProfileCard } from "./components/ProfileCard";

const LEGAL_ICONS = {
  terms: "document-text",
  privacy: "lock-closed",
  location: "location",
} as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();

  return (
    <TabScreen
      title={t("tabs.More")}
      subtitle={t("more.subtitle")}
      actions={session && <NotificationBell />}
    >
      <ScrollContent>
        {session ? <ProfileCard userRole={session.role} /> : <GuestCard />}
        {session && (
          <Section title={t("more.activity")}>
            <Card variant="list">
              <SettingsRow
                icon="heart"
                tone="danger"
                title={t("favorites.title")}
                onPress={() => navigation.navigate("Favorites")}
              />
              {session.role !== "student" && (
                <SettingsRow
                  icon="chatbubbles"
                  tone="primary"
                  title={t("inquiries.sent.title")}
                  onPress={() => navigation.navigate("SentInquiries")}
                />
              )}
            </Card>
          </Section>
        )}
        {session?.role !== "student" && (
          <Section title={t("more.staff")}>
            <ModeCard />
          </Section>
        )}
        <Section title={t("more.settings")}>
          <Card variant="list">
            {session && (
              <SettingsRow
                icon="options"
                title={t("notifications.settingsTitle")}
                onPress={() => navigation.navigate("NotificationSettings")}
              />
            )}
            <PreferenceRows />
          </Card>
        </Section>
        <Section title={t("more.about")}>
          <Card variant="list">
            <SettingsRow
              icon="help-buoy"
              title={t("support.title")}
              onPress={() => navigation.navigate("Support")}
            />
            <SettingsRow
              icon="library"
              title={t("more.credits.title")}
              onPress={() => navigation.navigate("Credits")}
            />
            {LEGAL_DOCUMENT_IDS.map((documentId) => (
              <SettingsRow
                key={documentId}
                icon={LEGAL_ICONS[documentId]}
                title={t(`legal.${documentId}.title`)}
                onPress={() => navigation.navigate("LegalDocument", { documentId })}
              />
            ))}
            <SettingsRow
              icon="information-circle"
              title={t("more.version")}
              value={Constants.expoConfig?.version}
            />
          </Card>
        </Section>
      </ScrollContent>
    </TabScreen>
  );
}
