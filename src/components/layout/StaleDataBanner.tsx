import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../../hooks/device/useIsOnline";
import { formatAge } from "../../utils/dates";
import { Banner } from "../ui/Banner";
import { IconButton } from "../ui/IconButton";

interface StaleDataBannerProps {
  query: Pick<UseQueryResult, "dataUpdatedAt" | "isRefetchError" | "refetch">;
}

/** States the age of cached data while the phone is offline or the last refresh failed. */
export function StaleDataBanner({ query }: StaleDataBannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !query.isRefetchError) return null;

  return (
    <Banner
      icon="cloud-offline-outline"
      message={t(isOnline ? "common.refreshFailedBanner" : "common.offlineBanner")}
      caption={t("common.savedAt", { age: formatAge(new Date(query.dataUpdatedAt)) })}
      action={
        isOnline && (
          <IconButton
            icon="refresh"
            color="warningText"
            label={t("common.tryAgain")}
            onPress={query.refetch}
          />
        )
      }
    />
  );
}
