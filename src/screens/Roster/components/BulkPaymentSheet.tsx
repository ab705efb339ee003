import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { FeeListRow } from "../../../components/billing/FeeListRow";
import { PaymentMethodField } from "../../../components/billing/PaymentMethodField";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Avatar } from "../../../components/ui/Avatar";
import { Button } from "../../../components/ui/Button";
import { ExpandableList } from "../../../components/ui/ExpandableList";
import { Column } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { useRecordPayments } from "../../../hooks/api/useLedger";
import { useStudentNames } from "../../../hooks/useStudentNames";
import type { RosterEntry } from "../../../types/roster";
import {
  buildFullPayment,
  formatInvoiceMonth,
  listOldestUnpaidInvoices,
} from "../../../utils/billing/invoices";

const PAGE_SIZE = 50;

interface BulkPaymentSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  /** As they were when the sheet opened, so that it records exactly what it shows. */
  entries: RosterEntry[];
  onRecorded: () => void;
}

export function BulkPaymentSheet({ entries, onRecorded, ...sheetProps }: BulkPaymentSheetProps) {
  const { t } = useTranslation();
  const { formatStudentName } = useStudentNames();
  const recordPayments = useRecordPayments();
  const [method, setMethod] = useState<Schemas["PaymentMethod"] | null>(null);
  const rows = listOldestUnpaidInvoices(entries);

  async function submitPayments() {
    await recordPayments(rows.map(({ invoice }) => ({ ...buildFullPayment(invoice), method })));
    sheetProps.onClose();
    onRecorded();
  }

  return (
    <Sheet
      title={t("billing.bulk.title", { count: rows.length })}
      footer={
        <Button label={t("billing.bulk.submit", { count: rows.length })} onPress={submitPayments} />
      }
      {...sheetProps}
    >
      <Column>
        <ExpandableList
          items={rows}
          pageSize={PAGE_SIZE}
          renderItem={({ entry, invoice }) => (
            <FeeListRow
              key={invoice.id}
              leading={<Avatar name={entry.name} />}
              title={formatStudentName(entry.id, entry.name)}
              caption={t("invoice.title", { month: formatInvoiceMonth(invoice) })}
              amountKRW={invoice.balanceKRW}
            />
          )}
        />
      </Column>
      <PaymentMethodField value={method} onChange={setMethod} />
      <Footnote>{t("billing.bulk.note")}</Footnote>
    </Sheet>
  );
}
