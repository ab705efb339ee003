import { queryOptions } from "@tanstack/react-query";
import { getAcademy, type PriceSelection } from "../api/academies";
import { createDirectoryKey } from "./queryKeys";

export function createAcademyQuery(academyId: string, priceSelection: PriceSelection = {}) {
  return queryOptions({
    queryKey: createDirectoryKey("academy", academyId, priceSelection),
    queryFn: ({ signal }) => getAcademy(academyId, priceSelection, { signal }),
    meta: { isCachedOffline: true },
  });
}
