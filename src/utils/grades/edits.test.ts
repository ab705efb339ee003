import { applyAssessmentEdits } from "./edits";

const ASSESSMENT = { id: "saved", title: "Quiz", date: "2027-01-04" };

const buildEdit = (operationId, assessmentId, body = {}) => ({
  operationId,
  status: "pending",
  input: { path: { assessmentId }, body },
});

describe("applyAssessmentEdits", () => {
  it("replaces an assessment by id", () => {
    const edit = buildEdit("saveAssessment", "saved", { ...ASSESSMENT, title: "Test" });

    expect(applyAssessmentEdits([ASSESSMENT], [edit])).toMatchObject([
      { title: "Test", hasPendingEdit: true },
    ]);
  });

  it("sorts a new assessment by its date", () => {
    const edit = buildEdit("saveAssessment", "new", { date: "2027-01-01" });

    expect(applyAssessmentEdits([ASSESSMENT], [edit]).map(({ id }) => id)).toEqual([
      "saved",
      "new",
    ]);
  });

  it("removes a deleted assessment", () => {
    expect(applyAssessmentEdits([ASSESSMENT], [buildEdit("deleteAssessment", "saved")])).toEqual(
      [],
    );
  });
});
