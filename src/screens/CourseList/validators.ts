import { t } from "i18next";
import { validateAmount, validateFee } from "../../components/forms/validators";
import { calculateMonthlyFee, type CourseValues } from "../../utils/listing/courseForm";
import { formatMoney, MAX_AMOUNT_KRW } from "../../utils/money";

export function validateCourseAmount(amountKRW: number): string | undefined {
  return amountKRW === 0 ? t("listing.courses.zeroAmount") : validateAmount(amountKRW);
}

export function validateMonthlyFee(feeKRW: number): string | undefined {
  return validateCourseAmount(feeKRW) ?? validateFee(feeKRW);
}

export function validateHourlyRate(rateKRW: number, values: CourseValues): string | undefined {
  const feeKRW = calculateMonthlyFee(values) ?? 0;
  return feeKRW > MAX_AMOUNT_KRW
    ? t("listing.courses.feeTooLarge", { amount: formatMoney(MAX_AMOUNT_KRW) })
    : (validateCourseAmount(rateKRW) ?? validateFee(feeKRW));
}
