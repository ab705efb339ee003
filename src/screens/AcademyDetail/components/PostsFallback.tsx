import { useTranslation } from "react-i18next";
import type { QueryFallbackProps } from "../../../components/layout/QueryFallback";
import { Skeleton } from "../../../components/skeletons/Skeleton";
import { TextCardShapes } from "../../../components/skeletons/SkeletonShapes";
import { Banner } from "../../../components/ui/Banner";
import { TextButton } from "../../../components/ui/TextButton";

/** A compact QueryFallback, for a section of a page that has otherwise loaded. */
export function PostsFallback({ query }: Pick<QueryFallbackProps, "query">) {
  const { t } = useTranslation();
  if (!query.error) {
    return (
      <Skeleton>
        <TextCardShapes cardCount={1} />
      </Skeleton>
    );
  }
  return (
    <Banner
      icon="cloud-offline-outline"
      tone="neutral"
      message={t("common.loadFailed")}
      action={<TextButton label={t("common.tryAgain")} onPress={query.refetch} />}
    />
  );
}
