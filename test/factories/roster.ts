import { randomUUID } from "expo-crypto";
import type { Schemas } from "../../src/api/types";

export function buildInvoice(overrides: Partial<Schemas["Invoice"]> = {}): Schemas["Invoice"] {
  const { dueOn = "2026-01-05", status = "unpaid", amountKRW = 300_000 } = overrides;
  return {
    id: randomUUID(),
    month: dueOn.slice(0, 7),
    dueOn,
    amountKRW,
    status,
    receivedKRW: status === "paid" ? (amountKRW ?? 0) : 0,
    refundedKRW: 0,
    balanceKRW: status === "unpaid" ? amountKRW : 0,
    ...overrides,
  };
}

export function buildRosterEntry(
  overrides: Partial<Schemas["RosterEntry"]> = {},
): Schemas["RosterEntry"] {
  return {
    id: randomUUID(),
    name: "김지우",
    grade: "middle1",
    school: null,
    birthDate: null,
    contacts: [],
    note: null,
    needsGradeConfirmation: false,
    statusChanges: [],
    upcomingClassChanges: [],
    status: "active",
    enrolledOn: "2026-01-01",
    paymentDay: 5,
    amountKRW: 300_000,
    classIds: [],
    isLinked: true,
    lastReminderAt: null,
    invoices: [],
    ...overrides,
  };
}
