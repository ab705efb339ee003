import { ProrationCard } from "../../../components/billing/ProrationCard";
import { useInvoice } from "../../../hooks/api/useBilling";
import type { RosterEntry } from "../../../types/roster";
import { isUnpaid } from "../../../utils/billing/invoices";

function ProrationOffer({ invoiceId }: { invoiceId: string }) {
  const { data: invoice } = useInvoice(invoiceId);
  return invoice && <ProrationCard invoice={invoice} />;
}

/** Offers proration before a member records a new or returning student's full fee with one tap. */
export function FirstInvoiceOffer({ entry }: { entry: RosterEntry }) {
  const returns = entry.statusChanges.filter(({ status }) => status === "active");
  const firstDate = returns.at(-1)?.fromDate ?? entry.enrolledOn;
  const invoice = entry.invoices.filter(isUnpaid).find(({ month }) => firstDate.startsWith(month));
  return invoice && <ProrationOffer invoiceId={invoice.id} />;
}
