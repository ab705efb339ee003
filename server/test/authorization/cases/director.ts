import { randomUUID } from "node:crypto";
import { createAcademy } from "../../../dev/factories/academies.ts";
import { createClass } from "../../../dev/factories/academyMembers.ts";
import { insertRow } from "../../../dev/factories/insertRow.ts";
import {
  TEST_BUSINESS_NUMBERS,
  TEST_REPRESENTATIVE,
} from "../../../dev/standIns/FixedBusinessRegistry.ts";
import type { TestApi } from "../../testApi.ts";
import { ADULTS, MANAGERS, type AuthorizationCases, type Scenario } from "../scenario.ts";

async function createInstructorRequest({ academy }: Scenario, api: TestApi) {
  const instructor = { id: randomUUID(), name: "김서연", subject: "수학", sortIndex: 0 };
  await insertRow(api.db, "instructors", { ...instructor, academyId: academy.id });
  return { params: { instructorId: instructor.id } };
}

async function createClassRequest({ academy }: Scenario, api: TestApi) {
  const { id: classId } = await createClass(api, academy.id);
  return { params: { classId } };
}

export default {
  listMemberships: { allowed: ADULTS },
  submitVerification: {
    allowed: ADULTS,
    async createRequest(_scenario, api) {
      const academy = await createAcademy(api, { name: "새봄영어학원" });
      const businessNo = TEST_BUSINESS_NUMBERS.unrelated;
      return { body: { academyId: academy.id, businessNo, ...TEST_REPRESENTATIVE } };
    },
  },
  withdrawVerification: { allowed: ADULTS },
  getListing: { allowed: MANAGERS },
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
    allowed: MANAGERS,
    createRequest: async (scenario, api) => ({
      ...(await createClassRequest(scenario, api)),
      body: { name: "중1 B반", slots: [{ weekday: 1, start: "16:00", end: "18:00" }] },
    }),
  },
  deleteClass: { allowed: MANAGERS, createRequest: createClassRequest },
} satisfies AuthorizationCases;
