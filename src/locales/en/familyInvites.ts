import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const familyInvites: Translation<typeof ko.familyInvites> = {
  title: "Invite families",
  entry: "Invite families · {{count}} to go",
  linkedTitle: "Linked students",
  outOf: "/ {{total}}",
  benefit: "Linked families get arrival alerts and notices.",
  allLinked: "Every family gets arrival alerts and notices.",
  unlinkedSection: "{{count}} not linked yet",
  linkedSection: "{{count}} linked",
  linked: "Linked",
  pending: "Invited, {{time}}",
  noContact: "No contact",
  text: { action: "Text", label: "Text the invite for {{name}} ({{detail}})" },
  share: { action: "Share", label: "Share the invite for {{name}} ({{detail}})" },
  chooseContact: "Who should get it?",
  print: "Print {{count}} invite slips",
  print_one: "Print 1 invite slip",
  alreadyLinked: "Already linked, or no longer on the roster.",
  keepsEarlierCodes: "Earlier slips and codes keep working",
  emptyTitle: "No one to invite yet",
  emptyMessage: "Add your students, then invite every family at once.",
  message:
    "Hello from {{academyName}}. Get {{name}}'s arrival alerts and our news in the Hakwongil app. Open this link within 14 days.\n\n{{link}}\n\nInvite code: {{code}}",
  attendanceNumber: { label: "Attendance number", caption: "For the kiosk at the entrance" },
  reissue: {
    open: "Change the attendance number",
    title: "Change this number?",
    message: "The current number stops working at once. A linked family is notified.",
    confirm: "New number",
  },
  slip: {
    fileName: "{{academyName}} invite slips",
    addressee: "For {{name}}'s family",
    instruction:
      "Scan this with your phone's camera to get arrival alerts and notices in the Hakwongil app.",
    code: "Code",
    footer: "Works once, until {{time}}. Keep it in the family.",
  },
  link: {
    title: "An academy invited you",
    message: "Sign in and accept to get your child's arrival alerts and academy news.",
    studentMessage: "This invite is for your guardian. Open it on their phone.",
    signIn: "Sign in to see the invite",
  },
};
