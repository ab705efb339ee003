import { randomUUID } from "node:crypto";
import {
  buildEnrollment,
  buildFeeItem,
  buildOneTimeCost,
  createEnrollment,
} from "../../../dev/factories/enrollments.ts";
import { ADULTS, USERS, type AuthorizationCases } from "../scenario.ts";

const CHILD_DETAILS = { name: "서준", grade: "elementary4" };

function createEnrollmentCase(body?: object): AuthorizationCases[string] {
  return {
    allowed: ["parent"],
    async createRequest({ child }, api) {
      const month = "2027-01";
      const feeChanges = [{ month, items: [buildFeeItem(280_000)] }];
      const enrollment = await createEnrollment(api, child.id, { feeChanges });
      return { params: { enrollmentId: enrollment.id, month, costId: randomUUID() }, body };
    },
  };
}

export default {
  getHousehold: { allowed: ADULTS },
  getFamilySchedule: { allowed: USERS },
  getFamilyTuition: { allowed: ADULTS },
  listRefundEstimates: { allowed: ADULTS },
  createChild: {
    allowed: ADULTS,
    createRequest: () => ({ body: { id: randomUUID(), ...CHILD_DETAILS } }),
  },
  updateChild: { allowed: ["parent"], createRequest: () => ({ body: CHILD_DETAILS }) },
  deleteChild: { allowed: ["parent"] },
  createEnrollment: { allowed: ["parent"], createRequest: () => ({ body: buildEnrollment() }) },
  updateEnrollment: createEnrollmentCase(buildEnrollment({ label: "푸른숲영어학원" })),
  deleteEnrollment: createEnrollmentCase(),
  saveFeeChange: createEnrollmentCase({ items: [buildFeeItem(300_000)] }),
  deleteFeeChange: createEnrollmentCase(),
  saveOneTimeCost: createEnrollmentCase(buildOneTimeCost("2027-01", 20_000)),
  deleteOneTimeCost: createEnrollmentCase(),
  markMonthPaid: createEnrollmentCase({ paidOn: "2027-01-08" }),
  unmarkMonthPaid: createEnrollmentCase(),
} satisfies AuthorizationCases;
