import { min } from "date-fns";
import type { AcademyMember } from "../../src/domain/academyRoles.ts";
import type { FeeChange } from "../../src/features/academy/billing/feeSchemas.ts";
import { saveStudentFee } from "../../src/features/academy/billing/feeService.ts";
import { listEntryInvoices } from "../../src/features/academy/billing/invoiceQueries.ts";
import { addCharge, waiveInvoice } from "../../src/features/academy/billing/itemService.ts";
import type { LedgerInvoice } from "../../src/features/academy/billing/ledger.ts";
import {
  buildFullPayment,
  recordPayments,
} from "../../src/features/academy/billing/paymentService.ts";
import type { NewPayment } from "../../src/features/academy/billing/requestSchemas.ts";
import { editBillingSettings } from "../../src/features/academy/billing/settingsService.ts";
import { groupItems } from "../../src/collections.ts";
import { formatSeoulDate, parseSeoulDateTime, shiftMonth } from "../../src/time/seoulTime.ts";
import { getAcademyOwner } from "../factories/academyOwners.ts";
import { createPayment } from "../factories/billing.ts";
import type { FactoryContext } from "../factories/insertRow.ts";
import { SAMPLE_ACADEMY_ID } from "./directory.ts";
import { SAMPLE_ROSTER } from "./roster.ts";

const SHUTTLE = { kind: "extra", label: "차량비", amountKRW: 30_000 } as const;
const SIBLING_DISCOUNT = { kind: "percentDiscount", label: "형제 할인", percent: 10 } as const;

const FEE_ITEMS: Record<string, FeeChange["items"]> = {
  강하린: [SHUTTLE, SIBLING_DISCOUNT],
  박도윤: [SIBLING_DISCOUNT],
  박시아: [SIBLING_DISCOUNT],
  정라온: [SHUTTLE],
};
const OVERDUE_MONTH_COUNTS: Record<string, number> = { 강하린: 1, 오수아: 1, 노시현: 2 };
const PARTIAL_PAYER_NAME = "강하린";
const METHODS = ["card", "transfer", "card", "cash"] as const;

/** Every third family pays on the first, so that a month has income from its first day. */
function getPaymentDate({ month, dueOn }: LedgerInvoice, studentIndex: number, today: string) {
  if (studentIndex % 3 === 1) return `${month}-01`;
  return dueOn < today ? dueOn : null;
}

/** Pays each invoice on time, except the latest ones of the overdue students. */
function listPayments(invoices: LedgerInvoice[], today: string): Required<NewPayment>[] {
  return SAMPLE_ROSTER.flatMap(({ id, name }, index) => {
    const payments = invoices
      .filter(({ rosterEntryId }) => rosterEntryId === id)
      .flatMap((invoice) => {
        const paidOn = getPaymentDate(invoice, index, today);
        const method = METHODS[index % METHODS.length] ?? null;
        return paidOn ? [{ ...buildFullPayment(invoice), paidOn, method }] : [];
      });
    const [missedPayment] = payments.splice(payments.length - (OVERDUE_MONTH_COUNTS[name] ?? 0));
    if (missedPayment && name === PARTIAL_PAYER_NAME)
      payments.push({ ...missedPayment, amountKRW: 200_000 });
    return payments;
  });
}

async function addFeeItems(context: FactoryContext, owner: AcademyMember, currentMonth: string) {
  for (const { id, name, amountKRW: tuitionKRW } of SAMPLE_ROSTER) {
    const items = FEE_ITEMS[name];
    if (items)
      await saveStudentFee(context, owner, id, {
        fromMonth: shiftMonth(currentMonth, -1),
        tuitionKRW,
        items,
      });
  }
  await addCharge(context, owner, {
    rosterEntryIds: SAMPLE_ROSTER.filter(({ grade }) => grade === "middle1").map(({ id }) => id),
    kind: "charge",
    month: shiftMonth(currentMonth, -2),
    label: "교재비",
    amountKRW: 28_000,
  });
}

/** Refunds one cancelled session on the latest paid invoice. */
async function addRefund(context: FactoryContext, owner: AcademyMember) {
  const rosterEntryIds = SAMPLE_ROSTER.filter(({ name }) => name === "박도윤").map(({ id }) => id);
  const invoice = (await listEntryInvoices(context.db, rosterEntryIds)).findLast(
    ({ status }) => status === "paid",
  );
  if (!invoice) throw new Error("Expected a paid sample invoice, found 0");
  const amountKRW = 36_000;
  await waiveInvoice(context, owner, invoice.id, {
    amountKRW,
    label: "휴강 1회",
    expectedBalanceKRW: 0,
  });
  const student = { owner, rosterEntry: { id: invoice.rosterEntryId } };
  const refundedAt = min([parseSeoulDateTime(`${invoice.month}-02`, "15:00"), context.clock.now()]);
  await createPayment({ ...context, clock: { now: () => refundedAt } }, student, {
    month: invoice.month,
    kind: "refund",
    amountKRW,
    method: "transfer",
  });
}

export async function loadSampleBilling(context: FactoryContext): Promise<void> {
  const { db, clock } = context;
  const today = formatSeoulDate(clock.now());
  const owner = await getAcademyOwner(context, SAMPLE_ACADEMY_ID);
  await editBillingSettings(context, owner, {
    bankAccount: {
      bankName: "예시은행",
      accountNumber: "000-0000-000000",
      holderName: "한걸음수학학원",
    },
  });
  await addFeeItems(context, owner, today.slice(0, 7));

  const invoices = await listEntryInvoices(
    db,
    SAMPLE_ROSTER.map(({ id }) => id),
  );
  const payments = listPayments(invoices, today).sort((a, b) => a.paidOn.localeCompare(b.paidOn));
  for (const [paidOn, dayPayments] of groupItems(payments, (payment) => payment.paidOn)) {
    await recordPayments(
      { db, clock: { now: () => min([parseSeoulDateTime(paidOn, "19:00"), clock.now()]) } },
      owner,
      dayPayments,
    );
  }
  await addRefund(context, owner);
}
