import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useCanActAsParent } from "../../hooks/useCanActAsParent";
import type { PostedAcademy } from "../../types/community";
import type { IconName } from "../../types/icons";

export interface PostingAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Returns null if the user can neither write nor edit a review of `academy`. */
export function useReviewAction(
  academy: PostedAcademy,
  page: Schemas["ReviewPage"] | undefined,
): PostingAction | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canPost = useCanActAsParent(academy.id);
  const review = page?.ownReview ?? undefined;
  if (!page || !canPost || academy.status !== "open" || review?.isHidden) return null;

  return {
    icon: "create-outline",
    label: t(review ? "community.reviews.edit" : "community.reviews.write"),
    onPress: () => navigation.navigate("ReviewForm", { academy, review }),
  };
}

/** Returns null if the user cannot ask a question about `academy`. */
export function useQuestionAction(academy: PostedAcademy): PostingAction | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canPost = useCanActAsParent(academy.id);
  if (!canPost || academy.status !== "open") return null;

  return {
    icon: "help-circle-outline",
    label: t("community.questions.ask"),
    onPress: () => navigation.navigate("QuestionForm", { academy }),
  };
}
