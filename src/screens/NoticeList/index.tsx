import { useTranslation } from "react-i18next";
import { PagedList } from "../../components/layout/PagedList";
import { StackScreen } from "../../components/layout/StackScreen";
import { TextCardShapes } from "../../components/skeletons/SkeletonShapes";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { useNotices } from "../../hooks/api/useNotices";
import { useRefetchOnFocus } from "../../hooks/useRefetchOnFocus";
import type { ScreenProps } from "../../types/navigation";
import { SentNoticeCard } from "./components/SentNoticeCard";

export function NoticeListScreen({ navigation }: ScreenProps<"NoticeList">) {
  const { t } = useTranslation();
  const query = useNotices();
  useRefetchOnFocus(query.refetch);
  return (
    <StackScreen
      title={t("notices.title")}
      footer={
        <Button
          icon="create-outline"
          label={t("notices.compose")}
          onPress={() => navigation.navigate("NoticeComposer")}
        />
      }
    >
      <PagedList
        query={query}
        skeleton={<TextCardShapes cardCount={4} />}
        emptyState={
          <EmptyState title={t("notices.emptyTitle")} message={t("notices.emptyMessage")} />
        }
        renderItem={(notice) => <SentNoticeCard notice={notice} />}
      />
    </StackScreen>
  );
}
