import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const signedInPhones: Translation<typeof ko.signedInPhones> = {
  title: "Signed-in phones",
  thisPhone: "This phone",
  otherPhones: "Other phones",
  unnamed: "Unnamed phone",
  inUse: "In use",
  signedInOn: "Signed in {{date}}",
  lastUsed: "Last used {{age}}",
  emptyTitle: "No other phones",
  emptyMessage: "Any other phone you sign in on appears here.",
  note: "Sign out any phone that you lost or don't recognize.",
  signOutLabel: "Sign out {{name}}",
  signOutTitle: "Sign out {{name}}?",
  signOutMessage:
    "Its notifications stop now. Your data on it is erased when the app next opens online. Your unused guardian and staff invites and pairing codes stop working.",
  signedOut: "The phone was signed out.",
};
