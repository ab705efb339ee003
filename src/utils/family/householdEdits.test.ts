import {
  buildAverage,
  buildChild,
  buildEnrollment,
  buildFeeItem,
} from "../../../test/factories/household";
import { getEnrollmentDetails } from "./fees";
import { applyHouseholdEdits } from "./householdEdits";

const MARCH_CHANGE = { month: "2027-03", items: [buildFeeItem(320_000)] };
const ENROLLMENT = buildEnrollment({ average: buildAverage(300_000), feeChanges: [MARCH_CHANGE] });
const CHILD = buildChild({ enrollments: [ENROLLMENT] });

function buildEdit(operationId, { body, status = "pending", ...pathOverrides } = {}) {
  const path = { childId: CHILD.id, enrollmentId: ENROLLMENT.id, ...pathOverrides };
  return { operationId, status, input: { path, body } };
}

const applyEdits = (...edits) => applyHouseholdEdits({ children: [CHILD] }, edits);
const getEditedEnrollment = (edit) => applyEdits(edit).children[0].enrollments[0];

describe("applyHouseholdEdits", () => {
  it("adds an enrollment to a child that is itself queued", () => {
    const { children } = applyEdits(
      buildEdit("createChild", { body: { id: "new", name: "Seojun", grade: "high1" } }),
      buildEdit("createEnrollment", { childId: "new", body: buildEnrollment({ label: "Piano" }) }),
    );

    expect(children[1]).toMatchObject({ name: "Seojun", enrollments: [{ label: "Piano" }] });
  });

  it("does not duplicate an enrollment that the server already holds", () => {
    const { children } = applyEdits(buildEdit("createEnrollment", { body: ENROLLMENT }));

    expect(children[0].enrollments).toHaveLength(1);
  });

  it("marks the household while a deletion is pending", () => {
    expect(applyEdits(buildEdit("deleteChild"))).toEqual({ children: [], hasPendingEdit: true });
  });

  it("shows an applied edit without the pending mark", () => {
    expect(applyEdits(buildEdit("deleteChild", { status: "applied" }))).toEqual({ children: [] });
  });

  it("removes a deleted enrollment", () => {
    expect(getEditedEnrollment(buildEdit("deleteEnrollment"))).toBeUndefined();
  });

  it("inserts a fee change in month order", () => {
    const change = { month: "2027-01", items: [buildFeeItem(300_000)] };

    const edit = buildEdit("saveFeeChange", { month: change.month, body: change });

    expect(getEditedEnrollment(edit).feeChanges).toEqual([change, MARCH_CHANGE]);
  });

  it("replaces the initial items when month is startMonth", () => {
    const items = [buildFeeItem(1000)];

    const edit = buildEdit("saveFeeChange", { month: ENROLLMENT.startMonth, body: { items } });

    expect(getEditedEnrollment(edit)).toMatchObject({ items, feeChanges: [MARCH_CHANGE] });
  });

  it("removes a deleted fee change", () => {
    const edit = buildEdit("deleteFeeChange", { month: MARCH_CHANGE.month });

    expect(getEditedEnrollment(edit).feeChanges).toEqual([]);
  });

  it.each([
    ["subject", "updateEnrollment", { ...getEnrollmentDetails(ENROLLMENT), subject: "art" }],
    ["grade", "updateChild", { name: CHILD.name, grade: "high1" }],
  ])("removes the average when the %s changes", (_fieldName, operationId, body) => {
    expect(getEditedEnrollment(buildEdit(operationId, { body })).average).toBeNull();
  });

  it("keeps the average when only endMonth changes", () => {
    const body = { ...getEnrollmentDetails(ENROLLMENT), endMonth: "2027-06" };

    const edit = buildEdit("updateEnrollment", { body });

    expect(getEditedEnrollment(edit).average).toEqual(ENROLLMENT.average);
  });
});
