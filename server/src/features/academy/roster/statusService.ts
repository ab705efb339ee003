import type { Context } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { formatSeoulDate, shiftDate } from "../../../time/seoulTime.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { prepareEntryChange } from "../billing/issueService.ts";
import { settleInvoices } from "../billing/settlementService.ts";
import type { StatusChange } from "../rosterEntries/schemas.ts";
import { lockRosterEntry } from "../rosterEntries/service.ts";
import { notifyLinkedFamily } from "../rosterLinks/notifyLinkedFamily.ts";
import { getChangeTime } from "./getChangeTime.ts";
import { deleteStatusChangesFrom, getStatusOn, insertStatusChanges } from "./statusQueries.ts";

/** Applies `status` from `fromDate`, past or future, and replaces each change from that date on. */
export async function changeRosterStatus(
  context: Context,
  member: AcademyMember,
  { rosterEntryId, status, fromDate }: StatusChange & { rosterEntryId: string },
): Promise<void> {
  const { db, clock } = context;
  const today = formatSeoulDate(clock.now());
  const { name, childId } = await lockRosterEntry(db, { ...member, rosterEntryId });
  const previousStatus = await getStatusOn(db, rosterEntryId, today);
  const billingEntry = await prepareEntryChange(context, member.accountId, rosterEntryId);

  await deleteStatusChangesFrom(db, rosterEntryId, fromDate);
  if (status !== (await getStatusOn(db, rosterEntryId, shiftDate(fromDate, -1)))) {
    const fromTime = getChangeTime(fromDate, clock.now());
    await insertStatusChanges(db, [{ rosterEntryId, status, fromDate }], today, fromTime);
  }
  await settleInvoices(context, member, billingEntry, fromDate);

  await recordAuditEvent(context, member, {
    action: "rosterStatusChanged",
    accountId: member.accountId,
    subjectId: rosterEntryId,
    subjectName: name,
    details: { status, fromDate },
  });
  const currentStatus = await getStatusOn(db, rosterEntryId, today);
  if (childId && currentStatus !== previousStatus) {
    await notifyLinkedFamily(context, { childId, academyId: member.academyId }, currentStatus);
  }
}
