import type { DatabaseContext } from "../../../dependencies.ts";
import { formatSeoulMonth, shiftMonth } from "../../../time/seoulTime.ts";
import { listIrregularInvoiceIds } from "../../academy/billing/readQueries.ts";
import { listRosterLinks } from "../../academy/rosterLinks/queries.ts";
import type { LinkedInvoice } from "./schemas.ts";

interface ChildAtAcademy {
  childId: string;
  academyId: string | null;
}

export function isSameLink(first: ChildAtAcademy, second: ChildAtAcademy): boolean {
  return first.childId === second.childId && first.academyId === second.academyId;
}

/** Lists the linked academies' unpaid invoices and those of this month and the last. */
export async function listLinkedInvoices(
  { db, clock }: DatabaseContext,
  childIds: string[],
): Promise<LinkedInvoice[]> {
  const lastMonth = shiftMonth(formatSeoulMonth(clock.now()), -1);
  const links = await listRosterLinks(db, childIds, clock.now(), lastMonth);
  const invoiceIds = links.flatMap(({ invoices }) => invoices.map(({ id }) => id));
  const irregularIds = await listIrregularInvoiceIds(db, invoiceIds);
  return links.flatMap(({ childId, academyId, academyName, isAccountClosed, invoices }) =>
    invoices
      // Nobody can record a payment in a closed account, so an unpaid invoice would stay overdue.
      .filter(
        ({ month, status }) => !isAccountClosed || (status !== "unpaid" && month >= lastMonth),
      )
      .map(({ id, month, dueOn, amountKRW, balanceKRW }) => ({
        id,
        childId,
        academyId,
        academyName,
        month,
        dueOn,
        amountKRW,
        balanceKRW: balanceKRW === null ? null : Math.max(0, balanceKRW),
        hasOneTimeItems: irregularIds.includes(id),
      })),
  );
}
