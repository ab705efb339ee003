import { useTranslation } from "react-i18next";
import { getLanguage } from "../../locales/i18n";
import { formatMoney, formatNumber } from "../../utils/money";
import { Figure } from "../ui/Figure";

/** Korean sets its unit small after the number; English has the ₩ sign before it. */
export function MoneyFigure({ amountKRW }: { amountKRW: number }) {
  const { t } = useTranslation();
  if (getLanguage() === "en") return <Figure value={formatMoney(amountKRW)} />;
  return <Figure value={formatNumber(amountKRW)} unit={t("forms.currencyUnit")} />;
}
