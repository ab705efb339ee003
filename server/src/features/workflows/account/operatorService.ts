import type { Database } from "../../../db/query.ts";
import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { OperatorContext } from "../../../dependencies.ts";
import { OperatorError } from "../../../errors/OperatorError.ts";
import type { KeyContext } from "../../../keyedHash.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { findUserByEmail } from "../../identity/users/queries.ts";
import { getUserLinks } from "./deletionQueries.ts";
import type { DeletionQuery } from "./schemas.ts";
import { deleteAccount } from "./service.ts";

async function requireUserId(db: Database, email: string): Promise<string> {
  const user = await findUserByEmail(db, email);
  if (!user) throw new OperatorError(`No user has the address ${email}.`);
  return user.id;
}

export async function describeAccountDeletion(db: Database, email: string): Promise<string> {
  const { childIds, memberships } = await getUserLinks(db, await requireUserId(db, email));
  const ownedAccountCount = memberships.filter(({ role }) => role === "owner").length;
  return [
    `Deleting ${email} cannot be undone.`,
    `  Children, who are deleted unless they have another guardian: ${childIds.length}`,
    `  Academy accounts that close: ${ownedAccountCount}`,
  ].join("\n");
}

export function deleteAccountByEmail(
  operatorContext: OperatorContext & KeyContext,
  email: string,
  options: DeletionQuery,
) {
  return runWithTransactionContext(operatorContext, async (context) => {
    await deleteAccount(context, await requireUserId(context.db, email), options);
    await recordAuditEvent(context, "operator", { action: "userDeleted", details: options });
  });
}
