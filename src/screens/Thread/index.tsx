import { useTranslation } from "react-i18next";
import { hasErrorCode } from "../../api/errors";
import { getUsableData } from "../../cache/getUsableData";
import { PostCard } from "../../components/community/PostCard";
import { PostMenu } from "../../components/community/PostMenu";
import { ReplyBubble } from "../../components/community/ReplyBubble";
import { PagedList } from "../../components/layout/PagedList";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { TextCardShapes } from "../../components/skeletons/SkeletonShapes";
import { EmptyState } from "../../components/ui/EmptyState";
import { useThread } from "../../hooks/api/usePosts";
import { useRecordSheet } from "../../hooks/useRecordSheet";
import type { ScreenProps } from "../../types/navigation";
import type { Post } from "../../types/community";
import { ReplyComposer } from "./components/ReplyComposer";
import { useReplyDraft } from "./useReplyDraft";

export function ThreadScreen({ navigation, route }: ScreenProps<"Thread">) {
  const { t } = useTranslation();
  const { postId } = route.params;
  const query = useThread(postId);
  const thread = getUsableData(query)?.pages[0];
  const draft = useReplyDraft(postId);
  const menu = useRecordSheet<Post>();

  if (hasErrorCode(query.error, "notFound")) {
    return (
      <StackScreen>
        <ScrollContent>
          <EmptyState
            title={t("community.thread.unavailableTitle")}
            message={t("community.thread.unavailableMessage")}
          />
        </ScrollContent>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={thread?.academy.name}
      footer={thread?.canReply && <ReplyComposer draft={draft} />}
    >
      <PagedList
        query={query}
        skeleton={<TextCardShapes />}
        header={thread && <PostCard post={thread.post} onOpenMenu={menu.open} />}
        renderItem={(reply) => <ReplyBubble post={reply} onOpenMenu={menu.open} />}
        emptyState={
          <EmptyState
            title={t("community.thread.emptyTitle")}
            message={t("community.thread.emptyMessage")}
          />
        }
      />
      {thread && menu.record && (
        <PostMenu
          {...menu.props}
          post={menu.record}
          academy={thread.academy}
          onRemove={menu.record.id === postId ? () => navigation.goBack() : undefined}
        />
      )}
    </StackScreen>
  );
}
