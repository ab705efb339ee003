import { useMutation, useQuery } from "@tanstack/react-query";
import * as billingApi from "../../api/billing";
import type { RequestBody, Schemas } from "../../api/types";
import { useAccountKey } from "../../cache/queryKeys";
import { useCurrentAcademy } from "../useCurrentAcademy";

export function useBillingMonth(month: string) {
  const { id: academyId } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("billingMonth", academyId, month),
    queryFn: ({ signal }) => billingApi.getBillingMonth(academyId, month, { signal }),
    meta: { isCachedOffline: true },
  });
}

export function useInvoice(invoiceId: string) {
  const { id: academyId } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("invoice", academyId, invoiceId),
    queryFn: ({ signal }) => billingApi.getInvoice({ academyId, invoiceId }, { signal }),
  });
}

export function useStudentFees(rosterEntryId: string) {
  const { id: academyId } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("studentFees", academyId, rosterEntryId),
    queryFn: ({ signal }) => billingApi.listStudentFees({ academyId, rosterEntryId }, { signal }),
    // The result fills a form, which must not start from an older fee.
    gcTime: 0,
  });
}

export function usePreviewStudentFee(rosterEntryId: string) {
  const { id: academyId } = useCurrentAcademy();
  return useMutation({
    mutationFn: (fee: Schemas["StudentFee"]) =>
      billingApi.previewStudentFee({ academyId, rosterEntryId }, fee),
  });
}

export function usePreviewEnrollmentDate() {
  const { id: academyId } = useCurrentAcademy();
  return useMutation({
    mutationFn: ({ rosterEntryId, enrolledOn }: { rosterEntryId: string; enrolledOn: string }) =>
      billingApi.previewEnrollmentDate({ academyId, rosterEntryId }, enrolledOn),
  });
}

export function useSettlement(
  rosterEntryId: string,
  change: Schemas["RosterStatusChange"],
  { isEnabled }: { isEnabled: boolean },
) {
  const { id: academyId } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("settlement", academyId, rosterEntryId, change),
    queryFn: ({ signal }) =>
      billingApi.previewSettlement({ academyId, rosterEntryId }, change, { signal }),
    enabled: isEnabled,
    gcTime: 0,
  });
}

export function useBillingSettings() {
  const { id: academyId } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("billingSettings", academyId),
    queryFn: ({ signal }) => billingApi.getBillingSettings(academyId, { signal }),
  });
}

export function useUpdateBillingSettings() {
  const { id: academyId } = useCurrentAcademy();
  return useMutation({
    mutationFn: (changes: RequestBody<"updateBillingSettings">) =>
      billingApi.updateBillingSettings(academyId, changes),
    meta: { invalidates: ["billingSettings", "reminderPreview", "invoice"] },
  });
}

export function useFamilyInvoices(childId: string) {
  return useQuery({
    queryKey: useAccountKey("familyInvoices", childId),
    queryFn: ({ signal }) => billingApi.listFamilyInvoices(childId, { signal }),
    meta: { isCachedOffline: true },
  });
}

export function useFamilyInvoice(childId: string, invoiceId: string) {
  return useQuery({
    queryKey: useAccountKey("familyInvoice", childId, invoiceId),
    queryFn: ({ signal }) => billingApi.getFamilyInvoice(childId, invoiceId, { signal }),
    meta: { isCachedOffline: true },
  });
}
