import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const myAcademy: Translation<typeof ko.myAcademy> = {
  greeting: "Hello, Director",
  verifiedSubtitle: "{{name}} · Verified",
  tasks: "To do today",
  addStudents: {
    title: "Set up your roster",
    caption: "Paste a spreadsheet to add everyone at once",
  },
  inviteGuardians: { title: "Link your first family", caption: "Open a student and send a code" },
  listing: "Listing",
  setup: {
    title: "Complete your listing",
    message: "Parents read this before they get in touch.",
    progress: "{{doneCount}}/{{totalCount}}",
  },
  ownerOnly: "Verify your academy to use this",
  showVerification: "See verification status",
};
