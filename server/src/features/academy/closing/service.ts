import type { DatabaseContext } from "../../../dependencies.ts";
import { refreshSearchIndex } from "../../directory/searchIndex/refreshSearchIndex.ts";
import type { AuditActor } from "../../identity/audit/events.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { resetListing } from "../listing/resetListing.ts";
import { deleteAllMembers } from "../members/queries.ts";
import { recordMembershipChanges } from "../members/service.ts";
import { notifyFamiliesOfClosing, notifyStaffOfClosing } from "./notifications.ts";
import {
  cancelModelRewrites,
  deleteAccountCodes,
  deleteOwnerVerification,
  markAccountClosed,
} from "./queries.ts";

/**
 * Ends every membership and code, and returns the listing to unverified. The account keeps its
 * records and family links, so families still read what they received. Call it in a transaction.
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

  const members = await deleteAllMembers(db, accountId);
  await deleteAccountCodes(db, accountId);
  await cancelModelRewrites(db, accountId);
  await deleteOwnerVerification(db, academyId);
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
  await refreshSearchIndex(db, [academyId]);
}
