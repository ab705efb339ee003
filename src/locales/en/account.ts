import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const account: Translation<typeof ko.account> = {
  title: "My Info",
  account: "Account",
  editProfile: "Edit profile",
  name: "Name or nickname",
  nameHint: "Shown to your family and on anything you post.",
  phone: "Phone number",
  parentPhoneHint: "Optional. Your child can call this number in an emergency.",
  optional: "Optional.",
  notSet: "Not set",
  role: "Role",
  roleCaption: {
    parent: "Track tuition and get attendance alerts",
    student: "Check in by QR and use safety tools",
    director: "Work as a director, manager or instructor",
  },
  neighborhood: "Neighborhood",
  neighborhoodHint: "Choose one to compare with its average",
  signedInByPairing: "Signed in by code",
  linkedChildren: "Linked children",
  linkedGuardians: "Linked guardians",
  pairWithGuardian: "Pair with a guardian",
  unpairMessage:
    "You won't be able to check in or share your location, and your guardians will be told.",
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message: "Your data is removed from this phone. It will be back when you sign in again.",
    pairingMessage: "You'll need a new pairing code from your guardian to get back in.",
    unsavedEdits: "{{count}} changes haven't been sent yet. Signing out now discards them.",
    unsavedEdits_one: "1 change hasn't been sent yet. Signing out now discards it.",
  },
  deletion: {
    action: "Delete account",
    warning: "Deletion is immediate and can't be undone.",
    deleted: "What is deleted",
    kept: "What stays",
    profile: {
      title: "Profile and activity",
      body: "Email, phone number, favorites, academy notes, comparison, notifications and contact details in inquiries",
    },
    children: {
      title: "Children with no other guardian",
      body: "Their details, enrollments, spending, paired phones and location",
    },
    pairing: {
      title: "Your pairing",
      body: "Check-in and location sharing stop, and your guardians are told",
    },
    academyRecords: {
      title: "Verification and memberships",
      body: "An academy account that you own closes. Your profile and tuition edits go, staff lose access and the entrance code stops working",
    },
    sharedChildren: {
      title: "Children with another guardian",
      body: "That guardian keeps their records. A child's phone that you paired must be paired again",
    },
    rosterEntries: {
      title: "The academy's own records",
      body: "They stay on its roster, unlinked from this account",
    },
    posts: {
      title: "Delete my posts too",
      anonymize: "Your reviews, questions and replies will stay, without your name",
      delete: "Your reviews, questions and replies will be deleted",
    },
    listing: {
      title: "The public listing",
      body: "It stays in search with its public data. A study room that you added is removed",
    },
    confirmation: "I understand what will be deleted",
    submit: "Delete my account",
    done: "Your account was deleted.",
  },
};
