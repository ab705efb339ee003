import { randomUUID } from "node:crypto";
import {
  TEST_BUSINESS_NUMBERS,
  TEST_REPRESENTATIVE,
} from "../../../dev/standIns/FixedBusinessRegistry.ts";
import { deleteOwner } from "../../../src/features/verification/ownershipQueries.ts";
import { DIRECTORS, type AuthorizationCases } from "../scenario.ts";

export default {
  getOwnership: { allowed: DIRECTORS },
  submitClaim: {
    allowed: DIRECTORS,
    async createRequest({ academy, otherAcademy }, api) {
      // An owner cannot submit a claim.
      for (const { id } of [academy, otherAcademy]) await deleteOwner(api.db, id);
      const businessNo = TEST_BUSINESS_NUMBERS.unrelated;
      return { body: { academyId: academy.id, businessNo, ...TEST_REPRESENTATIVE } };
    },
  },
  withdrawClaim: { allowed: DIRECTORS },
  getListing: { allowed: ["director"] },
  updateAcademy: { allowed: ["director"], createRequest: () => ({ body: { capacity: 30 } }) },
  saveCourses: {
    allowed: ["director"],
    createRequest: () => ({ body: { courses: [], deletedCourseIds: [] } }),
  },
  saveInstructor: {
    allowed: ["director"],
    createRequest: () => ({
      params: { instructorId: randomUUID() },
      body: { name: "김서연", subject: "수학" },
    }),
  },
  deleteInstructor: {
    allowed: ["director"],
    createRequest: () => ({ params: { instructorId: randomUUID() } }),
  },
  saveClass: {
    allowed: ["director"],
    createRequest: () => ({
      params: { classId: randomUUID() },
      body: { name: "중1 A반", slots: [{ weekday: 1, start: "16:00", end: "18:00" }] },
    }),
  },
  deleteClass: {
    allowed: ["director"],
    createRequest: () => ({ params: { classId: randomUUID() } }),
  },
} satisfies AuthorizationCases;
