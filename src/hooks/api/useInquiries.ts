import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import {
  addPhoneInquiry,
  deletePhoneInquiry,
  getInquiryBoard,
  listArchivedInquiries,
  listSentInquiries,
  sendInquiry,
} from "../../api/inquiries";
import type { RequestBody, Schemas } from "../../api/types";
import { CURSOR_PAGING } from "../../cache/cursorPaging";
import { getUsableData } from "../../cache/getUsableData";
import { useAccountKey } from "../../cache/queryKeys";
import { enqueueEdit } from "../../sync/editQueue";
import { createStageColumns, formatSenderName } from "../../utils/inquiries";
import { useCurrentAcademy } from "../useCurrentAcademy";
import { useIdempotentMutation } from "./useIdempotentMutation";
import { useQueuedEdits } from "./useQueuedEdits";

export const INQUIRY_OPERATION_IDS = ["updateInquiry"] as const;

export function useSendInquiry(academyId: string) {
  return useIdempotentMutation(
    (body: RequestBody<"sendInquiry">, options) => sendInquiry(academyId, body, options),
    { invalidates: ["sentInquiries"] },
  );
}

export function useAddPhoneInquiry() {
  const { id: academyId } = useCurrentAcademy();
  return useIdempotentMutation(
    (body: RequestBody<"addPhoneInquiry">, options) => addPhoneInquiry(academyId, body, options),
    { invalidates: ["inquiryBoard"] },
  );
}

export function useDeletePhoneInquiry() {
  const { id: academyId } = useCurrentAcademy();
  return useMutation({
    mutationFn: (inquiryId: string) => deletePhoneInquiry(academyId, inquiryId),
    meta: { invalidates: ["inquiryBoard"] },
  });
}

export function useSentInquiries() {
  return useInfiniteQuery({
    queryKey: useAccountKey("sentInquiries"),
    queryFn: ({ pageParam, signal }) => listSentInquiries(pageParam, { signal }),
    meta: { isCachedOffline: true },
    ...CURSOR_PAGING,
  });
}

export function useInquiryBoard() {
  const { id: academyId, hasPermission } = useCurrentAcademy();
  const query = useInfiniteQuery({
    queryKey: useAccountKey("inquiryBoard", academyId),
    queryFn: ({ pageParam, signal }) => getInquiryBoard(academyId, pageParam, { signal }),
    enabled: hasPermission("manageInquiries"),
    // A parent can send an inquiry at any time.
    staleTime: 0,
    meta: { isCachedOffline: true },
    ...CURSOR_PAGING,
  });
  const edits = useQueuedEdits(INQUIRY_OPERATION_IDS, query.dataUpdatedAt);
  const pages = getUsableData(query)?.pages;
  return { query, columns: pages && createStageColumns(pages, edits) };
}

export function useArchivedInquiries() {
  const { id: academyId } = useCurrentAcademy();
  const query = useInfiniteQuery({
    queryKey: useAccountKey("archivedInquiries", academyId),
    queryFn: ({ pageParam, signal }) => listArchivedInquiries(academyId, pageParam, { signal }),
    meta: { isCachedOffline: true },
    ...CURSOR_PAGING,
  });
  return { query, edits: useQueuedEdits(INQUIRY_OPERATION_IDS, query.dataUpdatedAt) };
}

/** The returned function adds the changes to the edit queue. */
export function useUpdateInquiry() {
  const { id: academyId } = useCurrentAcademy();

  return function updateInquiry(
    inquiry: Schemas["Inquiry"],
    changes: RequestBody<"updateInquiry">,
  ) {
    enqueueEdit({
      operationId: "updateInquiry",
      input: { path: { academyId, inquiryId: inquiry.id }, body: changes },
      label: formatSenderName(inquiry),
    });
  };
}
