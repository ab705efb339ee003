import { randomUUID } from "node:crypto";
import { insertRow } from "../../../dev/factories/insertRow.ts";
import {
  TEST_BUSINESS_NUMBERS,
  TEST_REPRESENTATIVE,
} from "../../../dev/standIns/FixedBusinessRegistry.ts";
import { deleteOwner } from "../../../src/features/academy/verification/ownershipQueries.ts";
import type { TestApi } from "../../testApi.ts";
import { DIRECTORS, type AuthorizationCases, type Scenario } from "../scenario.ts";

async function createInstructorRequest({ academy }: Scenario, api: TestApi) {
  const instructor = { id: randomUUID(), name: "김서연", subject: "수학", sortIndex: 0 };
  await insertRow(api.db, "instructors", { ...instructor, academyId: academy.id });
  return { params: { instructorId: instructor.id } };
}

async function createClassRequest({ academy }: Scenario, api: TestApi) {
  const classId = randomUUID();
  await insertRow(api.db, "classes", { id: classId, academyId: academy.id, name: "중1 A반" });
  return { params: { classId } };
}

export default {
  getOwnership: { allowed: DIRECTORS },
  submitVerification: {
    allowed: DIRECTORS,
    async createRequest({ academy, otherAcademy }, api) {
      // An owner cannot submit a verification.
      for (const { id } of [academy, otherAcademy]) await deleteOwner(api.db, id);
      const businessNo = TEST_BUSINESS_NUMBERS.unrelated;
      return { body: { academyId: academy.id, businessNo, ...TEST_REPRESENTATIVE } };
    },
  },
  withdrawVerification: { allowed: DIRECTORS },
  getListing: { allowed: ["director"] },
  updateAcademy: { allowed: ["director"], createRequest: () => ({ body: { capacity: 30 } }) },
  saveCourses: {
    allowed: ["director"],
    createRequest: () => ({ body: { courses: [], deletedCourseIds: [] } }),
  },
  saveInstructor: {
    allowed: ["director"],
    createRequest: async (scenario, api) => ({
      ...(await createInstructorRequest(scenario, api)),
      body: { name: "김서연", subject: "과학" },
    }),
  },
  deleteInstructor: { allowed: ["director"], createRequest: createInstructorRequest },
  saveClass: {
    allowed: ["director"],
    createRequest: async (scenario, api) => ({
      ...(await createClassRequest(scenario, api)),
      body: { name: "중1 B반", slots: [{ weekday: 1, start: "16:00", end: "18:00" }] },
    }),
  },
  deleteClass: { allowed: ["director"], createRequest: createClassRequest },
} satisfies AuthorizationCases;
