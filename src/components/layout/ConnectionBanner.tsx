import { useTranslation } from "react-i18next";
import { useIsOnline } from "../../hooks/device/useIsOnline";
import type { Action } from "../../hooks/useAction";
import { formatAge } from "../../utils/dates";
import { Banner } from "../ui/Banner";
import { IconButton } from "../ui/IconButton";

interface ConnectionBannerProps {
  /** When the data on screen was fetched. */
  updatedAtMs: number;
  hasRefreshFailed: boolean;
  /** Replaces the age of the data. */
  caption?: string;
  onRetry: Action;
}

/** States the age of cached data while the phone is offline or the last refresh failed. */
export function ConnectionBanner({
  updatedAtMs,
  hasRefreshFailed,
  caption,
  onRetry,
}: ConnectionBannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !hasRefreshFailed) return null;

  return (
    <Banner
      icon="cloud-offline-outline"
      message={t(isOnline ? "common.refreshFailedBanner" : "common.offlineBanner")}
      caption={caption ?? t("common.savedAt", { age: formatAge(new Date(updatedAtMs)) })}
      action={
        isOnline && (
          <IconButton
            icon="refresh"
            color="warningText"
            label={t("common.tryAgain")}
            onPress={onRetry}
          />
        )
      }
    />
  );
}
