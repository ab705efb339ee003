import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const emailChange: Translation<typeof ko.emailChange> = {
  title: "Change email",
  address: {
    title: "New address?",
    message: "We'll send one code to your current address and one to the new one.",
    current: "Current address",
    label: "New email address",
    unchanged: "That's your current address.",
    help: "All your records stay as they are. Next time, sign in with the new address.",
    submit: "Send codes",
  },
  codes: {
    title: "Check both inboxes",
    message: "Each address got its own code.",
    currentEmailCode: "Code sent to your current address",
    newEmailCode: "Code sent to your new address",
    editAddress: "Edit address",
    help: "The codes work for 10 minutes. If you don't see an email, check your spam folder.",
    submit: "Change address",
  },
  done: "Email address changed.",
};
