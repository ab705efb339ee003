import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent } from "../components/layout/QueryContent";
import { ScrollContent } from "../components/layout/ScrollContent";
import { StackScreen } from "../components/layout/StackScreen";
import { ListCardShape } from "../components/skeletons/SkeletonShapes";
import { EmptyState } from "../components/ui/EmptyState";
import { useOwnership } from "../hooks/api/useOwnership";
import { OwnedAcademyContext } from "../hooks/useOwnedAcademy";

function OwnerLayout({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnership();
  const academy = query.data?.academy;
  if (academy) return <OwnedAcademyContext value={academy}>{children}</OwnedAcademyContext>;

  return (
    <StackScreen title={t("tabs.MyAcademy")}>
      <ScrollContent>
        <QueryContent query={query} skeleton={<ListCardShape />}>
          {() => (
            <EmptyState
              title={t("myAcademy.ownerOnly")}
              action={{
                label: t("myAcademy.showVerification"),
                onPress: () => navigation.navigate("Tabs", { screen: "Home" }, { pop: true }),
              }}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}

/** The `layout` of a screen, or the `screenLayout` of a group, that calls useOwnedAcademy. */
export function renderOwnerLayout({ children }: PropsWithChildren) {
  return <OwnerLayout>{children}</OwnerLayout>;
}
