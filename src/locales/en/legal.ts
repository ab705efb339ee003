import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const legal: Translation<typeof ko.legal> = {
  read: "Read",
  effectiveDate: "Effective {{date}}",
  contact: {
    title: "Contact",
    email: "The operator, privacy officer and location information officer:\n{{email}}",
    storeListing: "Our name and contact details are in the app's store listing.",
  },
  terms: {
    title: "Terms of service",
    summary:
      "Hakwongil gathers information about academies. You enroll with and pay the academy directly.",
    sections: {
      service: {
        title: "The service",
        body: 'These terms set out the rights and duties between you and the operator of Hakwongil ("we"). The app provides academy search and comparison, spending records, attendance alerts, messages from academies and safety tools, free of charge. We are not a party to any enrollment and collect no tuition.',
      },
      accounts: {
        title: "Accounts",
        body: "Search and comparison need no account. Anyone aged 14 or older can sign up by email. A child under 14 can use the app only with a pairing code issued by a consenting legal guardian. Keep sign-in codes to yourself, and give a pairing or invite code only to the person it is for.",
      },
      accuracy: {
        title: "Accuracy of listings",
        body: "Listings come from public data and from directors, and may differ from reality. Totals and averages are estimates. Confirm details with the academy before you enroll.",
      },
      directors: {
        title: "Directors' duties",
        body: "A director may verify only an academy that they run, and must collect student records lawfully. Editing tuition here does not register it with the education office. A learning report may be drafted by generative AI and is then labeled as such. The director must check it before sending.",
      },
      posts: {
        title: "Posts",
        body: "You keep the rights to your posts and allow us to show them in the app. False claims, abuse, hateful or obscene content, advertising and other people's personal data are not allowed. You can report a post or block its author. We may hide a post that breaks these terms, and may hide one for up to 30 days while we examine a rights complaint.",
      },
      safety: {
        title: "Safety tools and liability",
        body: "Alerts and positions can be late or missing because of the network, the battery or phone settings. The safety tools do not replace emergency services: call 112 or 119 in an emergency. We are liable under the law for damage that we cause intentionally or negligently.",
      },
      termination: {
        title: "Leaving, changes and disputes",
        body: "You can delete your account at any time in More, under My Info. We announce a change to these terms 7 days ahead, or 30 days ahead if it is to your disadvantage. The law of the Republic of Korea applies, and its Civil Procedure Act determines the court.",
      },
    },
  },
  privacy: {
    title: "Privacy policy",
    summary:
      "We collect only what the app needs, never sell it or use it for ads, and erase it when you leave.",
    sections: {
      collection: {
        title: "What we collect and why",
        body: "• Sign-in: email, name or nickname, role and language\n• Optional: your and your child's phone numbers, and neighborhood\n• Family: children's names and grades, enrollments, fees, absence reports sent to academies and their reasons, alarms and consent records\n• Academies: inquiries, rosters (with schools, birth dates, contacts and notes), attendance, payments, scores and reports\n• Director verification: business number, representative and opening date\n• Use of the app: favorites, academy notes, comparison, posts, push token, device name, a random installation ID and access logs\nYou may refuse, and can then still search and compare.",
      },
      retention: {
        title: "Retention and erasure",
        body: "We keep account data until you delete the account, and then erase it from our database at once. Notifications and alarms are erased after 90 days, a scan's coordinates after 24 hours, and a shared position when sharing ends. After deletion, a child with another guardian and an academy's own records remain, unlinked from you, and posts remain without an author unless you choose to delete them. An academy's record of changes to fees, staff and family links keeps your name and the time. A closed academy account's records are erased after 30 days, except what linked families received and the payment ledger, which is kept for five years. A new owner takes over the records, and families are told.",
      },
      recipients: {
        title: "Who can see it",
        body: "Linked guardians see a child's records, and a paired child sees their guardians' names and phone numbers. An academy sees the inquiries you send it and the attendance of children linked to it, never your household spending. Reviews and Q&A are public, with your name or nickname. We disclose nothing else unless the law requires it.",
      },
      processors: {
        title: "Outside services and transfers abroad",
        body: "Our mail server receives your address to deliver codes and any alarm that we could not push, and the National Tax Service receives a director's business details for verification. If you turn pushes on, Apple or Google in the United States receives the push token and the text of each push. Notifications also appear in the app without pushes.",
      },
      children: {
        title: "Children under 14",
        body: "A child's phone is paired only after a legal guardian consents, and we ask the child for no email address. We record who consented, to what and when, and any withdrawal. On the child's screen a guardian can view, correct or delete the data, or withdraw consent, at any time.",
      },
      security: {
        title: "Security and permissions",
        body: "The server stores sign-in codes, pairing codes and session tokens only as hashes, and checks access on every request. The app has no advertising or analytics tools. Camera (QR codes), location (nearby search, check-in, sharing) and notification permissions are optional; other features work without them.",
      },
      rights: {
        title: "Your rights and contact",
        body: "You can view and correct your data, or delete your account, in My Info. For other requests, such as suspending processing, write to our privacy officer at the contact below. You can also call the Personal Information Infringement Report Center (118) or the Dispute Mediation Committee (1833-6972).",
      },
    },
  },
  location: {
    title: "Location terms",
    summary:
      "Only the student can turn sharing on, with the switch or the alarm. Only linked guardians see it, and it ends 2 hours later.",
    sections: {
      purposes: {
        title: "How location is used",
        body: "• Nearby search: the distance to each academy (the position is not stored)\n• Check-in: whether a scan is within 150 m of the entrance\n• Sharing: a student's position, sent to guardians every 60 seconds\n• Entrance setup: a director marks the academy's entrance\nThese services are free. Your carrier's data charges apply.",
      },
      consent: {
        title: "Consent",
        body: "We use the location of a child under 14 only after a legal guardian consents. Sharing also needs the student's own consent. After that consent, sounding the alarm also turns sharing on, or restarts its 2 hours. A guardian can ask for it but can never turn it on.",
      },
      disclosure: {
        title: "Recipients and notice",
        body: "A shared position goes only to linked guardians, so that they can check on the student's safety. The student sees who viewed it and when. A scan's coordinates are shown to nobody, including guardians and the academy.",
      },
      retention: {
        title: "Retention",
        body: "While sharing is on we keep only the last position, and erase it when sharing is turned off or after 2 hours. A scan's coordinates are erased after 24 hours; only the distance remains. Records of sharing and its viewers under Article 16 of the Location Information Act hold no coordinates and are kept for 6 months. Withdrawing consent, unpairing or deleting the account erases them at once.",
      },
      rights: {
        title: "Rights of users and guardians",
        body: "You and your legal guardian can withdraw consent, pause the service, or ask to inspect and correct its records at any time. You can turn sharing off, withdraw consent or unpair in the app, or remove the location permission in your phone's settings.",
      },
      disputes: {
        title: "Damages and disputes",
        body: "You can claim damages if we breach the Location Information Act. If we cannot agree, you can apply to the Personal Information Dispute Mediation Committee.",
      },
    },
  },
};
