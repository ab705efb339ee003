import { Skeleton } from "../skeletons/Skeleton";
import { LoadFailureBanner } from "./LoadFailureBanner";
import type { QueryFallbackProps } from "./QueryFallback";

/** A compact QueryFallback, for one section of a screen that has otherwise loaded. */
export function SectionFallback({
  query,
  skeleton,
}: Pick<QueryFallbackProps, "query" | "skeleton">) {
  return query.error ? (
    <LoadFailureBanner onRetry={query.refetch} />
  ) : (
    <Skeleton>{skeleton}</Skeleton>
  );
}
