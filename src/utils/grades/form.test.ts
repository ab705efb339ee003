import { buildRosterEntry } from "../../../test/factories/roster";
import {
  convertRowsToGrades,
  createGradeRow,
  createSavedRows,
  selectRows,
  validateRows,
  validateScore,
} from "./form";

const buildRow = (overrides = {}) => ({ ...createGradeRow(buildRosterEntry()), ...overrides });

describe("selectRows", () => {
  it("keeps only the rows with input when another class is selected", () => {
    const entries = ["Typed", "Blank", "Selected"].map((name) =>
      buildRosterEntry({ id: name, name }),
    );
    const rows = [{ ...createGradeRow(entries[0]), score: "90" }, createGradeRow(entries[1])];

    expect(selectRows(rows, entries, ["Selected"])).toMatchObject([
      { name: "Typed", score: "90" },
      { name: "Selected" },
    ]);
  });
});

describe("createSavedRows", () => {
  it("omits a student who is no longer on the roster", () => {
    expect(
      createSavedRows([buildRosterEntry()], [{ rosterEntryId: "deleted", score: 90, comment: "" }]),
    ).toEqual([]);
  });
});

describe("convertRowsToGrades", () => {
  it("keeps a score of 0 and omits a blank row", () => {
    expect(convertRowsToGrades([buildRow({ score: "0" }), buildRow({ score: " " })])).toMatchObject(
      [{ score: 0 }],
    );
  });

  it("returns a null score for a comment without a score", () => {
    expect(convertRowsToGrades([buildRow({ comment: "Absent" })])).toMatchObject([{ score: null }]);
  });
});

describe("validation", () => {
  it("names the maximum that a score exceeds", () => {
    expect(validateScore("21", { max: "20" })).toBe("At most 20");
  });

  it("rejects rows that are all blank", () => {
    expect(validateRows({ rows: [buildRow()], max: "100" })).toMatch(/at least one student/);
  });
});

it("does not compare a score with an invalid max", () => {
  expect(validateScore("80", { max: "0" })).toBeUndefined();
});
