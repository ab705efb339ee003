import { useMutation, useQuery } from "@tanstack/react-query";
import {
  deleteListingChangeRequest,
  listListingChangeRequests,
  requestListingChanges,
} from "../../api/listingChanges";
import type { RequestBody } from "../../api/types";
import { useAccountKey } from "../../cache/queryKeys";
import { useCurrentAcademy } from "../useCurrentAcademy";

export function useListingChangeRequests() {
  const { id } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("listingChangeRequests", id),
    queryFn: ({ signal }) => listListingChangeRequests(id, { signal }),
    meta: { isCachedOffline: true },
  });
}

export function useRequestListingChanges() {
  const { id } = useCurrentAcademy();
  return useMutation({
    mutationFn: (changes: RequestBody<"requestListingChanges">) =>
      requestListingChanges(id, changes),
    meta: { invalidates: ["listingChangeRequests"] },
  });
}

export function useDeleteListingChangeRequest() {
  const { id } = useCurrentAcademy();
  return useMutation({
    mutationFn: (requestId: string) => deleteListingChangeRequest(id, requestId),
    meta: { invalidates: ["listingChangeRequests"] },
  });
}
