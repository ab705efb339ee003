import { useTranslation } from "react-i18next";
import { getUsableData } from "../../cache/getUsableData";
import { HiddenReviewNotes } from "../../components/community/HiddenReviewNotes";
import { PostMenu } from "../../components/community/PostMenu";
import { RatingSummaryCard } from "../../components/community/RatingSummaryCard";
import { ThreadCard } from "../../components/community/ThreadCard";
import { useReviewAction } from "../../components/community/usePostingActions";
import { PagedList } from "../../components/layout/PagedList";
import { StackScreen } from "../../components/layout/StackScreen";
import { TextCardShapes } from "../../components/skeletons/SkeletonShapes";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { useReviews } from "../../hooks/api/usePosts";
import { useRecordSheet } from "../../hooks/useRecordSheet";
import type { ScreenProps } from "../../types/navigation";
import type { Post } from "../../types/community";

export function ReviewsScreen({ route }: ScreenProps<"Reviews">) {
  const { t } = useTranslation();
  const { academy } = route.params;
  const query = useReviews(academy.id);
  const page = getUsableData(query)?.pages[0];
  const reviewAction = useReviewAction(academy, page);
  const menu = useRecordSheet<Post>();

  return (
    <StackScreen
      title={t("community.reviews.title")}
      footer={reviewAction && <Button {...reviewAction} />}
    >
      <PagedList
        query={query}
        skeleton={<TextCardShapes cardCount={4} />}
        header={
          page && (
            <>
              <RatingSummaryCard summary={page.summary} />
              <HiddenReviewNotes page={page} />
            </>
          )
        }
        renderItem={(review) => <ThreadCard post={review} onOpenMenu={menu.open} />}
        emptyState={
          <EmptyState
            title={t("community.reviews.emptyTitle")}
            message={t("community.reviews.emptyMessage")}
          />
        }
      />
      {menu.record && <PostMenu {...menu.props} post={menu.record} academy={academy} />}
    </StackScreen>
  );
}
