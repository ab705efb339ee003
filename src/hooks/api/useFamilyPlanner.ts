import { useQuery } from "@tanstack/react-query";
import {
  createFamilyScheduleQuery,
  createFamilyTuitionQuery,
  createRefundEstimatesQuery,
} from "../../cache/familyQueries";
import { getUsableData } from "../../cache/getUsableData";
import { useSession } from "../../state/session";
import type { Enrollment } from "../../types/household";
import { listClassSessions } from "../../utils/family/classSessions";
import type { LinkedBilling } from "../../utils/family/dueItems";
import { isSameLink } from "../../utils/family/fees";
import { getAllEnrollments } from "../../utils/family/householdTotals";
import { useHousehold } from "./useHousehold";

export function useFamilySchedule() {
  const query = useQuery(createFamilyScheduleQuery(useSession()?.userId ?? null));
  const schedule = getUsableData(query);
  return { query, schedule, linkedSchedules: schedule?.linkedSchedules ?? [] };
}

/** The classes of a student or a guardian's children on `dates`. A guardian's include queued edits. */
export function useFamilyClassSessions(dates: string[]) {
  const { query, schedule, linkedSchedules } = useFamilySchedule();
  const { household } = useHousehold();
  const enrollments = household ? getAllEnrollments(household) : (schedule?.enrollments ?? []);
  return {
    query,
    classSessions: listClassSessions(enrollments, linkedSchedules, dates),
    /** True when the linked academies' sessions are unknown for one of `dates`. */
    isIncomplete:
      !schedule || (linkedSchedules.length > 0 && dates.some((date) => date > schedule.endDate)),
  };
}

export function useFamilyTuition() {
  const query = useQuery(createFamilyTuitionQuery(useSession()?.userId ?? null));
  const tuition = getUsableData(query);
  const billing: LinkedBilling = tuition ?? { invoices: [], uninvoicedMonths: [] };
  return { query, billing, isIncomplete: !tuition };
}

export function useRefundEstimates() {
  return useQuery(createRefundEstimatesQuery(useSession()?.userId ?? null));
}

/** Whether the academy's invoices replace the child's typed amount and payment day. */
export function useIsInvoiced(link: Pick<Enrollment, "childId" | "academyId">): boolean {
  return useFamilyTuition().billing.invoices.some((invoice) => isSameLink(invoice, link));
}
