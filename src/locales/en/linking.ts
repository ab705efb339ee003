import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const linking: Translation<typeof ko.linking> = {
  title: "Phone and guardians",
  code: {
    incomplete: "Enter all 10 letters and digits.",
    instructions: "Where do I get a code?",
    copy: "Copy code",
    copied: "Code copied.",
    share: "Send invite",
    qrCode: "QR code",
    expired: "This code has expired.",
    reissue: "Create a new code",
    daysLeft: "{{count}} days left",
    hoursLeft: "{{count}} hours left",
    hoursLeft_one: "1 hour left",
    minutesLeft: "{{minutes}}:{{seconds}} left",
  },
  pair: {
    title: "Pair your phone",
    message: "Type or scan the code on your guardian's phone.",
    label: "Pairing code",
    scan: "Scan QR code",
    scanning: "Point the camera at the QR code on your guardian's phone.",
    otherCode: "That isn't a pairing code. Scan the one on your guardian's phone.",
    cameraFailed: "The camera didn't start. Type the code instead.",
    openFamily: "Open My Family on your guardian's phone.",
    openChild: "Tap your name.",
    issueCode: 'Tap "Pair a phone" to show the code.',
    privacy:
      "Your guardians will see when you arrive and leave. They see your location only when you turn it on.",
    submit: "Pair",
    done: "You're paired!",
  },
  accept: {
    entry: "Accept a guardian invite",
    title: "Got an invite?",
    message: "Enter the code to share a child's spending and attendance alerts.",
    label: "Invite code",
    hint: "You can paste the whole message.",
    openChild: "The child's guardian opens the child in My Family.",
    issueCode: 'They tap "Invite a guardian" and send you the code.',
    submit: "Accept invite",
    done: "You're now a guardian of {{childName}}.",
  },
  phone: {
    title: "Child's phone",
    pair: "Pair a phone",
    pairCaption: "For QR check-in and safety tools",
    pairedPhone: "Paired phone",
    pairedOn: "Paired {{date}}",
    replaceCaption: "A new phone signs the current one out",
    signedOut: "The phone is signed out",
    signedOutCaption: "Alarm alerts and QR check-in have stopped",
    pairedByEmail: "Paired with their own email account",
    instruction:
      "On your child's phone, open Hakwongil's sign-in screen and tap \"Use a pairing code\".",
    warning: "The code works once. Show it only to your child.",
    doneTitle: "Phone paired!",
    doneMessage: "{{childName}} can now use Hakwongil on their phone.",
    revokeTitle: "Sign this phone out?",
    revokeMessage: "Your child's records stay. A new pairing code signs them in again.",
    unpair: "Unpair",
    unpairTitle: "End the pairing?",
    unpairMessage:
      "This withdraws your consent. Your child can no longer check in or share their location.",
    unpairAndDeleteMessage:
      "This withdraws your consent, deletes your child's student account and signs out their phone.",
  },
  guardians: {
    title: "Guardians",
    primary: "Primary guardian",
    invited: "Guardian",
    me: "You",
    remove: "Remove",
    removeTitle: "Remove {{name}}?",
    removeMessage:
      "They lose this child's records and alerts at once. Their codes and the phones they paired stop working.",
    leave: "Leave",
    leaveTitle: "Stop being a guardian?",
    leaveMessage:
      "You lose this child's records and alerts. Your codes and the phones you paired stop working.",
  },
  invite: {
    title: "Invite a guardian",
    caption: "Share spending and alerts with family",
    replaceCaption: "A new code replaces the last one",
    instruction:
      "Send this code to someone who cares for your child with you. One person can use it.",
    warning:
      "Whoever enters it can see {{childName}}'s spending, attendance, grades and shared location.",
    shareMessage:
      'Follow our child with me on Hakwongil.\nInvite code: {{code}}\nOpen My Family and tap "Accept a guardian invite". The code works for 24 hours.',
    waiting: "Invite waiting",
    validUntil: "Until {{time}}",
    revoke: "Revoke",
    revokeTitle: "Revoke this invite?",
    revokeMessage: "The code you sent will stop working.",
  },
};
