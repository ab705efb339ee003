import { isDeepStrictEqual } from "node:util";
import type { DatabaseContext } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { formatSeoulMonth } from "../../../time/seoulTime.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { notifyOwnerOfBankAccountChange } from "../members/notifications.ts";
import { listBillingEntries, lockAccountEntryIds } from "./entryQueries.ts";
import { listEntryInvoices, updateInvoicePeriod } from "./invoiceQueries.ts";
import { getRegularPeriod } from "./invoiceRules.ts";
import { issueDueInvoices } from "./issueService.ts";
import { isAdjusted } from "./ledger.ts";
import type { BillingSettings } from "./schemas.ts";
import { lockBillingSettings, updateBillingSettings } from "./settingsQueries.ts";

/**
 * In an account's first month, periodKind states how the academy already bills, so it also corrects
 * the issued invoices. One whose amount can depend on its dates stays as it is.
 */
async function correctFirstPeriods({ db, clock }: DatabaseContext, rosterEntryIds: string[]) {
  const month = formatSeoulMonth(clock.now());
  const entries = await listBillingEntries(db, rosterEntryIds);
  if (entries.some(({ addedMonth }) => addedMonth < month)) return;

  const invoices = await listEntryInvoices(db, rosterEntryIds);
  for (const entry of entries.filter(({ statusChanges }) => statusChanges.length === 0)) {
    const invoice = invoices.findLast(({ rosterEntryId }) => rosterEntryId === entry.id);
    if (invoice?.month !== month || isAdjusted(invoice.items)) continue;
    await updateInvoicePeriod(db, invoice.id, getRegularPeriod(entry, month));
  }
}

export async function editBillingSettings(
  context: DatabaseContext,
  member: AcademyMember,
  changes: Partial<BillingSettings>,
) {
  const { accountId } = member;
  const { periodKind } = changes;
  const fieldNames = Object.keys(changes);
  if (fieldNames.length === 0) return;
  // A payment also locks its entry before the settings.
  const rosterEntryIds = periodKind ? await lockAccountEntryIds(context.db, accountId) : [];
  await issueDueInvoices(context, rosterEntryIds);
  const settings = await lockBillingSettings(context.db, accountId);
  const newSettings = { ...settings, ...changes };
  await updateBillingSettings(context.db, accountId, newSettings);
  if (isDeepStrictEqual(newSettings, settings)) return;
  if (periodKind && periodKind !== settings.periodKind)
    await correctFirstPeriods(context, rosterEntryIds);
  await recordAuditEvent(context, member, {
    action: "billingSettingsChanged",
    accountId,
    details: { fieldNames },
  });
  const { bankAccount = settings.bankAccount } = changes;
  if (member.role !== "owner" && !isDeepStrictEqual(bankAccount, settings.bankAccount)) {
    await notifyOwnerOfBankAccountChange(context, member);
  }
}
