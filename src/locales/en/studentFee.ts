import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const studentFee: Translation<typeof ko.studentFee> = {
  title: "Fee items",
  fromMonth: "Applies from",
  fromMonthHint: "Earlier invoices stay as they are.",
  current: "This month's fee",
  scheduled: "Scheduled from {{month}}",
  total: "Billed each month",
  itemName: "Item name",
  amount: "Amount",
  percent: "Percentage",
  invalidPercent: "Enter a number from 1 to 100.",
  discountKind: "Kind of discount",
  percentDiscount: "% of tuition",
  discount: "Fixed sum",
  placeholder: {
    extra: "e.g. Shuttle",
    discount: "e.g. Sibling discount",
    charge: "e.g. Textbook",
    arrears: "e.g. Unpaid last term",
  },
  confirmTitle: "{{name}} already has invoices for these months",
  kept: "{{month}}: already adjusted, so it stays",
  confirm: "Apply",
  saved: "The new fee applies from {{month}}.",
  charge: {
    title: "Add a charge",
    students: "Students",
    studentsPlaceholder: "Choose students or a class",
    studentCount: "{{count}} students",
    kindLabel: "Kind",
    kind: {
      charge: "One-time",
      arrears: "Arrears",
    },
    hint: {
      charge: "Something billed once, such as a textbook.",
      arrears: "What was owed before you began using the app.",
    },
    month: "Invoice month",
    futureMonth: "Choose this month or an earlier one.",
    submit: "Add to invoice",
    confirmTitle: "Charge {{count}} students?",
    confirmTitle_one: "Charge {{count}} student?",
    confirmMessage:
      "{{month}} invoice · {{label}}\n{{amount}} each, {{total}} in total\nStudents who already have this item and amount are skipped.",
    confirm: "Charge",
    added: "The charge was added.",
  },
};
