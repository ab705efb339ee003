import type { DatabaseContext } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { refreshSearchIndex } from "../../directory/searchIndex/refreshSearchIndex.ts";
import type { AuditActor } from "../../identity/audit/events.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { lockOwnedAccount } from "../accounts/service.ts";
import { clearBankAccount } from "../billing/settingsQueries.ts";
import { deleteCodeWithoutEntrance } from "../entrance/queries.ts";
import { deleteAllKiosks } from "../kiosks/queries.ts";
import { resetListing } from "../listing/resetListing.ts";
import { deleteAllChangeRequests } from "../listingChanges/queries.ts";
import { deleteAllMembers } from "../members/queries.ts";
import { addAcademyMember, recordMembershipChanges } from "../members/service.ts";
import { excludeClosedPeriod } from "./closedPeriod.ts";
import {
  notifyFamiliesOfClosing,
  notifyOfReopening,
  notifyStaffOfClosing,
} from "./notifications.ts";
import {
  cancelModelRewrites,
  deleteAccountCodes,
  deleteOwnerVerification,
  markAccountClosed,
  markAccountOpen,
  type ClosedAccount,
} from "./queries.ts";
import {
  insertListingSnapshot,
  republishListing,
  restoreListingSnapshot,
} from "./snapshotQueries.ts";

/**
 * Ends every membership and code, and returns the listing to unverified. The account keeps its
 * records and family links, so families still read what they received. Call it in a transaction,
 * which must end with `refreshSearchIndex`.
 */
export async function closeAcademyAccount(
  context: DatabaseContext,
  actor: AuditActor,
  accountId: string,
): Promise<void> {
  const { db, clock } = context;
  const account = await markAccountClosed(db, accountId, clock.now());
  if (!account) return;
  const { academyId, academyName } = account;

  await insertListingSnapshot(db, account);
  const members = await deleteAllMembers(db, accountId);
  await deleteAccountCodes(db, accountId);
  await deleteAllKiosks(db, accountId);
  await clearBankAccount(db, accountId);
  await cancelModelRewrites(db, accountId);
  await deleteOwnerVerification(db, academyId);
  await deleteAllChangeRequests(db, accountId);
  await notifyFamiliesOfClosing(context, account);
  await notifyStaffOfClosing(context, account, members);

  await recordAuditEvent(context, actor, {
    action: "accountClosed",
    accountId,
    subjectId: academyId,
    subjectName: academyName,
  });
  await resetListing(context, academyId);
  await recordMembershipChanges(context, actor, "memberRemoved", members);
}

export async function closeOwnAccount(context: DatabaseContext, owner: AcademyMember) {
  await lockOwnedAccount(context.db, owner);
  await closeAcademyAccount(context, owner, owner.accountId);
  await refreshSearchIndex(context.db, [owner.academyId]);
}

/** Opens a closed account for `userId`. The transaction must end with `refreshSearchIndex`. */
export async function reopenAcademyAccount(
  context: DatabaseContext,
  actor: AuditActor,
  account: ClosedAccount,
  userId: string,
): Promise<void> {
  const { db, clock } = context;
  const { accountId, academyId, academyName } = account;
  await markAccountOpen(db, accountId);
  await excludeClosedPeriod(context, account);
  await republishListing(db, academyId, clock.now());
  await restoreListingSnapshot(db, account);
  await deleteCodeWithoutEntrance(db, accountId);
  await recordAuditEvent(context, actor, {
    action: "accountReopened",
    accountId,
    subjectId: academyId,
    subjectName: academyName,
  });
  await addAcademyMember(context, actor, { accountId, userId, role: "owner" });
  await notifyOfReopening(context, account);
}
