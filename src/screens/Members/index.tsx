import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { invalidateAccountQueries } from "../../cache/queryClient";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Button } from "../../components/ui/Button";
import { useMembers } from "../../hooks/api/useMembers";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { KioskSection } from "./components/KioskSection";
import { ManagementSection } from "./components/ManagementSection";
import { MemberList } from "./components/MemberList";

export function MembersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPermission } = useCurrentAcademy();
  const query = useMembers();

  return (
    <StackScreen
      title={t("members.title")}
      footer={
        hasPermission("manageMembers") ? (
          <Button
            icon="person-add"
            label={t("members.invite.action")}
            onPress={() => navigation.navigate("MemberInvite")}
          />
        ) : undefined
      }
    >
      <ScrollContent onRefresh={invalidateAccountQueries}>
        <QueryContent query={query} skeleton={<ListCardShape rowCount={3} />}>
          {({ members, invites }) => <MemberList members={members} invites={invites} />}
        </QueryContent>
        {hasPermission("manageKiosks") && <KioskSection />}
        <ManagementSection />
      </ScrollContent>
    </StackScreen>
  );
}
