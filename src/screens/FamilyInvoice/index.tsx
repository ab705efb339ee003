import { setStringAsync as copyToClipboard } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { getUsableData } from "../../cache/getUsableData";
import { InvoiceCard, InvoiceDates } from "../../components/billing/InvoiceCard";
import { PaymentSection } from "../../components/billing/PaymentSection";
import { ScreenFallback } from "../../components/layout/ScreenFallback";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { StaleDataBanner } from "../../components/layout/StaleDataBanner";
import { HeroCardShape } from "../../components/skeletons/SkeletonShapes";
import { Button } from "../../components/ui/Button";
import { FactCard } from "../../components/ui/FactCard";
import { Footnote } from "../../components/ui/Footnote";
import { useFamilyInvoice } from "../../hooks/api/useBilling";
import { showSuccessToast } from "../../state/toast";
import type { ScreenProps } from "../../types/navigation";
import { formatInvoiceMonth, isUnpaid } from "../../utils/billing/invoices";

export function FamilyInvoiceScreen({ route }: ScreenProps<"FamilyInvoice">) {
  const { t } = useTranslation();
  const query = useFamilyInvoice(route.params.childId, route.params.invoiceId);
  const invoice = getUsableData(query);
  if (!invoice)
    return (
      <ScreenFallback
        title={t("invoice.fallbackTitle")}
        query={query}
        skeleton={<HeroCardShape bodyHeight={170} />}
      />
    );

  async function copyAccount({ bankName, accountNumber }: Schemas["BankAccount"]) {
    await copyToClipboard(`${bankName} ${accountNumber}`);
    showSuccessToast(t("billing.bank.copied"));
  }

  const bankAccount = isUnpaid(invoice) ? invoice.bankAccount : null;
  return (
    <StackScreen
      title={`${invoice.studentName} · ${t("invoice.title", { month: formatInvoiceMonth(invoice) })}`}
      footer={
        bankAccount && (
          <Button
            icon="copy-outline"
            label={t("billing.bank.copy")}
            onPress={() => copyAccount(bankAccount)}
          />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <StaleDataBanner query={query} />
        <InvoiceCard isFamilyView invoice={invoice} />
        <FactCard
          facts={[
            { label: t("billing.family.academy"), value: invoice.academyName },
            { label: t("billing.bank.name"), value: bankAccount?.bankName ?? null },
            { label: t("billing.bank.number"), value: bankAccount?.accountNumber ?? null },
            { label: t("billing.bank.holder"), value: bankAccount?.holderName ?? null },
          ]}
        />
        <InvoiceDates invoice={invoice} />
        <PaymentSection invoice={invoice} />
        {isUnpaid(invoice) && (
          <Footnote>
            {t(invoice.isAccountClosed ? "billing.family.closedNote" : "billing.family.note")}
          </Footnote>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
