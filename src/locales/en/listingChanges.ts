import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const listingChanges: Translation<typeof ko.listingChanges> = {
  name: { label: "Academy name", change: "Change name" },
  address: { label: "Address", change: "Change address" },
  change: "Change",
  newName: "New name",
  sameName: "That's the current name.",
  note: "It changes once our team has checked it against your education office registration. We'll notify you.",
  submit: "Request change",
  status: { pending: "In review", approved: "Approved", rejected: "Not approved" },
  reason: "{{value}}\nReason: {{operatorNote}}",
  withdraw: "Withdraw",
  withdrawTitle: "Withdraw your request?",
};
