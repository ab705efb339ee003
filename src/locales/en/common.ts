import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const common: Translation<typeof ko.common> = {
  back: "Back",
  close: "Close",
  cancel: "Cancel",
  confirm: "OK",
  save: "Save",
  saved: "Saved.",
  edit: "Edit",
  delete: "Delete",
  undo: "Undo",
  call: "Call",
  signIn: "Sign in",
  openSettings: "Open settings",
  pending: "pending",
  loading: "Loading",
  tryAgain: "Try again",
  showMore: "Show more",
  loadFailed: "We couldn't load this",
  networkError: "We couldn't reach the server. Try again.",
  unexpectedError: "Something went wrong. Try again.",
  offlineTitle: "You're offline",
  offlineMessage: "This will load as soon as you're back online.",
  offlineBanner: "You're offline. Only saved content is available.",
  refreshFailedBanner: "We couldn't refresh, so this is saved content.",
  savedAt: "Last updated: {{age}}",
};
