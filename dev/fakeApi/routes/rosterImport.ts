import type { Schemas } from "../../../src/api/types";
import type { FakeHandlers } from "../types";

const TABLE: Schemas["RosterImportTable"] = {
  columns: [
    { heading: "", field: "name" },
    { heading: "", field: "school" },
  ],
  rows: [{ rowNumber: 1, cells: ["김지우", "샛별중"] }],
};

/** Every sheet holds `student`. */
export function createRosterImportRoutes() {
  const student: Schemas["ImportedStudent"] = {
    rowNumber: 1,
    name: "김지우",
    school: "샛별중",
    grade: null,
    birthDate: null,
    contacts: [],
    note: null,
    status: "active",
    enrolledOn: null,
    paymentDay: null,
    amountKRW: 300_000,
    classNames: [],
    unreadCells: [],
  };

  const handlers: FakeHandlers = {
    readRosterSheets: () => ({
      sheets: [{ name: "", titleRowCount: 0, table: TABLE }],
      oversizedSheetNames: [],
    }),
    previewRosterImport: () => ({ students: [student], skippedRows: [] }),
    importRoster: ({ body }) => ({ addedCount: body.rowNumbers.length }),
  };
  return { student, handlers };
}
