import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { getUsableData } from "../../../cache/getUsableData";
import { HiddenReviewNotes } from "../../../components/community/HiddenReviewNotes";
import { PostMenu } from "../../../components/community/PostMenu";
import { RatingSummaryCard } from "../../../components/community/RatingSummaryCard";
import { ThreadCard } from "../../../components/community/ThreadCard";
import { useReviewAction } from "../../../components/community/usePostingActions";
import { SectionFallback } from "../../../components/layout/SectionFallback";
import { TextCardShapes } from "../../../components/skeletons/SkeletonShapes";
import { LinkRow } from "../../../components/ui/LinkRow";
import { Section } from "../../../components/ui/Section";
import { useReviews } from "../../../hooks/api/usePosts";
import { useRecordSheet } from "../../../hooks/useRecordSheet";
import type { Post, PostedAcademy } from "../../../types/community";
import { PostPromptCard } from "./PostPromptCard";

const PREVIEW_COUNT = 2;

export function ReviewSection({ academy }: { academy: PostedAcademy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useReviews(academy.id);
  const page = getUsableData(query)?.pages[0];
  const reviewAction = useReviewAction(academy, page);
  const menu = useRecordSheet<Post>();
  const count = page?.summary.reviewCount ?? 0;
  const showAllAction = {
    label: t("community.reviews.showAll", { count }),
    onPress: () => navigation.navigate("Reviews", { academy }),
  };

  return (
    <Section
      title={t("community.reviews.title")}
      action={count > PREVIEW_COUNT ? showAllAction : undefined}
    >
      {page ? (
        <>
          {count === 0 && (
            <PostPromptCard
              icon="star"
              tone="accent"
              title={t("community.reviews.emptyTitle")}
              caption={t("community.reviews.emptyMessage")}
              action={reviewAction}
            />
          )}
          <RatingSummaryCard summary={page.summary}>
            {reviewAction && <LinkRow {...reviewAction} />}
          </RatingSummaryCard>
          <HiddenReviewNotes page={page} />
          {page.items.slice(0, PREVIEW_COUNT).map((review) => (
            <ThreadCard key={review.id} post={review} onOpenMenu={menu.open} />
          ))}
        </>
      ) : (
        <SectionFallback query={query} skeleton={<TextCardShapes cardCount={1} />} />
      )}
      {menu.record && <PostMenu {...menu.props} post={menu.record} academy={academy} />}
    </Section>
  );
}
