import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/ui/EmptyState";
import type { InboxFilter } from "../../../hooks/api/useInbox";

export function EmptyParentInbox({ filter }: { filter: InboxFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t(`inbox.empty.${filter.kind ?? "all"}`)}
      message={t("inbox.empty.parentMessage")}
      action={{
        label: t("inbox.empty.enterCode"),
        onPress: () => navigation.navigate("AcceptRosterInvite", { childId: filter.childId }),
      }}
    />
  );
}
