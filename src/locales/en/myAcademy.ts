import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const myAcademy: Translation<typeof ko.myAcademy> = {
  greeting: "Hello, Director",
  subtitle: { verified: "{{name}} · Verified" },
  tasks: "To do today",
  listing: "Listing",
  ownerOnly: "Verify your academy to use this",
  showVerification: "See verification status",
};
