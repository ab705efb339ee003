import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const ownership: Translation<typeof ko.ownership> = {
  transfer: {
    title: "Transfer ownership",
    caption: "Every student and record stays",
    candidates: "Who takes over?",
    candidateCaption: "{{role}} since {{date}}",
    emptyTitle: "Invite the next owner first",
    emptyMessage: "You can transfer the academy only to a member of its staff.",
    submit: "Name as next owner",
    confirmTitle: "Name the next owner?",
    confirmMessage:
      "As soon as {{name}} passes verification, they own {{academyName}} and your membership ends.",
    confirm: "Confirm",
    namedAt: "Named on {{time}}",
    waiting: "Waiting for their verification",
    inReview: "Their business is in review",
    waitingCaption: "You can cancel until it's verified.",
    cancel: "Cancel the transfer",
    cancelTitle: "Cancel the transfer?",
    cancelMessage: "They're notified, and their verification request is deleted.",
    cancelConfirm: "Cancel it",
    effectsTitle: "What happens",
    effects: {
      verification: {
        title: "They verify their business",
        caption: "You stay the owner until then",
      },
      records: {
        title: "Every record stays",
        caption: "Students, attendance, payments, staff and the printed entrance code",
      },
      families: { title: "Linked families are told", caption: "They're notified of the new owner" },
      access: {
        title: "Your membership ends",
        caption:
          "You no longer see its students or records. Your bank account and the invite codes you made are removed",
      },
    },
  },
  offer: {
    tag: "Ownership transfer",
    title: "You're named as the next owner",
    message:
      "{{ownerName}} wants to transfer {{academyName}} to you. Verify your business to take over its students and records.",
    accept: "Verify and take over",
    decline: "Decline the transfer",
    declineTitle: "Decline the transfer?",
    declineMessage: "You keep your current role, and the owner is notified.",
    declineConfirm: "Decline",
  },
  closing: {
    title: "Close academy account",
    caption: "Stop running the academy on Hakwongil",
    summary: "Once it's closed, neither you nor your staff can see its students or records.",
    deletionSummary:
      "Deleting your account closes this academy account and notifies its families and staff. After 30 days its records are erased, except what families received and the payment ledger.",
    studentCount: "Students",
    familyCount: "Families",
    staffCount: "Staff",
    beforeClosing: "Before it closes",
    effectsTitle: "When it closes",
    effects: {
      families: {
        title: "Alerts end for {{count}} families",
        title_one: "Alerts end for 1 family",
        caption: "They're notified, and can still read what they received",
      },
      staff: {
        title: "{{count}} staff members lose access",
        title_one: "1 staff member loses access",
        caption: "They're notified",
      },
      inquiries: {
        title: "{{count}} new inquiries go unanswered",
        title_one: "1 new inquiry goes unanswered",
        caption: "Senders see them as no longer delivered",
      },
      codes: {
        title: "Kiosks, entrance and invite codes stop working",
        caption: "Take down the printed QR code",
      },
      listing: {
        title: "Your badge and listing edits go",
        caption: "Only public data stays. A listing that you added leaves search",
      },
      records: {
        title: "Records are erased after 30 days",
        caption:
          "Verify again before then to get them back. The payment ledger is kept for five years",
      },
    },
    submit: "Close this account",
    confirmTitle: "Close {{name}}'s account?",
    confirmMessage:
      "Families and staff are notified at once. You lose the records unless you verify again within 30 days.",
    confirm: "Close it",
    done: "The academy account is closed.",
  },
};
