import { useMutation, useQuery } from "@tanstack/react-query";
import {
  cancelOwnershipTransfer,
  closeAcademyAccount,
  declineOwnershipOffer,
  getClosingPreview,
  getOwnershipTransfer,
  listOwnershipOffers,
  nameSuccessor,
} from "../../api/ownership";
import { useAccountKey } from "../../cache/queryKeys";
import { POST_QUERIES, PUBLIC_LISTING_QUERIES } from "../../cache/queryNames";
import { useCurrentAcademy } from "../useCurrentAcademy";
import { useEndMembership } from "./useEndMembership";

export function useOwnershipTransfer() {
  const { id } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("ownershipTransfer", id),
    queryFn: ({ signal }) => getOwnershipTransfer(id, { signal }),
    staleTime: 0,
  });
}

export function useNameSuccessor() {
  const { id } = useCurrentAcademy();
  return useMutation({
    mutationFn: (memberId: string) => nameSuccessor(id, memberId),
    meta: { invalidates: ["ownershipTransfer"] },
  });
}

export function useCancelOwnershipTransfer() {
  const { id } = useCurrentAcademy();
  return useMutation({
    mutationFn: () => cancelOwnershipTransfer(id),
    meta: { invalidates: ["ownershipTransfer"] },
  });
}

/** Returns the offer, if the current academy's owner named the user as successor. */
export function useOwnershipOffer() {
  const { id, role } = useCurrentAcademy();
  const { data } = useQuery({
    queryKey: useAccountKey("ownershipOffers"),
    queryFn: ({ signal }) => listOwnershipOffers({ signal }),
    enabled: role !== "owner",
  });
  return role === "owner" ? undefined : data?.items.find(({ academy }) => academy.id === id);
}

export function useDeclineOwnershipOffer() {
  return useMutation({
    mutationFn: declineOwnershipOffer,
    meta: { invalidates: ["ownershipOffers", "memberships"] },
  });
}

export function useClosingPreview(academyId: string) {
  return useQuery({
    queryKey: useAccountKey("closingPreview", academyId),
    queryFn: ({ signal }) => getClosingPreview(academyId, { signal }),
    staleTime: 0,
  });
}

export function useCloseAcademyAccount() {
  return useEndMembership(closeAcademyAccount, {
    invalidates: ["memberships", ...PUBLIC_LISTING_QUERIES, ...POST_QUERIES],
  });
}
