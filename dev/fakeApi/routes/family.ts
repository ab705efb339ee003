import type { Schemas } from "../../../src/api/types";
import { findById } from "../errors";
import type { FakeHandlers } from "../types";

export function createFamilyRoutes() {
  const household: Schemas["Household"] = {
    displayName: "Haneul",
    hasNeighborhood: true,
    children: [],
  };

  const findChild = (path: { childId: string }) => findById(household.children, path.childId);
  const findEnrollment = (path: { childId: string; enrollmentId: string }) =>
    findById(findChild(path).enrollments, path.enrollmentId);

  function removeFeeChange(path: { childId: string; enrollmentId: string; month: string }) {
    const enrollment = findEnrollment(path);
    enrollment.feeChanges = enrollment.feeChanges.filter(({ month }) => month !== path.month);
  }

  const handlers: FakeHandlers = {
    getHousehold: () => household,
    createChild: ({ body }) =>
      household.children.push({ ...body, isPrimaryGuardian: true, enrollments: [] }),
    updateChild: ({ path, body }) => Object.assign(findChild(path), body),
    deleteChild({ path }) {
      household.children = household.children.filter(({ id }) => id !== path.childId);
    },
    createEnrollment: ({ path, body }) =>
      findChild(path).enrollments.push({ ...body, feeChanges: [], average: null }),
    updateEnrollment: ({ path, body }) => Object.assign(findEnrollment(path), body),
    deleteEnrollment({ path }) {
      const child = findChild(path);
      child.enrollments = child.enrollments.filter(({ id }) => id !== path.enrollmentId);
    },
    saveFeeChange({ path, body }) {
      removeFeeChange(path);
      findEnrollment(path).feeChanges.push({ month: path.month, items: body.items });
    },
    deleteFeeChange: ({ path }) => removeFeeChange(path),
  };
  return { household, handlers };
}
