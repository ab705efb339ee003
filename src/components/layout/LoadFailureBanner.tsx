import { useTranslation } from "react-i18next";
import type { Action } from "../../hooks/useAction";
import { Banner } from "../ui/Banner";
import { TextButton } from "../ui/TextButton";

export function LoadFailureBanner({ onRetry }: { onRetry: Action }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="cloud-offline-outline"
      tone="neutral"
      message={t("common.loadFailed")}
      action={<TextButton label={t("common.tryAgain")} onPress={onRetry} />}
    />
  );
}
