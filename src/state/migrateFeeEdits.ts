import type { RequestInput } from "../api/types";
import type { FeeItemValues } from "../types/household";
import { splitFeeItems } from "../utils/family/enrollmentForms";

type FeeChangePath = RequestInput<"saveFeeChange">["path"];

/** In version 1 of the queue, one list held the monthly and the one-time items. */
type Version1FeeEdit =
  | {
      operationId: "createEnrollment";
      input: { body: { startMonth: string; items: FeeItemValues[] } };
    }
  | {
      operationId: "saveFeeChange";
      input: { path: FeeChangePath; body: { items: FeeItemValues[] } };
    }
  | { operationId: "deleteFeeChange"; input: { path: FeeChangePath } };

const FEE_OPERATION_IDS = ["createEnrollment", "saveFeeChange", "deleteFeeChange"];

function isFeeEdit(edit: { operationId: string }): edit is Version1FeeEdit {
  return FEE_OPERATION_IDS.includes(edit.operationId);
}

/** Converts an edit of version 1 so that it gives every month the total that it gave then. */
export function migrateFeeEdit(edit: { operationId: string }): {
  operationId: string;
  input?: unknown;
} {
  return isFeeEdit(edit) ? { ...edit, input: convertInput(edit) } : edit;
}

function convertInput({ operationId, input }: Version1FeeEdit) {
  switch (operationId) {
    case "createEnrollment":
      return {
        ...input,
        body: { ...input.body, ...splitFeeItems(input.body.items, input.body.startMonth) },
      };
    case "saveFeeChange":
      return { ...input, body: splitFeeItems(input.body.items, input.path.month) };
    case "deleteFeeChange":
      return { ...input, query: { oneTimeCosts: "delete" } };
  }
}
