import { useTranslation } from "react-i18next";
import { hasErrorCode } from "../../api/errors";
import type { RequestBody } from "../../api/types";
import { useCreateReview, useUpdateReview } from "../../hooks/api/usePosts";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { showDialog } from "../../state/dialog";

type Review = RequestBody<"createReview">;

/** Returns a function that resolves to false if the user cancels. */
export function useSaveReview(academyId: string, isEditing: boolean) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const creation = useCreateReview();
  const update = useUpdateReview();

  async function updateReview(review: Review): Promise<boolean> {
    await update.mutateAsync({ academyId, ...review });
    return true;
  }

  async function createReview(review: Review): Promise<boolean> {
    if (!(await requireSignIn())) return false;
    try {
      await creation.mutateAsync({ academyId, ...review });
      return true;
    } catch (error) {
      // A guest can sign in to an account that has already reviewed the academy.
      if (!hasErrorCode(error, "reviewExists")) throw error;
      const shouldReplace = await showDialog({
        title: t("community.reviewForm.replaceTitle"),
        message: t("community.reviewForm.replaceMessage"),
        confirmLabel: t("community.reviewForm.replace"),
      });
      return shouldReplace && updateReview(review);
    }
  }

  return isEditing ? updateReview : createReview;
}
