import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useRoster } from "../../../hooks/api/useRoster";
import { sumKnownBalances } from "../../../utils/billing/invoices";
import { formatMoney } from "../../../utils/money";
import type { DirectorTask } from "./directorTask";

export function useRefundTask(): DirectorTask | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invoices = (useRoster().roster?.entries ?? [])
    .flatMap((entry) => entry.invoices)
    .filter(({ status }) => status === "refundDue");
  if (invoices.length === 0) return null;

  return {
    icon: "arrow-undo",
    tone: "accent",
    title: t("billing.task.refunds", { count: invoices.length }),
    caption: t("billing.task.total", { amount: formatMoney(-sumKnownBalances(invoices)) }),
    onPress: () => navigation.navigate("Billing", { filter: "refund" }),
  };
}
