import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const consent: Translation<typeof ko.consent> = {
  guardian: {
    title: "Guardian consent",
    pending: "Confirm your consent for {{childName}}",
    pendingCaption: "Just once, by email. Your child's phone keeps working.",
    sendMail: "Email me the consent form",
    mailHint: "You confirm once for each child, with the code in that email.",
    mailSent: "We sent the consent form to {{email}}. If you agree, enter the code in that email.",
    unknownEmail: "your email address",
    code: "Confirmation code",
    confirm: "Confirm consent",
    confirmed: "Your consent is confirmed.",
    issueCode: "Create pairing code",
  },
  terms: {
    title: "Our terms have changed",
    accept: "Agree and continue",
    decline: "I don't agree",
    declineTitle: "Don't agree?",
    declineMessage:
      "You can search and compare without an account. Signing out keeps your records, but this phone stops sending and receiving alarm and attendance alerts.",
  },
};
