import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const entrance: Translation<typeof ko.entrance> = {
  title: "Entrance QR code",
  emptyTitle: "Set your entrance to get a QR code",
  emptyMessage:
    "A scan within {{distanceM}} m of the entrance records attendance and alerts the guardians at once.",
  setPosition: "Set the entrance",
  issuedAt: "Issued {{date}}",
  print: "Print A4 poster",
  task: { title: "Create your entrance QR", caption: "Put it up to start In and Out alerts" },
  position: {
    title: "Entrance location",
    caption: "Scans count within {{distanceM}} m of it",
    mapLabel: "Map for choosing the entrance",
    hint: "Tap your entrance on the map. Scans count inside the {{distanceM}} m circle, and Search shows your academy here.",
    useDevice: "My location",
    saved: "Entrance saved.",
  },
  reissue: {
    title: "Issue a new code",
    caption: "If a photo of this one is going around",
    confirmTitle: "Issue a new code?",
    confirmMessage: "The code on your wall stops working at once. Print the poster again.",
    confirm: "Issue",
    done: "New code issued. Replace the poster.",
  },
  poster: {
    headline: "Scan in, scan out!",
    steps: {
      open: "Open the Hakwongil app",
      press: "Tap “Scan attendance QR”",
      scan: "Point the camera at this code",
    },
    footer: "Your parents get an alert right away. No phone? Tell your teacher.",
    brand: "Hakwongil",
    fileName: "{{academyName}} entrance QR",
  },
};
