import fc from "fast-check";
import { createPayment, type BilledStudent } from "../../dev/factories/billing.ts";
import { saveStudentFee } from "../../src/features/academy/billing/feeService.ts";
import { addCharge, waiveInvoice } from "../../src/features/academy/billing/itemService.ts";
import { reversePayments } from "../../src/features/academy/billing/paymentService.ts";
import { editBillingSettings } from "../../src/features/academy/billing/settingsService.ts";
import { previewSettlement } from "../../src/features/academy/billing/settlementService.ts";
import { editRosterEntry } from "../../src/features/academy/roster/service.ts";
import { changeRosterStatus } from "../../src/features/academy/roster/statusService.ts";
import type { RosterStatus } from "../../src/features/academy/rosterEntries/schemas.ts";
import {
  formatSeoulDate,
  formatSeoulMonth,
  shiftDate,
  shiftMonth,
} from "../../src/time/seoulTime.ts";
import { listStudentInvoices } from "../billing.ts";
import type { TestApi } from "../testApi.ts";

/** A student, with the test's own record of what the actions did. */
export interface SimulatedStudent extends BilledStudent {
  /** Those that are not reversed, oldest first. */
  payments: { id: string; kind: "payment" | "refund"; amountKRW: number }[];
  /** The balance after each status change, less the one that its preview showed. */
  previewErrorsKRW: number[];
}

/** `percent`, from 1 to 100, selects each action's amount, month or date. */
type Action = (api: TestApi, student: SimulatedStudent, percent: number) => Promise<void>;

const applyPercent = (amountKRW: number, percent: number) => Math.ceil((amountKRW * percent) / 100);

/** Pays or refunds part of the oldest balance. */
const settleBalance: Action = async (api, student, percent) => {
  const invoice = (await listStudentInvoices(api, student)).find(({ balanceKRW }) => balanceKRW);
  if (!invoice?.balanceKRW) return;
  const kind = invoice.balanceKRW > 0 ? "payment" : "refund";
  const amountKRW = applyPercent(Math.abs(invoice.balanceKRW), percent);
  const id = await createPayment(api, student, { month: invoice.month, kind, amountKRW });
  if (id) student.payments.push({ id, kind, amountKRW });
};

function createStatusAction(status: RosterStatus): Action {
  return async (api, student, percent) => {
    const fromDate = shiftDate(formatSeoulDate(api.clock.now()), (percent % 60) - 40);
    const change = { rosterEntryId: student.rosterEntry.id, status, fromDate };
    const { owedKRW, refundKRW } = await previewSettlement(api, student.owner.accountId, change);
    await changeRosterStatus(api, student.owner, change);
    const invoices = await listStudentInvoices(api, student);
    const balanceKRW = invoices.reduce(
      (totalKRW, invoice) => totalKRW + (invoice.balanceKRW ?? 0),
      0,
    );
    student.previewErrorsKRW.push(balanceKRW - owedKRW + refundKRW);
  };
}

const ACTIONS: Record<string, Action> = {
  payPart: settleBalance,
  async payAll(api, student) {
    const invoices = await listStudentInvoices(api, student);
    for (const { balanceKRW } of invoices) if (balanceKRW) await settleBalance(api, student, 100);
  },
  async reverseLatest(api, { owner, payments }) {
    const payment = payments.pop();
    if (payment) await reversePayments(api, owner, [payment.id]);
  },
  charge: (api, { owner, rosterEntry }, percent) =>
    addCharge(api, owner, {
      rosterEntryIds: [rosterEntry.id],
      kind: "charge",
      month: formatSeoulMonth(api.clock.now()),
      label: `교재비 ${formatSeoulDate(api.clock.now())}`,
      amountKRW: percent * 337,
    }),
  discount: (api, { owner, rosterEntry }, percent) =>
    saveStudentFee(api, owner, rosterEntry.id, {
      fromMonth: shiftMonth(formatSeoulMonth(api.clock.now()), (percent % 3) - 1),
      tuitionKRW: 283_333,
      items: [
        { kind: "extra", label: "차량비", amountKRW: 30_000 },
        { kind: "percentDiscount", label: "할인", percent },
      ],
    }),
  async waive(api, student, percent) {
    const invoice = (await listStudentInvoices(api, student)).at(-1);
    if (!invoice?.amountKRW) return;
    await waiveInvoice(api, student.owner, invoice.id, {
      amountKRW: applyPercent(invoice.amountKRW, percent),
      expectedBalanceKRW: invoice.balanceKRW,
      label: null,
    });
  },
  changePaymentDay: (api, { owner, rosterEntry }, percent) =>
    editRosterEntry(api, owner, { id: rosterEntry.id, paymentDay: (percent % 31) + 1 }),
  changePeriodKind: (api, { owner }, percent) =>
    editBillingSettings(api, owner, { periodKind: percent > 50 ? "paymentDay" : "calendarMonth" }),
  pause: createStatusAction("paused"),
  withdraw: createStatusAction("withdrawn"),
  resume: createStatusAction("active"),
};

export const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.entries(ACTIONS)),
  studentIndex: fc.integer({ min: 0, max: 1 }),
  percent: fc.integer({ min: 1, max: 100 }),
});
