import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Skeleton } from "../../../components/skeletons/Skeleton";
import { HeroCardShape } from "../../../components/skeletons/SkeletonShapes";
import { Banner } from "../../../components/ui/Banner";
import { TextButton } from "../../../components/ui/TextButton";
import { SettlementCard } from "./SettlementCard";

export function SettlementPreview({ query }: { query: UseQueryResult<Schemas["Settlement"]> }) {
  const { t } = useTranslation();
  if (query.data) return <SettlementCard settlement={query.data} />;
  if (query.isLoading)
    return (
      <Skeleton>
        <HeroCardShape />
      </Skeleton>
    );
  if (!query.isError) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={t("invoice.settlement.unavailable")}
      caption={t("invoice.settlement.unavailableCaption")}
      action={<TextButton label={t("common.tryAgain")} onPress={query.refetch} />}
    />
  );
}
