import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui/Banner";
import { TextButton } from "../../../components/ui/TextButton";
import type { Action } from "../../../hooks/useAction";

export function RetryBanner({ onRetry }: { onRetry: Action }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="alert-circle-outline"
      message={t("map.search.markersFailed")}
      action={<TextButton color="warningText" label={t("common.tryAgain")} onPress={onRetry} />}
    />
  );
}
