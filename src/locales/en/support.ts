import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const support: Translation<typeof ko.support> = {
  title: "Contact support",
  heading: "How can we help?",
  message: "For requests about your account or data, write from the address you signed up with.",
  write: "Send an email",
  subject: "Hakwongil support (app version {{version}})",
  noMailApp: "We couldn't open a mail app. Copy the address instead.",
  copy: "Copy the address",
  copied: "Address copied.",
  academyHint: "For classes, tuition and refunds, ask the academy directly.",
  emergencyHint: "In an emergency, call 112 or 119.",
  rejectedVerification: "Think this is a mistake?",
};
