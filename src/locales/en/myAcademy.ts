import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const myAcademy: Translation<typeof ko.myAcademy> = {
  greeting: { owner: "Hello, Director", manager: "Hello, Manager", instructor: "Hello, Teacher" },
  tasks: "To do today",
  addStudents: {
    title: "Set up your roster",
    caption: "Import a spreadsheet to add everyone at once",
  },
  inviteGuardians: { title: "Link your first family", caption: "Open a student and send a code" },
  listing: "Listing",
  setup: {
    title: "Complete your listing",
    message: "Parents read this before they get in touch.",
    progress: "{{doneCount}}/{{totalCount}}",
  },
  ownClasses: {
    title: "Your classes",
    studentCount: "{{count}} enrolled",
    emptyCaption: "Students appear once the director assigns you a class",
  },
  otherVerification: "Verification of {{name}}",
  noMembership: {
    title: "You aren't on this academy's staff",
    message: "Verify your academy, or enter a staff invite code.",
  },
  noPermission: {
    title: "Your role doesn't include this",
    message: "Ask the director if you need it.",
  },
  ownerSendsReports: "Save the draft. The director reviews and sends it.",
  sharedAssessment: "Other classes took this too, so you can change only your students' results.",
  showHome: "Go home",
};
