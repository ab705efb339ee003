import { t } from "i18next";
import { validateAmount } from "../../components/forms/validators";
import { calculateMonthlyFee, type CourseValues } from "../../utils/courseForm";
import { MAX_MONTHLY_HOURS, MIN_MONTHLY_HOURS, parseHours } from "../../utils/courses";
import { formatMoney, MAX_AMOUNT_KRW } from "../../utils/money";

export function validatePositiveAmount(amountKRW: number): string | undefined {
  return amountKRW === 0 ? t("listing.courses.zeroAmount") : validateAmount(amountKRW);
}

export function validateHourlyRate(rateKRW: number, values: CourseValues): string | undefined {
  return (calculateMonthlyFee(values) ?? 0) > MAX_AMOUNT_KRW
    ? t("listing.courses.feeTooLarge", { amount: formatMoney(MAX_AMOUNT_KRW) })
    : validatePositiveAmount(rateKRW);
}

export function validateHours(text: string): string | undefined {
  if (parseHours(text) !== null) return undefined;
  return t("listing.courses.invalidHours", {
    minimum: MIN_MONTHLY_HOURS,
    maximum: MAX_MONTHLY_HOURS,
  });
}
