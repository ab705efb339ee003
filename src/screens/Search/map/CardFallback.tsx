import { AcademyCardShapes } from "../../../components/academy/AcademyCardShapes";
import type { QueryFallbackProps } from "../../../components/layout/QueryFallback";
import { Skeleton } from "../../../components/skeletons/Skeleton";
import { RetryBanner } from "./RetryBanner";

/** What replaces an AcademyCard while its query loads, or after it fails. */
export function CardFallback({ query }: Pick<QueryFallbackProps, "query">) {
  if (query.error) return <RetryBanner onRetry={query.refetch} />;
  return (
    <Skeleton>
      <AcademyCardShapes cardCount={1} />
    </Skeleton>
  );
}
