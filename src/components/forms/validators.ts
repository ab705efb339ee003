import { t } from "i18next";
import { valueRules } from "../../api/fieldLimits";
import { isCompleteSignInCode } from "../../utils/account/signIn";
import { MAX_MONTHLY_HOURS, MIN_MONTHLY_HOURS, parseHours } from "../../utils/directory/courses";
import { formatMoney, MAX_AMOUNT_KRW } from "../../utils/money";
import { isValidPhone } from "../../utils/phone";

/** The `validate` function of a MoneyField. */
export function validateAmount(amountKRW: number): string | undefined {
  if (Number.isNaN(amountKRW)) return t("forms.invalidAmount");
  if (amountKRW <= MAX_AMOUNT_KRW) return undefined;
  return t("forms.amountTooLarge", { amount: formatMoney(MAX_AMOUNT_KRW) });
}

/** For a payment, a charge or a reduction, which cannot be zero. */
export function validatePositiveAmount(
  amountKRW: number,
  maxKRW = MAX_AMOUNT_KRW,
): string | undefined {
  if (amountKRW > maxKRW) return t("forms.amountTooLarge", { amount: formatMoney(maxKRW) });
  return amountKRW > 0 ? undefined : t("forms.invalidAmount");
}

/** The `validate` function of a MoneyField for a fee. Zero means that nothing is charged. */
export function validateFee(amountKRW: number): string | undefined {
  return amountKRW > 0 && amountKRW < valueRules.Fee.minimum
    ? t("forms.feeTooSmall", { amount: formatMoney(amountKRW) })
    : validateAmount(amountKRW);
}

/** The `validate` function of a PhoneField. */
export function validatePhone(digits: string): string | undefined {
  return isValidPhone(digits) ? undefined : t("forms.invalidPhone");
}

/** The `validate` function of a field for a course's hours a month. */
export function validateHours(text: string): string | undefined {
  if (parseHours(text) !== null) return undefined;
  return t("forms.invalidHours", { min: MIN_MONTHLY_HOURS, max: MAX_MONTHLY_HOURS });
}

export function validateSignInCode(code: string): string | undefined {
  return isCompleteSignInCode(code) ? undefined : t("signIn.code.incomplete");
}
