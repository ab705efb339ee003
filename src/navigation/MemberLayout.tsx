import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent } from "../components/layout/QueryContent";
import { ScrollContent } from "../components/layout/ScrollContent";
import { StackScreen } from "../components/layout/StackScreen";
import { ListCardShape } from "../components/skeletons/SkeletonShapes";
import { EmptyState } from "../components/ui/EmptyState";
import { useMemberships } from "../hooks/api/useMemberships";
import { MembershipContext } from "../hooks/useCurrentAcademy";
import type { RootStackParamList } from "../types/navigation";
import { PERMISSIONS_BY_SCREEN } from "./screenPermissions";
import { useScreenMembership } from "./useScreenMembership";

type MemberLayoutProps = PropsWithChildren<{ route?: { name: keyof RootStackParamList } }>;

function MemberLayout({ route, children }: MemberLayoutProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMemberships();
  const membership = useScreenMembership(query.data?.memberships);
  const permission = route && PERMISSIONS_BY_SCREEN[route.name];
  if (membership && (!permission || membership.permissions.includes(permission))) {
    return <MembershipContext value={membership}>{children}</MembershipContext>;
  }

  const reason = membership ? "noPermission" : "noMembership";
  return (
    <StackScreen title={t("tabs.MyAcademy")}>
      <ScrollContent>
        <QueryContent query={query} skeleton={<ListCardShape />}>
          {() => (
            <EmptyState
              title={t(`myAcademy.${reason}.title`)}
              message={t(`myAcademy.${reason}.message`)}
              action={{
                label: t("myAcademy.showHome"),
                onPress: () => navigation.navigate("Tabs", { screen: "Home" }, { pop: true }),
              }}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}

/** The `layout` of a screen, or the `screenLayout` of a group, that calls useCurrentAcademy. */
export function renderMemberLayout({ route, children }: MemberLayoutProps) {
  return <MemberLayout route={route}>{children}</MemberLayout>;
}
