import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui/Banner";
import { TextButton } from "../../../components/ui/TextButton";
import type { useMarkers } from "../../../hooks/api/useMarkers";
import { useIsOnline } from "../../../hooks/device/useIsOnline";
import { RetryBanner } from "./RetryBanner";

interface MarkerNoticeProps {
  query: ReturnType<typeof useMarkers>;
  onShowList: () => void;
}

/** Explains why the map has no markers. */
export function MarkerNotice({ query, onShowList }: MarkerNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data?.totalCount === 0)
    return (
      <Banner
        icon="search"
        tone="primary"
        message={t("map.search.empty")}
        caption={t("map.search.emptyHint")}
      />
    );
  if (!query.isError) return null;
  if (isOnline) return <RetryBanner onRetry={query.refetch} />;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={t("map.search.offline")}
      action={
        <TextButton color="warningText" label={t("map.search.showList")} onPress={onShowList} />
      }
    />
  );
}
