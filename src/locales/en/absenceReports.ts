import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const absenceReports: Translation<typeof ko.absenceReports> = {
  kind: { absent: "Absent", late: "Late" },
  reason: { sick: "Sick", school: "School event", family: "Family plans", other: "Other" },
  decision: { pending: "Awaiting reply", excused: "Report excused", unexcused: "Not excused" },
  reportedAt: "Reported {{time}}",
  form: {
    title: "Report an absence",
    child: "Child",
    chooseSession: "Choose a class",
    chooseSessionCaption: "You can report on a class in the next 30 days.",
    kindLabel: "What will happen?",
    kind: { absent: "Won't come", late: "Will be late" },
    reasonLabel: "Reason",
    note: "Note to the teacher (optional)",
    notePlaceholder: "For example, we have a doctor’s visit",
    footnote:
      "We'll tell you when the academy replies. A reported absence gets no not-arrived alert.",
    send: "Send to the academy",
    sent: "The academy has been told.",
    sentState: {
      pending: "Already sent. Waiting for the academy.",
      excused: "The academy excused it.",
      unexcused: "The academy noted it, but didn't excuse it.",
    },
    withdraw: "Withdraw",
    withdrawTitle: "Tell the academy that your child will be on time?",
    emptyTitle: "No classes are coming up",
    emptyMessage: "You can report here when a linked academy has a class in the next 30 days.",
  },
  list: {
    title: "Absence reports",
    note: "An excused absence is left out of the rate, and an excused late arrival counts as present. Guardians are told.",
    decisionLabel: "Decision",
    decide: { excused: "Excuse", unexcused: "Don't excuse" },
    emptyTitle: "No reports",
    emptyMessage: "Guardians' reports of absences and late arrivals appear here.",
  },
};
