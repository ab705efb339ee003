import { createPayment, getStudentInvoice } from "../../../dev/factories/billing.ts";
import { createRosterEntry } from "../../../dev/factories/roster.ts";
import { addCharge } from "../../../src/features/academy/billing/itemService.ts";
import { buildFullPayment } from "../../../src/features/academy/billing/paymentService.ts";
import { getMemberInvoice } from "../../../src/features/academy/billing/readService.ts";
import type { TestApi } from "../../testApi.ts";
import { MANAGERS, type AuthorizationCases, type Scenario } from "../scenario.ts";

const CHARGE = { kind: "charge", month: "2027-01", label: "교재비", amountKRW: 20_000 } as const;
const FEE = { fromMonth: "2027-01", tuitionKRW: 320_000, items: [] };

type MemberInvoice = Awaited<ReturnType<typeof getMemberInvoice>>;

/** The invoice has a charge, a partial payment and a proration offer. */
function createInvoiceRequest(createBody?: (invoice: MemberInvoice) => object, query?: object) {
  return async ({ academy, child, owner }: Scenario, api: TestApi) => {
    const rosterEntry = await createRosterEntry(api, academy.id, {
      childId: child.id,
      enrolledOn: "2027-01-08",
    });
    await addCharge(api, owner, { ...CHARGE, rosterEntryIds: [rosterEntry.id] });
    await createPayment(api, { owner, rosterEntry }, { amountKRW: 10_000 });
    const { id: invoiceId } = await getStudentInvoice(api, { rosterEntry });
    const invoice = await getMemberInvoice(api.db, owner.accountId, invoiceId);
    const [itemId] = invoice.removableItemIds;
    if (!itemId) throw new Error(`invoiceId ${invoiceId} has no removable item`);
    return {
      params: { rosterEntryId: rosterEntry.id, invoiceId, itemId },
      query,
      body: createBody?.(invoice),
    };
  };
}

function createMemberCase(...parameters: Parameters<typeof createInvoiceRequest>) {
  return { allowed: MANAGERS, createRequest: createInvoiceRequest(...parameters) };
}

const REMINDER_CASE = createMemberCase(({ rosterEntryId }) => ({
  rosterEntryIds: [rosterEntryId],
}));

export default {
  getBillingMonth: createMemberCase(undefined, { month: "2027-01" }),
  getBillingSettings: { allowed: MANAGERS },
  updateBillingSettings: {
    allowed: MANAGERS,
    createRequest: () => ({ body: { isAutoReminderEnabled: true } }),
  },
  getInvoice: createMemberCase(),
  recordPayments: createMemberCase((invoice) => ({ payments: [buildFullPayment(invoice)] })),
  reversePayments: createMemberCase(({ payments }) => ({
    paymentIds: payments.map(({ id }) => id),
  })),
  addCharge: createMemberCase(({ rosterEntryId }) => ({
    ...CHARGE,
    label: "특강비",
    rosterEntryIds: [rosterEntryId],
  })),
  waiveInvoice: createMemberCase(({ balanceKRW }) => ({
    expectedBalanceKRW: balanceKRW,
    label: null,
    amountKRW: 1000,
  })),
  prorateInvoice: createMemberCase(({ prorationOffer }) => ({
    reductionKRW: prorationOffer?.reductionKRW,
  })),
  removeInvoiceItem: createMemberCase(),
  listStudentFees: createMemberCase(),
  previewStudentFee: createMemberCase(() => FEE),
  saveStudentFee: createMemberCase(() => FEE),
  previewEnrollmentDate: createMemberCase(undefined, { enrolledOn: "2027-03-02" }),
  previewSettlement: createMemberCase(undefined, { status: "withdrawn", fromDate: "2027-01-10" }),
  previewPaymentReminders: REMINDER_CASE,
  sendPaymentReminders: REMINDER_CASE,
  exportRecords: { allowed: ["director"] },
  listFamilyInvoices: { allowed: ["parent"] },
  getFamilyInvoice: { allowed: ["parent"], createRequest: createInvoiceRequest() },
} satisfies AuthorizationCases;
