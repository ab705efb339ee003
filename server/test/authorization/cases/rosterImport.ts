import { MANAGERS, type AuthorizationCases } from "../scenario.ts";

const TABLE = {
  columns: [{ heading: "이름", field: "name" }],
  rows: [{ rowNumber: 2, cells: ["이서연"] }],
};

export default {
  readRosterSheets: { allowed: MANAGERS, createRequest: () => ({ body: { text: "이서연" } }) },
  previewRosterImport: { allowed: MANAGERS, createRequest: () => ({ body: TABLE }) },
  importRoster: {
    allowed: MANAGERS,
    createRequest: () => ({
      body: {
        table: TABLE,
        rowNumbers: [2],
        paidRowNumbers: [],
        defaultPaymentDay: 1,
        defaultEnrolledOn: "2027-01-01",
      },
    }),
  },
} satisfies AuthorizationCases;
