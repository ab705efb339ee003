import type { Role } from "../../src/domain/enums.ts";
import { assignAcademyOwner } from "../factories/academyOwners.ts";
import { createChild } from "../factories/families.ts";
import type { FactoryContext } from "../factories/insertRow.ts";
import { createUser, type UserFields } from "../factories/users.ts";
import { createVerification } from "../factories/verifications.ts";
import { SAMPLE_ACADEMY_ID } from "./directory.ts";

export const SAMPLE_USERS = {
  parent: {
    id: "00000000-0000-4000-8000-000000000101",
    role: "parent",
    email: "parent@example.com",
    displayName: "지우 어머님",
    phone: "01000000101",
    sido: "서울특별시",
    sigungu: "강남구",
    dong: "대치동",
  },
  student: {
    id: "00000000-0000-4000-8000-000000000102",
    role: "student",
    email: null,
    displayName: "지우",
  },
  director: {
    id: "00000000-0000-4000-8000-000000000103",
    role: "director",
    email: "director@example.com",
    displayName: "정한결",
  },
} satisfies Record<Role, Partial<UserFields>>;

/** The child who is paired with the sample student. */
export const SAMPLE_CHILD_ID = "00000000-0000-4000-8000-000000000201";
export const SAMPLE_SIBLING_ID = "00000000-0000-4000-8000-000000000202";

export async function loadSampleAccounts(context: FactoryContext): Promise<void> {
  const { parent, student, director } = SAMPLE_USERS;
  for (const user of [parent, student, director]) await createUser(context, user);
  await createChild(context, parent.id, {
    id: SAMPLE_CHILD_ID,
    name: "지우",
    grade: "middle1",
    phone: "01000000003",
    linkedStudentUserId: student.id,
  });
  await createChild(context, parent.id, {
    id: SAMPLE_SIBLING_ID,
    name: "서준",
    grade: "elementary2",
  });
  await assignAcademyOwner(context, SAMPLE_ACADEMY_ID, director.id);
  await createVerification(context, {
    userId: director.id,
    academyId: SAMPLE_ACADEMY_ID,
    businessNo: "9999100028",
    representativeName: director.displayName,
  });
}
