import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useRoster } from "../../../hooks/api/useRoster";
import { useToday } from "../../../hooks/time/useToday";
import { formatMoney } from "../../../utils/money";
import { isOverdue, sumKnownBalances } from "../../../utils/billing/invoices";
import type { DirectorTask } from "./directorTask";

export function useOverdueTask(): DirectorTask | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const overdueInvoicesByStudent = (useRoster().roster?.entries ?? [])
    .map(({ invoices }) => invoices.filter((invoice) => isOverdue(invoice, today)))
    .filter((invoices) => invoices.length > 0);
  if (overdueInvoicesByStudent.length === 0) return null;

  const totalKRW = sumKnownBalances(overdueInvoicesByStudent.flat());
  return {
    icon: "wallet",
    tone: "warning",
    title: t("billing.task.title", { count: overdueInvoicesByStudent.length }),
    caption:
      totalKRW > 0
        ? t("billing.task.total", { amount: formatMoney(totalKRW) })
        : t("billing.noAmount"),
    onPress: () => navigation.navigate("Roster", { filter: "unpaid" }),
  };
}
