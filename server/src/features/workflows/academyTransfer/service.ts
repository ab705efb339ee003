import { runInTransaction } from "../../../db/transaction.ts";
import type { DatabaseContext, OperatorContext } from "../../../dependencies.ts";
import { OperatorError } from "../../../errors/OperatorError.ts";
import { findOpenAccountForUpdate } from "../../academy/accounts/queries.ts";
import { findReopenableAccount, getClosingPreview } from "../../academy/closing/queries.ts";
import { getReopeningCutoff, REOPENING_WINDOW_DAYS } from "../../academy/closing/retention.ts";
import { reopenAcademyAccount } from "../../academy/closing/service.ts";
import { deleteAllKiosks } from "../../academy/kiosks/queries.ts";
import { replaceOwner } from "../../academy/ownership/service.ts";
import { requireAcademy } from "../../academy/verification/operatorService.ts";
import { markOwnVerificationVerified } from "../../academy/verification/queries.ts";
import { refreshSearchIndex } from "../../directory/searchIndex/refreshSearchIndex.ts";
import { findUserByEmail, lockUser } from "../../identity/users/queries.ts";

/** Locks the recipient and the account, or throws the reason why the transfer is impossible. */
async function prepareTransfer({ db, clock }: DatabaseContext, academyId: string, email: string) {
  const user = await findUserByEmail(db, email);
  const lockedUser = user && (await lockUser(db, user.id));
  if (!user || !lockedUser) {
    throw new OperatorError(`No user has the address ${email}. They must sign up first.`);
  }
  if (lockedUser.role === "student") throw new OperatorError(`${email} is a student.`);

  const openAccount = await findOpenAccountForUpdate(db, academyId);
  const { name, ownerEmail } = await requireAcademy(db, academyId);
  if (ownerEmail === email) throw new OperatorError(`${email} already owns ${name}.`);

  const closedAccount = openAccount
    ? null
    : await findReopenableAccount(db, academyId, getReopeningCutoff(clock.now()));
  const account = openAccount ?? closedAccount;
  if (!account) {
    throw new OperatorError(
      `${name} has no open account, and none that closed in the last ${REOPENING_WINDOW_DAYS} days. Its director must verify it in the app.`,
    );
  }
  return { userId: user.id, account, closedAccount, ownerEmail };
}

/** Describes what `transferAcademy` would change. */
export async function describeTransfer(
  { pool, clock }: OperatorContext,
  academyId: string,
  email: string,
): Promise<string> {
  const { account, ownerEmail } = await prepareTransfer({ db: pool, clock }, academyId, email);
  const { studentCount, familyCount } = await getClosingPreview(pool, account.accountId);
  return [
    `Academy: ${account.academyName}. New owner: ${email}.`,
    ownerEmail
      ? `The membership of ${ownerEmail} ends, and the kiosks are signed out. The staff and every record stay.`
      : "Its closed account reopens with its records and family links, and without its staff.",
    `  Students whose records the new owner reads: ${studentCount}`,
    `  Families who are notified: ${familyCount}`,
  ].join("\n");
}

/** Makes the user the owner of the academy's open account, or else reopens its latest one. */
export function transferAcademy(
  { pool, clock }: OperatorContext,
  academyId: string,
  email: string,
): Promise<void> {
  return runInTransaction(pool, async (db) => {
    const context = { db, clock };
    const { userId, account, closedAccount } = await prepareTransfer(context, academyId, email);
    if (closedAccount) {
      await reopenAcademyAccount(context, "operator", closedAccount, userId);
    } else {
      await replaceOwner(context, "operator", account, userId);
      // The former owner has not agreed to this transfer, and may still hold a kiosk's device.
      await deleteAllKiosks(db, account.accountId);
    }
    await markOwnVerificationVerified(db, academyId, userId);
    await refreshSearchIndex(db, [academyId]);
  });
}
