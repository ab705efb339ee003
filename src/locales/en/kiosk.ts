import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const kiosk: Translation<typeof ko.kiosk> = {
  prompt: "Type your four-digit number",
  mascot: "Hakwongil mascot",
  digitCount: "{{digitCount}} of 4 digits typed",
  deleteDigit: "Delete a digit",
  confirm: { question: "Is this you?", yes: "Yes, that's me", no: "No" },
  recorded: { in: "Welcome, {{name}}! {{time}}", out: "Goodbye, {{name}}! {{time}}" },
  duplicate: {
    in: "{{name}}, you checked in at {{time}}.",
    out: "{{name}}, you checked out at {{time}}.",
  },
  paused: "Too many wrong numbers. Wait {{seconds}} s.",
  offline: "No internet. Please tell your teacher.",
  failed: "Couldn't connect. Try again or tell your teacher.",
  end: {
    title: "Stop using this kiosk?",
    message: "For staff only. To use it again, the owner must sign in and set it up.",
    confirm: "Stop",
  },
  revoked: {
    title: "You can't check in here now",
    message: "This kiosk was removed. Please tell your teacher.",
    action: "Go to the app",
  },
  list: {
    title: "Kiosks",
    lastUsed: "Last used: {{age}}",
    unused: "Not used yet",
    add: "Use this device as a kiosk",
    addCaption: "Students without a phone type a number",
    revoke: "Remove",
    revokeLabel: "Remove {{name}}",
    revokeTitle: "Remove “{{name}}”?",
    revokeMessage: "It stops taking check-ins at once. Its attendance records stay.",
  },
  setup: {
    title: "Set up a kiosk",
    name: "Device name",
    defaultName: "Entrance tablet",
    facts: {
      number: {
        title: "Students type four digits",
        caption: "The number is on their record and invite slip. Guardians get an alert at once.",
      },
      signOut: {
        title: "You'll be signed out here",
        caption: "Student data is erased from this device, and it shows only the keypad.",
      },
      power: {
        title: "Keep it plugged in",
        caption: "The screen stays on. App pinning or Guided Access keeps other apps closed.",
      },
      end: {
        title: "Stop at any time",
        caption: "Remove it from your own phone, or hold the mascot for 5 seconds.",
      },
    },
    offline: "You can set this up once you're online.",
    start: "Sign out and start",
    confirmTitle: "Turn this device into a kiosk?",
    confirmMessage: "Only this device is signed out. Your academy's records stay.",
    confirm: "Start",
  },
};
