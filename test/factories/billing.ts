import type { Schemas } from "../../src/api/types";
import { buildInvoice } from "./roster";

const TUITION = { kind: "tuition", label: null, amountKRW: 300_000 } as const;

export function buildPayment(overrides: Partial<Schemas["Payment"]> = {}): Schemas["Payment"] {
  return {
    id: "payment",
    kind: "payment",
    amountKRW: 200_000,
    paidOn: "2026-01-05",
    method: "card",
    recorderName: "박원장",
    isReversed: false,
    receipt: {
      number: 7,
      academyName: "바른수학학원",
      registrationNumber: null,
      subjects: ["math"],
      issuerName: "박원장",
      studentName: "김지우",
      birthDate: null,
      items: [TUITION],
    },
    ...overrides,
  };
}

export function buildMemberInvoice(
  overrides: Partial<Schemas["MemberInvoice"]> = {},
): Schemas["MemberInvoice"] {
  return {
    ...buildInvoice({ id: "invoice" }),
    rosterEntryId: "entry",
    studentName: "김지우",
    academyName: "바른수학학원",
    isAccountClosed: false,
    startDate: "2026-01-01",
    endDate: "2026-01-31",
    refundDueOn: null,
    items: [{ ...TUITION, id: "tuition" }],
    payments: [],
    bankAccount: null,
    prorationOffer: null,
    removableItemIds: [],
    ...overrides,
  };
}
