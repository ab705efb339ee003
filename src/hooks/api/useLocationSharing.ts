import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import * as safetyApi from "../../api/safety";
import { CURSOR_PAGING } from "../../cache/cursorPaging";
import { useAccountKey } from "../../cache/queryKeys";
import { OWN_LOCATION_QUERIES } from "../../cache/queryNames";
import { useDeviceServices } from "../../services/DeviceServices";
import { storeConsent, useOwnShare } from "../../state/locationShare";
import { startSharing, stopSharing } from "../../sync/locationShareSync";

const AUDIT_POLLING_INTERVAL_MS = 15_000;

export function useLocationSharingStatus({ isEnabled = true } = {}) {
  return useQuery({
    queryKey: useAccountKey("locationSharingStatus"),
    async queryFn({ signal }) {
      const status = await safetyApi.getLocationSharingStatus({ signal });
      storeConsent(status.consentedAt !== null);
      return status;
    },
    enabled: isEnabled,
    staleTime: 0,
  });
}

export function useLocationShareRecords() {
  return useInfiniteQuery({
    queryKey: useAccountKey("locationShares"),
    queryFn: ({ pageParam, signal }) => safetyApi.listLocationShares(pageParam, { signal }),
    staleTime: 0,
    refetchInterval: useOwnShare() !== null && AUDIT_POLLING_INTERVAL_MS,
    ...CURSOR_PAGING,
  });
}

export function useGiveLocationConsent() {
  return useMutation({
    mutationFn: safetyApi.giveLocationConsent,
    meta: { invalidates: OWN_LOCATION_QUERIES },
  });
}

export function useWithdrawLocationConsent() {
  const { location } = useDeviceServices();
  return useMutation({
    mutationFn() {
      storeConsent(false);
      return Promise.all([stopSharing(location), safetyApi.withdrawLocationConsent()]);
    },
    meta: { invalidates: OWN_LOCATION_QUERIES },
  });
}

export function useStartSharing() {
  const { location } = useDeviceServices();
  return useMutation({
    mutationFn: () => startSharing(location, safetyApi.startLocationShare),
    meta: { invalidates: OWN_LOCATION_QUERIES },
  });
}

export function useStopSharing() {
  const { location } = useDeviceServices();
  return useMutation({
    mutationFn: () => stopSharing(location),
    meta: { invalidates: OWN_LOCATION_QUERIES },
  });
}

/** Ends a share that this phone has not stored, as after a lost response. */
export function useEndLocationShare() {
  return useMutation({
    mutationFn: safetyApi.endLocationShare,
    meta: { invalidates: OWN_LOCATION_QUERIES },
  });
}
