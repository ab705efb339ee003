import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const members: Translation<typeof ko.members> = {
  title: "Staff",
  entryCaption: {
    owner: "Invites, kiosks and the change record",
    manager: "Colleagues and the change record",
    instructor: "Colleagues and their classes",
  },
  role: { owner: "Director", manager: "Manager", instructor: "Instructor" },
  access: {
    owner: "Full access",
    manager: "Students, attendance, billing, inquiries",
    instructor: "Attendance, notices and grades of their classes",
  },
  currentUser: "{{name}} (you)",
  noClasses: "No classes yet",
  aloneHint:
    "If you work alone, you need no invites. Managers and instructors use their own accounts and see only their part.",
  management: "Manage academy",
  form: {
    editTitle: "Role and classes",
    name: "Name",
    nameHint: "What they are called at your academy.",
    namePlaceholder: "e.g. Ms. Jung",
    role: "Role",
    classes: "Classes",
    classesHint: "They see only these classes' students, and no fees.",
    noClassesHint: "You have no classes yet. Add them in the timetable, then assign them here.",
    accountName:
      "Joined with the account “{{name}}”. They are told when their role or classes change.",
  },
  invite: {
    action: "Invite",
    submit: "Create invite code",
    waiting: "Waiting",
    sent: "Invite: {{remainingTime}}",
    codeTitle: "Send this invite code",
    warning: "The code works once. Whoever enters it sees your students, so send it only to them.",
    shareMessage:
      "Join us at {{academyName}}. In the Hakwongil app, open More and choose “Enter a staff invite code”.\nInvite code: {{code}}",
    reissue: "Create a new code",
    reissueHint: "A code can't be shown again. A new one replaces the one you sent.",
    revoked: "Invite cancelled.",
    done: "Done",
  },
  removal: {
    action: "Remove from academy",
    title: "Remove from the academy?",
    message:
      "{{name}} loses access right away and is notified. What they recorded stays, and the family invite codes they made stop working.",
    confirm: "Remove",
    done: "Removed from the academy.",
  },
  leaving: {
    action: "Leave this academy",
    caption: "What you recorded stays",
    title: "Leave {{name}}?",
    message:
      "You will no longer see its students and records, and the director is notified. Coming back takes a new invite code.",
    confirm: "Leave",
    done: "You left the academy.",
  },
  accept: {
    entry: "Enter a staff invite code",
    entryCaption: "For managers and instructors",
    title: "Enter your staff invite code",
    message: "Join with the code from your director. No business verification is needed.",
    openMembers: "Your director opens Staff in My Academy.",
    issueCode: "They tap Invite and send you the code.",
    next: "Next",
    adultsOnly: "A student account can't accept a staff invite.",
    confirmTitle: "Do you work here?",
    confirmMessage: "Check the academy and your role.",
    nameCaption: "Your name at the academy",
    privacy:
      "The academy learns only your account's name. Your review of it is hidden while you work there.",
    enterAnother: "Use another code",
    submit: "Join",
    done: "You joined {{name}}.",
  },
  switcher: {
    title: "Switch academy or family",
    open: "{{name}}, switch academy or family",
    tag: "Switch",
    noAcademy: "No academy yet",
    verifyFirst: "Verify an academy",
    verifyAnother: "Verify another academy",
    verifyCaption: "One that you run",
  },
  changes: {
    title: "Change record",
    caption: "See who changed payments and access",
    managerCaption: "See who changed payments and students",
    filter: "Kind of change",
    category: {
      all: "All",
      money: "Fees",
      students: "Students",
      members: "Staff",
      academy: "Academy",
    },
    operator: "Hakwongil team",
    emptyTitle: "No changes yet",
    emptyMessage: "When something changes, you'll see who did it and when.",
  },
};
