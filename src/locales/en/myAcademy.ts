import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const myAcademy: Translation<typeof ko.myAcademy> = {
  greeting: "Hello, Director",
  verifiedSubtitle: "{{name}} · Verified",
  tasks: "To do today",
  listing: "Listing",
  setup: {
    title: "Complete your listing",
    message: "Parents read this before they get in touch.",
    progress: "{{doneCount}}/{{totalCount}}",
  },
  ownerOnly: "Verify your academy to use this",
  showVerification: "See verification status",
};
