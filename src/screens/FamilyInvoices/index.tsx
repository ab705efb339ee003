import { useTranslation } from "react-i18next";
import { getUsableData } from "../../cache/getUsableData";
import { InvoiceRow } from "../../components/billing/InvoiceRow";
import { ScreenFallback } from "../../components/layout/ScreenFallback";
import { StackScreen } from "../../components/layout/StackScreen";
import { StaleDataBanner } from "../../components/layout/StaleDataBanner";
import { VirtualList } from "../../components/layout/VirtualList";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { CardSegment } from "../../components/ui/CardSegment";
import { EmptyState } from "../../components/ui/EmptyState";
import { useFamilyInvoices } from "../../hooks/api/useBilling";
import type { ScreenProps } from "../../types/navigation";

export function FamilyInvoicesScreen({ navigation, route }: ScreenProps<"FamilyInvoices">) {
  const { t } = useTranslation();
  const { childId } = route.params;
  const query = useFamilyInvoices(childId);
  const invoices = getUsableData(query)?.items;
  const title = t("billing.family.title");
  if (!invoices)
    return <ScreenFallback title={title} query={query} skeleton={<ListCardShape rowCount={6} />} />;

  return (
    <StackScreen title={title}>
      <VirtualList
        isContiguous
        items={invoices}
        renderItem={(invoice, index) => (
          <CardSegment isFirst={index === 0} isLast={index === invoices.length - 1}>
            <InvoiceRow
              invoice={invoice}
              caption={invoice.academyName}
              onPress={() =>
                navigation.navigate("FamilyInvoice", { childId, invoiceId: invoice.id })
              }
            />
          </CardSegment>
        )}
        header={<StaleDataBanner query={query} />}
        emptyState={
          <EmptyState
            title={t("billing.family.emptyTitle")}
            message={t("billing.family.emptyMessage")}
          />
        }
        onRefresh={query.refetch}
      />
    </StackScreen>
  );
}
