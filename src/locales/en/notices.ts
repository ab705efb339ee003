import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const notices: Translation<typeof ko.notices> = {
  title: "Notices",
  compose: "Write a notice",
  sentTitle: "Sent notice",
  emptyTitle: "No notices sent yet",
  emptyMessage: "Send news about closures or special classes, and see who has read it.",
  readCount: "Read by {{readCount}} of {{recipientCount}}",
  read: "Read",
  unread: "Unread",
  delete: "Delete notice",
  deleteTitle: "Delete this notice?",
  deleteMessage:
    "It also leaves each family's inbox. Alerts that have reached a phone can't be recalled.",
  form: {
    recipients: "To",
    recipientsPlaceholder: "All, a class or students",
    namesAndOthers: "{{names}} and {{otherCount}} more",
    unlinked: "No linked family: {{names}}",
    unlinkedCaption: "They get no alert, so please tell them yourself.",
    title: "Title",
    titlePlaceholder: "e.g. Holiday closure",
    body: "Message",
    bodyPlaceholder: "Include dates, times and what to bring.",
    privacy: "A family never sees the other recipients.",
    send: "Send",
    sendNow: "Send now",
    confirmTitle: "Send this notice to {{count}} students?",
    confirmTitle_one: "Send this notice to 1 student?",
    confirmMessage: "Guardians and students are notified at once. You can't edit it afterwards.",
    sent: "Sent to {{count}} families.",
    sent_one: "Sent to 1 family.",
    savedForLater: "Notice saved. No family is linked, so nobody was notified.",
  },
};
