import { buildRosterEntry } from "../../../test/factories/roster";
import { applyClassChange, applyStatusChange } from "./datedChanges";

const TODAY = "2027-01-20";

describe("applyStatusChange", () => {
  it.each([
    ["2027-01-20", "paused"],
    ["2027-01-21", "active"],
  ])("returns today's status for a pause from %s", (fromDate, expectedStatus) => {
    const entry = applyStatusChange(buildRosterEntry(), { status: "paused", fromDate }, TODAY);

    expect(entry.status).toBe(expectedStatus);
  });

  it("removes a later change", () => {
    const entry = buildRosterEntry({
      statusChanges: [{ status: "paused", fromDate: "2027-02-01" }],
    });

    expect(
      applyStatusChange(entry, { status: "active", fromDate: TODAY }, TODAY).statusChanges,
    ).toEqual([]);
  });
});

describe("applyClassChange", () => {
  const entry = buildRosterEntry({ classIds: ["a", "c"] });
  const move = { removedClassIds: ["a"], addedClassIds: ["b"], fromDate: "2027-02-01" };

  it("keeps a class that the change does not name", () => {
    expect(applyClassChange(entry, { ...move, fromDate: TODAY }, TODAY).classIds).toEqual([
      "c",
      "b",
    ]);
  });

  it("lists a future change without changing classIds", () => {
    expect(applyClassChange(entry, move, TODAY)).toMatchObject({
      classIds: ["a", "c"],
      upcomingClassChanges: [
        { classId: "a", kind: "removed" },
        { classId: "b", kind: "added" },
      ],
    });
  });

  it("is idempotent", () => {
    const movedEntry = applyClassChange(entry, move, TODAY);

    expect(applyClassChange(movedEntry, move, TODAY)).toEqual(movedEntry);
  });
});
