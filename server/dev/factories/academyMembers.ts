import { randomUUID } from "node:crypto";
import type { Context } from "../../src/dependencies.ts";
import { issueMemberInvite } from "../../src/features/academy/memberInvites/service.ts";
import type { MemberFields } from "../../src/features/academy/members/schemas.ts";
import { addAcademyMember } from "../../src/features/academy/members/service.ts";
import { getAcademyOwner } from "./academyOwners.ts";
import { insertRow, type FactoryContext } from "./insertRow.ts";
import { createUser, type UserFields } from "./users.ts";

/** Creates a signed-in user who works at the academy. */
export async function createAcademyMember(
  context: FactoryContext,
  academyId: string,
  membership: { role: "manager" | "instructor"; classIds?: string[] },
  userOverrides: Partial<UserFields> = {},
) {
  const owner = await getAcademyOwner(context, academyId);
  const user = await createUser(context, {
    role: "director",
    displayName: "이선생",
    ...userOverrides,
  });
  const member = await addAcademyMember(context, owner, {
    ...membership,
    accountId: owner.accountId,
    userId: user.id,
  });
  if (!member) throw new Error(`userId ${user.id} is already a member of academyId ${academyId}`);
  return { ...user, accountId: member.accountId, memberId: member.memberId };
}

/** Returns an unused invite with its code. */
export async function createMemberInvite(
  context: Context,
  academyId: string,
  overrides: Partial<MemberFields> = {},
) {
  const owner = await getAcademyOwner(context, academyId);
  const fields: MemberFields = {
    name: "오 선생님",
    role: "instructor",
    classIds: [],
    ...overrides,
  };
  const invite = { ...fields, id: randomUUID() };
  return { ...invite, ...(await issueMemberInvite(context, owner, invite)) };
}

/** Creates a class without students or timetable slots. */
export async function createClass(context: FactoryContext, academyId: string, name = "중1 A반") {
  const { accountId } = await getAcademyOwner(context, academyId);
  const academyClass = { id: randomUUID(), name };
  await insertRow(context.db, "classes", { ...academyClass, accountId });
  return academyClass;
}
