import { useTranslation } from "react-i18next";
import { PagedList } from "../../components/layout/PagedList";
import { StackScreen } from "../../components/layout/StackScreen";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { EmptyState } from "../../components/ui/EmptyState";
import { Footnote } from "../../components/ui/Footnote";
import { useBlocks } from "../../hooks/api/useModeration";
import { BlockRow } from "./components/BlockRow";

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useBlocks();
  const hasBlocks = query.data?.pages.some((page) => page.items.length > 0);
  return (
    <StackScreen title={t("community.blocks.title")}>
      <PagedList
        query={query}
        skeleton={<ListCardShape rowCount={3} />}
        header={hasBlocks && <Footnote>{t("community.blocks.note")}</Footnote>}
        renderItem={(block) => <BlockRow block={block} />}
        emptyState={
          <EmptyState
            title={t("community.blocks.emptyTitle")}
            message={t("community.blocks.emptyMessage")}
          />
        }
      />
    </StackScreen>
  );
}
