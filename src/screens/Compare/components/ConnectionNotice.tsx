import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui/Banner";
import { IconButton } from "../../../components/ui/IconButton";
import { useIsOnline } from "../../../hooks/device/useIsOnline";
import type { Action } from "../../../hooks/useAction";
import type { ComparisonColumn } from "../../../utils/comparison/columns";
import { formatAge } from "../../../utils/dates";

interface ConnectionNoticeProps {
  columns: ComparisonColumn[];
  hasRefreshFailed: boolean;
  /** Academies that have no column, because nothing about them is stored on this phone. */
  missingCount: number;
  onRetry: Action;
}

/** States what is missing, or else the age of the oldest column, while the listings cannot load. */
export function ConnectionNotice({
  columns,
  hasRefreshFailed,
  missingCount,
  onRetry,
}: ConnectionNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !hasRefreshFailed) return null;

  const oldestUpdateMs = Math.min(...columns.map((column) => column.updatedAtMs));
  return (
    <Banner
      icon="cloud-offline-outline"
      message={t(isOnline ? "common.refreshFailedBanner" : "common.offlineBanner")}
      caption={
        missingCount > 0
          ? t("compare.notices.unavailable", { count: missingCount })
          : t("common.savedAt", { age: formatAge(new Date(oldestUpdateMs)) })
      }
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
