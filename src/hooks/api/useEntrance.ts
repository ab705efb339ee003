import { useMutation, useQuery } from "@tanstack/react-query";
import { getEntrance, reissueEntranceCode, setEntrance } from "../../api/entrance";
import type { RequestBody } from "../../api/types";
import { useAccountKey } from "../../cache/queryKeys";
import { PUBLIC_LISTING_QUERIES } from "../../cache/queryNames";
import { useCurrentAcademy } from "../useCurrentAcademy";
import { useIdempotentMutation } from "./useIdempotentMutation";

export function useEntrance() {
  const { id } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("entrance", id),
    queryFn: ({ signal }) => getEntrance(id, { signal }),
    meta: { isCachedOffline: true },
  });
}

export function useSetEntrance() {
  const { id } = useCurrentAcademy();
  return useMutation({
    mutationFn: (point: RequestBody<"setEntrance">) => setEntrance(id, point),
    meta: { invalidates: ["entrance", "attendanceOverview", ...PUBLIC_LISTING_QUERIES] },
  });
}

export function useReissueEntranceCode() {
  return useIdempotentMutation(reissueEntranceCode, { invalidates: ["entrance"] });
}
