import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui/Banner";
import { TextButton } from "../../../components/ui/TextButton";
import {
  setComparisonConflictPostponed,
  useComparisonConflictStore,
} from "../../../state/comparisonConflict";

/** Reopens the choice between the guest's comparison and the account's. */
export function ConflictBanner() {
  const { t } = useTranslation();
  const hasConflict = useComparisonConflictStore((state) => state.savedEntries !== null);
  if (!hasConflict) return null;

  return (
    <Banner
      icon="git-compare-outline"
      tone="warning"
      message={t("compare.conflict.banner")}
      caption={t("compare.conflict.bannerCaption")}
      action={
        <TextButton
          label={t("compare.conflict.choose")}
          onPress={() => setComparisonConflictPostponed(false)}
        />
      }
    />
  );
}
