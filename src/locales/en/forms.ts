import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const forms: Translation<typeof ko.forms> = {
  invisibleText: "Enter text that can be seen.",
  required: "This is required.",
  select: "Select",
  clear: "Clear",
  invalidAmount: "Enter an amount such as 300,000.",
  amountTooLarge: "The maximum is {{amount}}.",
  feeTooSmall: "{{amount}} is too low. Enter the full amount, such as 300,000.",
  invalidHours: "Enter {{min}} to {{max}} hours, such as 16 or 16.5.",
  invalidPhone: "Check the phone number.",
  currencyUnit: "KRW",
  previousMonth: "Previous month",
  nextMonth: "Next month",
  previousYear: "Previous year",
  nextYear: "Next year",
  hour: "Hour",
  minute: "Minute",
  am: "AM",
  pm: "PM",
  discardTitle: "Discard your changes?",
  discardMessage: "What you entered won't be saved.",
  discard: "Discard",
  keepEditing: "Keep editing",
};
