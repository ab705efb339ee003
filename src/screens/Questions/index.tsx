import { useTranslation } from "react-i18next";
import { PostMenu } from "../../components/community/PostMenu";
import { describeAnswerers } from "../../components/community/postText";
import { ThreadCard } from "../../components/community/ThreadCard";
import { useQuestionAction } from "../../components/community/usePostingActions";
import { PagedList } from "../../components/layout/PagedList";
import { StackScreen } from "../../components/layout/StackScreen";
import { TextCardShapes } from "../../components/skeletons/SkeletonShapes";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { useQuestions } from "../../hooks/api/usePosts";
import { useRecordSheet } from "../../hooks/useRecordSheet";
import type { ScreenProps } from "../../types/navigation";
import type { Post } from "../../types/community";

export function QuestionsScreen({ route }: ScreenProps<"Questions">) {
  const { t } = useTranslation();
  const { academy } = route.params;
  const query = useQuestions(academy.id);
  const questionAction = useQuestionAction(academy);
  const menu = useRecordSheet<Post>();

  return (
    <StackScreen
      title={t("community.questions.title")}
      footer={questionAction && <Button {...questionAction} />}
    >
      <PagedList
        query={query}
        skeleton={<TextCardShapes cardCount={4} />}
        renderItem={(question) => <ThreadCard post={question} onOpenMenu={menu.open} />}
        emptyState={
          <EmptyState
            title={t("community.questions.emptyTitle")}
            message={describeAnswerers(academy)}
          />
        }
      />
      {menu.record && <PostMenu {...menu.props} post={menu.record} academy={academy} />}
    </StackScreen>
  );
}
