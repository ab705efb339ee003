import { isDeepStrictEqual } from "node:util";
import type { DatabaseContext } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { notifyOwnerOfBankAccountChange } from "../members/notifications.ts";
import type { BillingSettings } from "./schemas.ts";
import { lockBillingSettings, updateBillingSettings } from "./settingsQueries.ts";

export async function editBillingSettings(
  context: DatabaseContext,
  member: AcademyMember,
  changes: Partial<BillingSettings>,
) {
  const { accountId } = member;
  const fieldNames = Object.keys(changes);
  if (fieldNames.length === 0) return;
  const settings = await lockBillingSettings(context.db, accountId);
  await updateBillingSettings(context.db, accountId, { ...settings, ...changes });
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
