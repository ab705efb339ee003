import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const inquiries: Translation<typeof ko.inquiries> = {
  title: "Inquiries",
  open: "Inquire",
  unverified: "In-app inquiries need a verified director.",
  unverifiedWithPhone: "No verified director yet, so ask by phone.",
  stage: { new: "New", contacted: "Contacted", enrolled: "Enrolled" },
  deletedSender: "Deleted user",
  erasedMessage: "The contact details and message were erased with the account.",
  callLabel: "Call {{name}}",
  form: {
    title: "Ask for a consultation",
    introduction: "The director will call you back.",
    name: "Your name",
    namePlaceholder: "e.g. Jiwoo's mom",
    phone: "Phone number",
    childGrade: "Child's grade",
    message: "Message",
    messagePlaceholder: "What would you like to know, and when is a good time to call?",
    privacy:
      "Your name, number, child's grade and message go only to this academy's director. Deleting your account erases your contact details and message.",
    offline: "You can send this once you're online.",
    parentsOnly: "A student account can't send an inquiry.",
    send: "Send inquiry",
    signInAndSend: "Sign in and send",
    sent: "Inquiry sent.",
  },
  sent: {
    title: "Sent inquiries",
    stage: { new: "Delivered", contacted: "Contacted", enrolled: "Enrolled" },
    undelivered: "No longer delivered",
    undeliveredNote:
      "The academy's account closed, so nobody there can read this. Try calling them.",
    phone: "My number {{phone}}",
    emptyTitle: "No inquiries yet",
    emptyMessage: "You can ask any verified academy for a consultation from its page.",
    findAcademy: "Find an academy",
  },
  task: {
    title: "{{count}} new inquiries",
    title_one: "1 new inquiry",
    oldest: "Oldest: {{age}}",
    waiting: "Parents are waiting for your call",
  },
  board: {
    stageLabel: "Stage",
    moveLabel: "Move {{name}} to {{stage}}",
    moved: "Moved {{name}} to {{stage}}.",
    openLabel: "Note and archive: {{name}}",
    receivedAt: "Received {{time}}",
    empty: {
      new: { title: "No new inquiries", message: "We'll tell you as soon as a parent sends one." },
      contacted: {
        title: "No one in consultation",
        message: "Move a new inquiry here after you call.",
      },
      enrolled: {
        title: "No enrollments yet",
        message: "Move an inquiry here when the student joins.",
      },
    },
  },
  note: {
    label: "Private note",
    hint: "Only you can see this.",
    placeholder: "e.g. Level test on Saturday at 11",
  },
  archive: {
    title: "Archived inquiries",
    action: "Archive",
    archived: "Inquiry archived.",
    restore: "Restore",
    restored: "Restored to {{stage}}.",
    emptyTitle: "Nothing archived",
    emptyMessage: "Finished inquiries that you archive are kept here.",
  },
};
