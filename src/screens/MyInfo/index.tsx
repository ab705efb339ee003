import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { AccountExitRows } from "../../components/account/AccountExitRows";
import { SettingsRow } from "../../components/account/SettingsRow";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Card } from "../../components/ui/Card";
import { Section } from "../../components/ui/Section";
import { useHousehold } from "../../hooks/api/useHousehold";
import { useProfile } from "../../hooks/api/useProfile";
import { useSession } from "../../state/session";
import { LinkedChildren } from "./components/LinkedChildren";
import { LinkedGuardians } from "./components/LinkedGuardians";
import { ProfileDetails } from "./components/ProfileDetails";

export function MyInfoScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStudent = useSession()?.role === "student";
  const query = useProfile();
  // Started here so that it loads in parallel with the profile. ChildAvatar shares the result.
  useHousehold();

  return (
    <StackScreen title={t("account.title")}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent
          query={query}
          skeleton={
            <>
              <ListCardShape rowCount={1} />
              <ListCardShape rowCount={3} />
            </>
          }
        >
          {(profile) => (
            <>
              <ProfileDetails profile={profile} />
              {profile.role !== "student" && <LinkedChildren profile={profile} />}
              {profile.role === "student" && <LinkedGuardians profile={profile} />}
            </>
          )}
        </QueryContent>
        <Section title={t("account.account")}>
          <Card variant="list">
            {!isStudent && (
              <SettingsRow
                icon="phone-portrait"
                title={t("signedInPhones.title")}
                onPress={() => navigation.navigate("SignedInPhones")}
              />
            )}
            <SettingsRow
              icon="ban"
              title={t("community.blocks.title")}
              onPress={() => navigation.navigate("BlockedUsers")}
            />
            <AccountExitRows />
          </Card>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
