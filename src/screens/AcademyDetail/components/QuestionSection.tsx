import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { getUsableData } from "../../../cache/getUsableData";
import { PostMenu } from "../../../components/community/PostMenu";
import { describeAnswerers } from "../../../components/community/postText";
import { ThreadCard } from "../../../components/community/ThreadCard";
import { useQuestionAction } from "../../../components/community/usePostingActions";
import { SectionFallback } from "../../../components/layout/SectionFallback";
import { TextCardShapes } from "../../../components/skeletons/SkeletonShapes";
import { Section } from "../../../components/ui/Section";
import { useQuestions } from "../../../hooks/api/usePosts";
import { useRecordSheet } from "../../../hooks/useRecordSheet";
import type { Post, PostedAcademy } from "../../../types/community";
import { PostPromptCard } from "./PostPromptCard";

const PREVIEW_COUNT = 2;

export function QuestionSection({ academy }: { academy: PostedAcademy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useQuestions(academy.id);
  const page = getUsableData(query)?.pages[0];
  const questionAction = useQuestionAction(academy);
  const menu = useRecordSheet<Post>();
  const count = page?.questionCount ?? 0;
  const showAllAction = {
    label: t("community.questions.showAll", { count }),
    onPress: () => navigation.navigate("Questions", { academy }),
  };

  return (
    <Section
      title={t("community.questions.title")}
      action={count > PREVIEW_COUNT ? showAllAction : undefined}
    >
      {page ? (
        <>
          {page.items.slice(0, PREVIEW_COUNT).map((question) => (
            <ThreadCard key={question.id} post={question} onOpenMenu={menu.open} />
          ))}
          {(count === 0 || questionAction) && (
            <PostPromptCard
              icon="chatbubbles"
              tone="primary"
              title={t(`community.questions.${count === 0 ? "emptyTitle" : "promptTitle"}`)}
              caption={describeAnswerers(academy)}
              action={questionAction}
            />
          )}
        </>
      ) : (
        <SectionFallback query={query} skeleton={<TextCardShapes cardCount={1} />} />
      )}
      {menu.record && <PostMenu {...menu.props} post={menu.record} academy={academy} />}
    </Section>
  );
}
