import { getDaysInMonth, parseISO } from "date-fns";
import {
  formatSeoulDate,
  formatSeoulMonth,
  parseSeoulDateTime,
  shiftMonth,
} from "../../src/time/seoulTime.ts";
import { insertRows, type FactoryContext } from "../factories/insertRow.ts";
import type { RosterEntryFields } from "../factories/roster.ts";

/** Stores an entry's invoices through this month. Past ones are paid, except the last `overdueCount`. */
export async function insertSampleInvoices(
  { db, clock }: FactoryContext,
  entry: RosterEntryFields,
  overdueCount: number,
): Promise<void> {
  const dueDates: string[] = [];
  const currentMonth = formatSeoulMonth(clock.now());
  for (
    let month = entry.enrolledOn.slice(0, 7);
    month <= currentMonth;
    month = shiftMonth(month, 1)
  ) {
    const day = Math.min(entry.paymentDay, getDaysInMonth(parseISO(month)));
    dueDates.push(`${month}-${String(day).padStart(2, "0")}`);
  }
  const today = formatSeoulDate(clock.now());
  const paidCount = dueDates.filter((dueOn) => dueOn < today).length - overdueCount;

  await insertRows(
    db,
    "invoices",
    dueDates.map((dueOn, index) => ({
      rosterEntryId: entry.id,
      month: `${dueOn.slice(0, 7)}-01`,
      dueOn,
      amountKRW: entry.amountKRW,
      status: index < paidCount ? "paid" : "unpaid",
      settledAt: index < paidCount ? parseSeoulDateTime(dueOn, "19:00") : null,
    })),
  );
}
