import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const listingReports: Translation<typeof ko.listingReports> = {
  prompt: "Is this information wrong?",
  title: "Report a mistake",
  topic: "What's wrong?",
  topicRequired: "Choose one.",
  topics: {
    closed: "It has closed",
    stillOpen: "It's still open",
    moved: "It has moved",
    phone: "Wrong phone",
    fee: "Wrong tuition",
    subject: "Wrong subjects",
    other: "Something else",
  },
  details: "What you know",
  optionalDetails: "What you know (optional)",
  examples: {
    closed: "For example: a shop took its place last month",
    stillOpen: "For example: it held classes this week",
    moved: "The new address or building",
    phone: "The right phone number",
    fee: "For example: middle school math is ₩320,000 a month",
    subject: "For example: it only teaches math now",
    other: "What is wrong, and what it should say",
  },
  operatorNote:
    "Our team checks it and notifies you of the result. A director who is verified meanwhile gets it without your name.",
  ownerNote: "The director gets this without your name. We'll notify you of the result.",
  offline: "You can send this once you're online.",
  submit: "Send report",
  sent: "Report sent. Thank you.",
  owner: {
    title: "Reports to check",
    screens: {
      AcademyProfile: "Edit the profile",
      CourseList: "Edit the fees",
      CloseAcademy: "If it has closed, close the account",
    },
    corrected: "I fixed it",
    correctedTitle: "Say that you fixed it?",
    dismissed: "It's correct",
    dismissedTitle: "Say that the listing is correct?",
    confirmMessage: "The reporter is notified, and the report leaves this list.",
    confirm: "Notify",
    settled: "The reporter is notified.",
  },
};
