import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { getUsableData } from "../../cache/getUsableData";
import { InvoiceCard, InvoiceDates } from "../../components/billing/InvoiceCard";
import { PaymentSection } from "../../components/billing/PaymentSection";
import { ProrationCard } from "../../components/billing/ProrationCard";
import { ScreenFallback } from "../../components/layout/ScreenFallback";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { StaleDataBanner } from "../../components/layout/StaleDataBanner";
import { HeroCardShape } from "../../components/skeletons/SkeletonShapes";
import { IconButton } from "../../components/ui/IconButton";
import { useInvoice } from "../../hooks/api/useBilling";
import { useSheet } from "../../hooks/useSheet";
import { useStudentNames } from "../../hooks/useStudentNames";
import type { ScreenProps } from "../../types/navigation";
import { formatInvoiceMonth, hasBalance } from "../../utils/billing/invoices";
import { InvoiceMenu } from "./components/InvoiceMenu";
import { PaymentButtons } from "./components/PaymentButtons";
import { PaymentSheet, type PaymentDraft } from "./components/PaymentSheet";
import { WaiverSheet } from "./components/WaiverSheet";
import { useBalanceSheet } from "./useBalanceSheet";

export function InvoiceScreen({ route }: ScreenProps<"Invoice">) {
  const { t } = useTranslation();
  const { formatStudentName } = useStudentNames();
  const query = useInvoice(route.params.invoiceId);
  const invoice = getUsableData(query);
  const menu = useSheet();
  const paymentSheet = useBalanceSheet<PaymentDraft>(invoice);
  const waiverSheet = useBalanceSheet<{ invoice: Schemas["InvoiceDetail"] }>(invoice);
  if (!invoice)
    return (
      <ScreenFallback
        title={t("invoice.fallbackTitle")}
        query={query}
        skeleton={<HeroCardShape bodyHeight={170} />}
      />
    );

  const name = formatStudentName(invoice.rosterEntryId, invoice.studentName);
  const title = `${name} · ${t("invoice.title", { month: formatInvoiceMonth(invoice) })}`;
  return (
    <StackScreen
      title={title}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t("invoice.menu.title")}
          onPress={menu.open}
        />
      }
      footer={
        hasBalance(invoice) && <PaymentButtons invoice={invoice} onRecord={paymentSheet.open} />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <StaleDataBanner query={query} />
        <InvoiceCard invoice={invoice} />
        <ProrationCard invoice={invoice} />
        <PaymentSection invoice={invoice} />
        <InvoiceDates invoice={invoice} />
      </ScrollContent>
      <InvoiceMenu
        invoice={invoice}
        invoiceTitle={title}
        onWaive={() => waiverSheet.open({ invoice })}
        {...menu.props}
      />
      {paymentSheet.record && (
        <PaymentSheet
          key={`payment-${paymentSheet.key}`}
          title={title}
          {...paymentSheet.record}
          {...paymentSheet.props}
        />
      )}
      {waiverSheet.record && (
        <WaiverSheet
          key={`waiver-${waiverSheet.key}`}
          title={title}
          {...waiverSheet.record}
          {...waiverSheet.props}
        />
      )}
    </StackScreen>
  );
}
