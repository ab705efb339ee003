import type { AcademyMember } from "../../src/domain/academyRoles.ts";
import { listEntryInvoices } from "../../src/features/academy/billing/invoiceQueries.ts";
import {
  buildFullPayment,
  recordPayments,
} from "../../src/features/academy/billing/paymentService.ts";
import type { NewPayment } from "../../src/features/academy/billing/requestSchemas.ts";
import { formatSeoulMonth } from "../../src/time/seoulTime.ts";
import type { FactoryContext } from "./insertRow.ts";

export interface BilledStudent {
  owner: AcademyMember;
  rosterEntry: { id: string };
}

/** The default is the current month's. */
export async function getStudentInvoice(
  { db, clock }: FactoryContext,
  { rosterEntry }: Pick<BilledStudent, "rosterEntry">,
  month = formatSeoulMonth(clock.now()),
) {
  const invoices = await listEntryInvoices(db, [rosterEntry.id]);
  const invoice = invoices.find((candidate) => candidate.month === month);
  if (!invoice) throw new Error(`rosterEntryId ${rosterEntry.id} has no invoice for ${month}`);
  return invoice;
}

/** Pays the balance of the current month, unless `overrides` differ. Returns the payment's id. */
export async function createPayment(
  context: FactoryContext,
  student: BilledStudent,
  { month, ...overrides }: Partial<NewPayment> & { month?: string } = {},
) {
  const invoice = await getStudentInvoice(context, student, month);
  const { paymentIds } = await recordPayments(context, student.owner, [
    { ...buildFullPayment(invoice), ...overrides },
  ]);
  return paymentIds[0];
}
