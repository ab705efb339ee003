import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui/Banner";
import { IconButton } from "../../../components/ui/IconButton";
import { dismissAccuracyNotice, useSearchSessionStore } from "../../../state/search";

/** Shown once for each launch, until it is dismissed. */
export function AccuracyNotice() {
  const { t } = useTranslation();
  const isDismissed = useSearchSessionStore((state) => state.isNoticeDismissed);
  if (isDismissed) return null;

  return (
    <Banner
      icon="information-circle-outline"
      tone="primary"
      message={t("search.accuracyNotice")}
      action={
        <IconButton
          icon="close"
          color="primaryText"
          label={t("search.dismissNotice")}
          onPress={dismissAccuracyNotice}
        />
      }
    />
  );
}
