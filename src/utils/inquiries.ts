import { t } from "i18next";
import type { Schemas } from "../api/types";
import type { QueuedEdit } from "../state/queuedEdits";

type InquiryEdit = QueuedEdit<"updateInquiry">;

export const INQUIRY_STAGES: Schemas["InquiryStage"][] = ["new", "contacted", "enrolled"];

/** An inquiry with its queued edits applied. */
export type EditedInquiry = Schemas["Inquiry"] & { isPending: boolean };

export interface StageColumn {
  stage: Schemas["InquiryStage"];
  /** Newest first. */
  inquiries: EditedInquiry[];
  /** Inquiries of the stage that the server left out of the board. */
  omittedCount: number;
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
        isPending: edited.isPending || edit.status === "pending",
      }),
      { ...inquiry, isPending: false },
    );
}

export function createStageColumns(
  board: Schemas["InquiryBoard"],
  edits: InquiryEdit[],
): StageColumn[] {
  const activeInquiries = board.items
    .map((inquiry) => applyInquiryEdits(inquiry, edits))
    .filter((inquiry) => !inquiry.isArchived)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));

  return INQUIRY_STAGES.map((stage) => {
    const inquiries = activeInquiries.filter((inquiry) => inquiry.stage === stage);
    const omittedCount = board.omittedCounts[stage];
    return { stage, inquiries, omittedCount, totalCount: inquiries.length + omittedCount };
  });
}

export function getAdjacentStages(stage: Schemas["InquiryStage"]) {
  const index = INQUIRY_STAGES.indexOf(stage);
  return { previousStage: INQUIRY_STAGES[index - 1], nextStage: INQUIRY_STAGES[index + 1] };
}

export function formatSenderName({ name }: Schemas["Inquiry"]): string {
  return name ?? t("inquiries.deletedSender");
}
