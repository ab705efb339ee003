import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { SettingsRow } from "../../../components/account/SettingsRow";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Column } from "../../../components/ui/Flex";
import { useRemoveInvoiceItem, useReversePayments } from "../../../hooks/api/useLedger";
import type { Action } from "../../../hooks/useAction";
import { confirmDeletion, showDialog } from "../../../state/dialog";
import { formatLineName } from "../../../utils/billing/invoiceLines";
import { formatFee } from "../../../utils/billing/invoices";
import { formatDate } from "../../../utils/dates";

interface InvoiceMenuProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  invoice: Schemas["MemberInvoice"];
  invoiceTitle: string;
  onWaive: () => void;
}

export function InvoiceMenu({ invoice, invoiceTitle, onWaive, ...sheetProps }: InvoiceMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removeItem = useRemoveInvoiceItem(invoice.id);
  const reversePayments = useReversePayments();
  const { rosterEntryId, month, items, payments, removableItemIds } = invoice;
  const closeAndRun = (action: Action) => () => {
    sheetProps.onClose();
    return action();
  };
  const describePayment = ({ paidOn, amountKRW }: Schemas["Payment"]) =>
    `${formatDate(paidOn, "monthDay")} · ${formatFee(amountKRW)}`;

  async function confirmAndRemove(item: (typeof items)[number]) {
    const isConfirmed = await confirmDeletion({
      title: t("invoice.menu.removeTitle"),
      message: `${invoiceTitle}\n${formatLineName(item)} · ${formatFee(item.amountKRW)}`,
    });
    if (isConfirmed) await removeItem(item.id);
  }

  async function confirmAndReverse(payment: Schemas["Payment"]) {
    const isConfirmed = await showDialog({
      title: t("invoice.menu.reverseTitle"),
      message: `${invoiceTitle}\n${describePayment(payment)}\n${t("invoice.menu.reverseMessage")}`,
      confirmLabel: t("invoice.menu.reverseConfirm"),
      cancelLabel: t("common.close"),
      isDestructive: true,
    });
    if (isConfirmed) await reversePayments([payment.id]);
  }

  return (
    <Sheet title={t("invoice.menu.title")} {...sheetProps}>
      <Column>
        <SettingsRow
          icon="add"
          tone="primary"
          title={t("studentFee.charge.title")}
          onPress={closeAndRun(() => navigation.navigate("ChargeForm", { rosterEntryId, month }))}
        />
        {invoice.amountKRW !== 0 && (
          <SettingsRow
            icon="pricetag"
            tone="secondary"
            title={t("invoice.waiver.title")}
            onPress={closeAndRun(onWaive)}
          />
        )}
        <SettingsRow
          icon="list"
          tone="success"
          title={t("studentFee.title")}
          onPress={closeAndRun(() => navigation.navigate("StudentFee", { rosterEntryId }))}
        />
        <SettingsRow
          icon="person"
          title={t("invoice.menu.student")}
          onPress={closeAndRun(() =>
            navigation.navigate("RosterEntry", { rosterEntryId }, { pop: true }),
          )}
        />
        {items
          .filter(({ id }) => removableItemIds.includes(id))
          .map((item) => (
            <SettingsRow
              key={item.id}
              icon="trash"
              tone="danger"
              title={t("invoice.menu.remove", { name: formatLineName(item) })}
              caption={formatFee(item.amountKRW)}
              onPress={closeAndRun(() => confirmAndRemove(item))}
            />
          ))}
        {payments
          .filter(({ isReversed }) => !isReversed)
          .map((payment) => (
            <SettingsRow
              key={payment.id}
              icon="arrow-undo"
              tone="danger"
              title={t(`invoice.menu.reverse.${payment.kind}`)}
              caption={describePayment(payment)}
              onPress={closeAndRun(() => confirmAndReverse(payment))}
            />
          ))}
      </Column>
    </Sheet>
  );
}
