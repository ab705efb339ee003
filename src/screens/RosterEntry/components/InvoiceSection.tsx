import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { InvoiceRow } from "../../../components/billing/InvoiceRow";
import { ReminderSheet } from "../../../components/billing/ReminderSheet";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { ExpandableList } from "../../../components/ui/ExpandableList";
import { Row } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { Section } from "../../../components/ui/Section";
import { useSheet } from "../../../hooks/useSheet";
import type { RosterEntry } from "../../../types/roster";
import { hasBalance, isUnpaid } from "../../../utils/billing/invoices";

const SETTLED_PAGE_SIZE = 3;

interface InvoiceSectionProps {
  entry: RosterEntry;
  invoices: Schemas["Invoice"][];
}

export function InvoiceSection({ entry, invoices }: InvoiceSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reminderSheet = useSheet();
  const newestFirst = [...invoices].reverse();
  const canRemind = invoices.some(isUnpaid) && entry.isLinked;

  const renderInvoice = (invoice: Schemas["Invoice"]) => (
    <InvoiceRow
      key={invoice.id}
      invoice={invoice}
      onPress={() => navigation.navigate("Invoice", { invoiceId: invoice.id })}
    />
  );

  return (
    <Section
      title={t("billing.history")}
      action={
        canRemind
          ? {
              icon: "notifications-outline",
              label: t("billing.reminder.title"),
              onPress: reminderSheet.open,
            }
          : undefined
      }
    >
      {invoices.length === 0 ? (
        <Footnote>{t("billing.noInvoices")}</Footnote>
      ) : (
        <Card variant="list">
          {newestFirst.filter(hasBalance).map(renderInvoice)}
          <ExpandableList
            items={newestFirst.filter((invoice) => !hasBalance(invoice))}
            pageSize={SETTLED_PAGE_SIZE}
            renderItem={renderInvoice}
          />
        </Card>
      )}
      <Row gap="sm" align="stretch">
        <Button
          fill
          variant="dashed"
          label={t("studentFee.title")}
          onPress={() => navigation.navigate("StudentFee", { rosterEntryId: entry.id })}
        />
        <Button
          fill
          variant="dashed"
          label={t("studentFee.charge.title")}
          onPress={() => navigation.navigate("ChargeForm", { rosterEntryId: entry.id })}
        />
      </Row>
      <ReminderSheet isChosenByName rosterEntryIds={[entry.id]} {...reminderSheet.props} />
    </Section>
  );
}
