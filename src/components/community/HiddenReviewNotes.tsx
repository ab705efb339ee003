import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { Banner } from "../ui/Banner";
import { Footnote } from "../ui/Footnote";

/** Explains why the list lacks the user's own review, or differs from the public rating. */
export function HiddenReviewNotes({ page }: { page: Schemas["ReviewPage"] }) {
  const { t } = useTranslation();
  const count = page.summary.blockedCount;
  return (
    <>
      {page.ownReview?.isHidden && (
        <Banner icon="eye-off" message={t("community.reviews.hidden")} />
      )}
      {count > 0 && (
        <Footnote icon="eye-off-outline">{t("community.reviews.blocked", { count })}</Footnote>
      )}
    </>
  );
}
