import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { getPricePosition } from "../../api/pricePosition";
import type { Schemas } from "../../api/types";
import { useAccountKey } from "../../cache/queryKeys";
import { useCurrentAcademy } from "../useCurrentAcademy";

/** The server returns the closest group for which the academy has a price. */
export function usePricePosition(group: Schemas["PriceGroup"]) {
  const { id: academyId } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("pricePosition", academyId, group),
    queryFn: ({ signal }) => getPricePosition(academyId, group, { signal }),
    placeholderData: keepPreviousData,
    meta: { isCachedOffline: true },
  });
}
