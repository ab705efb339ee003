import { queryOptions } from "@tanstack/react-query";
import {
  getFamilySchedule,
  getFamilyTuition,
  getHousehold,
  listRefundEstimates,
} from "../api/household";
import { createAccountKey } from "./queryKeys";

export function createHouseholdQuery(userId: string | null) {
  return queryOptions({
    queryKey: createAccountKey(userId, "household"),
    queryFn: ({ signal }) => getHousehold({ signal }),
    meta: { isCachedOffline: true },
  });
}

export function createFamilyScheduleQuery(userId: string | null) {
  return queryOptions({
    queryKey: createAccountKey(userId, "familySchedule"),
    queryFn: ({ signal }) => getFamilySchedule({ signal }),
    meta: { isCachedOffline: true },
  });
}

export function createFamilyTuitionQuery(userId: string | null) {
  return queryOptions({
    queryKey: createAccountKey(userId, "familyTuition"),
    queryFn: ({ signal }) => getFamilyTuition({ signal }),
    meta: { isCachedOffline: true },
  });
}

export function createRefundEstimatesQuery(userId: string | null) {
  return queryOptions({
    queryKey: createAccountKey(userId, "refundEstimates"),
    queryFn: ({ signal }) => listRefundEstimates({ signal }),
    meta: { isCachedOffline: true },
  });
}
