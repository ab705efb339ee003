import { applyAssessmentChanges, findAssessmentChanges } from "./changes";

const FIRST = { rosterEntryId: "first", score: 80, comment: "Steady" };
const SECOND = { rosterEntryId: "second", score: 40, comment: "" };
const THIRD = { rosterEntryId: "third", score: 0, comment: "" };
const SAVED = {
  title: "Quiz",
  subject: "math",
  date: "2027-01-04",
  max: 100,
  grades: [FIRST, SECOND],
};

describe.each([
  ["a new title", { title: "Test" }, { title: "Test", grades: [] }],
  [
    "a corrected score",
    { grades: [{ ...FIRST, score: 95 }, SECOND] },
    { grades: [{ rosterEntryId: "first", score: 95 }] },
  ],
  [
    "an added grade",
    { grades: [FIRST, SECOND, THIRD] },
    { grades: [{ rosterEntryId: "third", score: 0 }] },
  ],
  ["a removed grade", { grades: [FIRST] }, { grades: [{ rosterEntryId: "second", score: null }] }],
])("%s", (_title, editedFields, changes) => {
  it("is the only change that findAssessmentChanges returns", () => {
    expect(findAssessmentChanges(SAVED, { ...SAVED, ...editedFields })).toEqual(changes);
  });

  it("is the only change that applyAssessmentChanges makes", () => {
    expect(applyAssessmentChanges(SAVED, changes)).toEqual({ ...SAVED, ...editedFields });
  });
});
