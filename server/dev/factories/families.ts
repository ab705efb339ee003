import { randomUUID } from "node:crypto";
import type { ChildGrade } from "../../src/domain/enums.ts";
import { getSchoolYear } from "../../src/domain/schoolGrade.ts";
import { insertConsent } from "../../src/features/family/linking/consentQueries.ts";
import { GUARDIAN_CONSENT } from "../../src/features/family/linking/consentService.ts";
import { formatSeoulDate } from "../../src/time/seoulTime.ts";
import { insertRow, type FactoryContext } from "./insertRow.ts";
import { createUser } from "./users.ts";

interface ChildFields {
  id: string;
  name: string;
  grade: ChildGrade;
  phone?: string;
  linkedStudentUserId?: string;
}

/** The guardian has already confirmed their consent. */
export async function addGuardian(context: FactoryContext, childId: string, userId: string) {
  await insertRow(context.db, "guardians", { childId, userId, createdAt: context.clock.now() });
  await insertConsent(context.db, { ...GUARDIAN_CONSENT, childId, userId }, context.clock.now());
}

export async function createChild(
  context: FactoryContext,
  parentId: string,
  overrides: Partial<ChildFields> = {},
) {
  const child: ChildFields = { id: randomUUID(), name: "민준", grade: "middle1", ...overrides };
  const createdAt = context.clock.now();
  const gradeSchoolYear = getSchoolYear(formatSeoulDate(createdAt));
  await insertRow(context.db, "children", { ...child, parentId, gradeSchoolYear, createdAt });
  await addGuardian(context, child.id, parentId);
  return child;
}

/** Creates a parent, one child, and the student user who is paired with that child. */
export async function createFamily(context: FactoryContext) {
  const parent = await createUser(context);
  const student = await createUser(context, { role: "student", email: null, displayName: "민준" });
  const child = await createChild(context, parent.id, { linkedStudentUserId: student.id });
  return { parent, student, child };
}

/** `createFamily`, with a second guardian who is not the primary one. */
export async function createTwoGuardianFamily(context: FactoryContext) {
  const family = await createFamily(context);
  const guardian = await createUser(context);
  await addGuardian(context, family.child.id, guardian.id);
  return { ...family, guardian };
}
