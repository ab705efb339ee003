import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const studentHome: Translation<typeof ko.studentHome> = {
  greeting: "Hi, {{name}}!",
  unnamedGreeting: "Hi!",
  classCount: "You have {{count}} classes today",
  classCount_one: "You have {{count}} class today",
  arrivalPrompt: "At your academy?",
  departurePrompt: "Scan again when you leave",
  farewell: "Well done! Take care",
  scan: "Scan attendance QR",
  todayClasses: "Today's classes",
  startingSoon: "Soon",
  noClass: { title: "No classes today", message: "Scan the QR code if you go to an extra class" },
  noAcademy: {
    title: "No academy yet",
    message: "Classes appear once a parent adds your academies",
  },
  pairing: {
    title: "Connect with your parent",
    message: "Then you can scan the attendance QR, and we'll tell them when you arrive.",
    action: "Enter pairing code",
  },
};
