import { t } from "i18next";
import type { Schemas } from "../api/types";
import type { QueuedEdit } from "../state/queuedEdits";

type InquiryEdit = QueuedEdit<"updateInquiry">;

export const INQUIRY_STAGES: Schemas["InquiryStage"][] = ["new", "contacted", "enrolled"];

/** An inquiry with its queued edits applied. */
export type EditedInquiry = Schemas["Inquiry"] & { hasPendingEdit: boolean };

export interface StageColumn {
  stage: Schemas["InquiryStage"];
  /** Newest first. */
  inquiries: EditedInquiry[];
  /** Inquiries of the stage on pages that are not loaded. */
  remainingCount: number;
  totalCount: number;
}

export function applyInquiryEdits(
  inquiry: Schemas["Inquiry"],
  edits: InquiryEdit[],
): EditedInquiry {
  return edits
    .filter((edit) => edit.input.path.inquiryId === inquiry.id)
    .reduce<EditedInquiry>(
      (edited, edit) => ({
        ...edited,
        ...edit.input.body,
        hasPendingEdit: edited.hasPendingEdit || edit.status === "pending",
      }),
      { ...inquiry, hasPendingEdit: false },
    );
}

export function createStageColumns(
  pages: Schemas["InquiryBoardPage"][],
  edits: InquiryEdit[],
): StageColumn[] {
  // An inquiry that changed its stage between two requests can be on both pages.
  const inquiriesById = new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item]));
  const activeInquiries = [...inquiriesById.values()]
    .map((inquiry) => applyInquiryEdits(inquiry, edits))
    .filter((inquiry) => !inquiry.isArchived)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));

  return INQUIRY_STAGES.map((stage) => {
    const inquiries = activeInquiries.filter((inquiry) => inquiry.stage === stage);
    const remainingCount = pages.at(-1)?.remainingCounts[stage] ?? 0;
    return { stage, inquiries, remainingCount, totalCount: inquiries.length + remainingCount };
  });
}

export function getAdjacentStages(stage: Schemas["InquiryStage"]) {
  const index = INQUIRY_STAGES.indexOf(stage);
  return { previousStage: INQUIRY_STAGES[index - 1], nextStage: INQUIRY_STAGES[index + 1] };
}

export function formatSenderName({ name }: Schemas["Inquiry"]): string {
  return name ?? t("inquiries.deletedSender");
}

/** An inquiry's values for its student. Its name is the guardian's, so the form asks for one. */
export function getInitialEntryValues({
  reservedEntryId,
  childGrade,
  phone,
  note,
}: Schemas["Inquiry"]) {
  const contacts: Schemas["RosterContact"][] = phone ? [{ relation: "guardian", phone }] : [];
  return { id: reservedEntryId, grade: childGrade, contacts, note: note === "" ? null : note };
}
