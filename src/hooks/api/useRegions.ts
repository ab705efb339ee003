import { useQuery } from "@tanstack/react-query";
import { listRegions } from "../../api/regions";
import { createDirectoryKey } from "../../cache/queryKeys";
import type { Region } from "../../utils/directory/regions";

/** The regions one level below `parent`, with their academy counts. */
export function useRegions(parent: Omit<Region, "dong">) {
  return useQuery({
    queryKey: createDirectoryKey("regions", parent),
    queryFn: ({ signal }) => listRegions(parent, { signal }),
    meta: { isCachedOffline: true },
  });
}
