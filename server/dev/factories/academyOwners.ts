import sql from "sql-template-tag";
import { queryRow } from "../../src/db/query.ts";
import { runInTransaction } from "../../src/db/transaction.ts";
import type { OperatorContext } from "../../src/dependencies.ts";
import type { AcademyMember } from "../../src/domain/academyRoles.ts";
import { closeOwnAccount } from "../../src/features/academy/closing/service.ts";
import { openAcademyAccount } from "../../src/features/academy/members/service.ts";
import { createAcademy, type AcademyFields } from "./academies.ts";
import type { FactoryContext } from "./insertRow.ts";
import { createUser } from "./users.ts";

export async function assignAcademyOwner(
  context: FactoryContext,
  academyId: string,
  userId: string,
): Promise<AcademyMember> {
  const owner = await openAcademyAccount(context, { userId }, { academyId, userId });
  if (!owner) throw new Error(`academyId ${academyId} already has an open account`);
  return { ...owner, classIds: null };
}

/** Returns the owner of the academy's open account, as the actor that services take. */
export function getAcademyOwner({ db }: FactoryContext, academyId: string) {
  return queryRow<AcademyMember>(
    db,
    sql`
      SELECT member.id AS "memberId", user_id AS "userId", role, account_id AS "accountId",
        academy_id AS "academyId", NULL AS "classIds"
      FROM academy_members AS member JOIN academy_accounts AS account ON account.id = account_id
      WHERE academy_id = ${academyId} AND role = 'owner'`,
  );
}

/** Creates an academy and the director who is its verified owner. */
export async function createAcademyOwner(
  context: FactoryContext,
  academyOverrides: Partial<AcademyFields> = {},
) {
  const director = await createUser(context, { role: "director", displayName: "박원장" });
  const academy = await createAcademy(context, academyOverrides);
  const owner = await assignAcademyOwner(context, academy.id, director.id);
  return { director, academy, owner };
}

export function closeAccount({ pool, clock }: OperatorContext, owner: AcademyMember) {
  return runInTransaction(pool, (db) => closeOwnAccount({ db, clock }, owner));
}
