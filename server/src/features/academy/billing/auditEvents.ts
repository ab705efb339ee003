import type { DatabaseContext } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import type { LEDGER_DETAILS_SCHEMAS } from "../../identity/audit/details.ts";
import { recordAuditEvents } from "../../identity/audit/queries.ts";
import type { InvoiceLine } from "./schemas.ts";

export interface LedgerEvent {
  action: keyof typeof LEDGER_DETAILS_SCHEMAS;
  invoice: { rosterEntryId: string; studentName: string; month: string };
  details: { amountKRW: number | null; previousKRW?: number | null } | InvoiceLine;
}

export function buildItemEvent(
  action: "invoiceItemAdded" | "invoiceItemRemoved",
  invoice: LedgerEvent["invoice"],
  { kind, label, amountKRW }: InvoiceLine,
): LedgerEvent {
  return { action, invoice, details: { kind, label, amountKRW } };
}

export function recordLedgerEvents(
  context: DatabaseContext,
  member: AcademyMember,
  events: LedgerEvent[],
): Promise<void> {
  return recordAuditEvents(
    context,
    member,
    events.map(({ action, invoice, details }) => ({
      action,
      accountId: member.accountId,
      subjectId: invoice.rosterEntryId,
      subjectName: invoice.studentName,
      details: { ...details, month: invoice.month },
    })),
  );
}
