import type { Schemas } from "../../api/types";

export type ImportSource = Schemas["RosterSheets"] & {
  /** The file's name, or a label for pasted rows. */
  label: string;
  /** The chosen sheet, with the member's corrections. */
  sheet: Schemas["RosterSheets"]["sheets"][number];
};

function countRecognizedColumns({ table }: ImportSource["sheet"]): number {
  return table.columns.filter(({ field }) => field !== "note" && field !== "ignored").length;
}

/** Chooses the sheet with the most recognized columns, because the first may be a cover. */
export function createImportSource(label: string, response: Schemas["RosterSheets"]): ImportSource {
  const sheet = response.sheets.reduce((best, next) =>
    countRecognizedColumns(next) > countRecognizedColumns(best) ? next : best,
  );
  return { ...response, label, sheet };
}
