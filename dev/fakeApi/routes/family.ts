import type { Schemas } from "../../../src/api/types";
import {
  applyEnrollmentEdit,
  createLocalEnrollment,
} from "../../../src/utils/family/enrollmentEdits";
import { findById } from "../errors";
import type { FakeHandlers } from "../types";

export function createFamilyRoutes() {
  const household: Schemas["Household"] = {
    displayName: "Haneul",
    hasNeighborhood: true,
    children: [],
  };
  const schedule: Schemas["FamilySchedule"] = {
    endDate: "2099-12-31",
    enrollments: [],
    linkedSchedules: [],
  };
  const tuition: Schemas["FamilyTuition"] = {
    invoices: [],
    uninvoicedMonths: [],
  };
  const refundEstimates: Schemas["RefundEstimate"][] = [];

  const findChild = (path: { childId: string }) => findById(household.children, path.childId);
  const findEnrollment = (path: { childId: string; enrollmentId: string }) =>
    findById(findChild(path).enrollments, path.enrollmentId);

  function storeEdit(edit: Parameters<typeof applyEnrollmentEdit>[1]) {
    const enrollment = findEnrollment(edit.input.path);
    Object.assign(enrollment, applyEnrollmentEdit(enrollment, edit));
  }

  const handlers: FakeHandlers = {
    getHousehold: () => household,
    getFamilySchedule: () => schedule,
    getFamilyTuition: () => tuition,
    listRefundEstimates: () => ({ items: refundEstimates }),
    createChild: ({ body }) =>
      household.children.push({
        ...body,
        isPrimaryGuardian: true,
        needsGradeConfirmation: false,
        enrollments: [],
      }),
    updateChild: ({ path, body }) => Object.assign(findChild(path), body),
    deleteChild({ path }) {
      household.children = household.children.filter(({ id }) => id !== path.childId);
    },
    createEnrollment: ({ path, body }) =>
      findChild(path).enrollments.push(createLocalEnrollment(path.childId, body)),
    deleteEnrollment({ path }) {
      const child = findChild(path);
      child.enrollments = child.enrollments.filter(({ id }) => id !== path.enrollmentId);
    },
    updateEnrollment: (input) => storeEdit({ operationId: "updateEnrollment", input }),
    saveFeeChange: (input) => storeEdit({ operationId: "saveFeeChange", input }),
    deleteFeeChange: (input) => storeEdit({ operationId: "deleteFeeChange", input }),
    saveOneTimeCost: (input) => storeEdit({ operationId: "saveOneTimeCost", input }),
    deleteOneTimeCost: (input) => storeEdit({ operationId: "deleteOneTimeCost", input }),
    markMonthPaid: (input) => storeEdit({ operationId: "markMonthPaid", input }),
    unmarkMonthPaid: (input) => storeEdit({ operationId: "unmarkMonthPaid", input }),
  };
  return { household, schedule, tuition, refundEstimates, handlers };
}
