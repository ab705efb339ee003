import type { ko } from "./ko.ts";

export const en: typeof ko = {
  effectiveDate: "Effective {{date}}",
  changes: {
    academyRecords: {
      title: "What academies record",
      body: "Students' contacts and birth dates, absence reports, kiosks, and what each staff role can see.",
    },
    retention: {
      title: "What stays after you leave",
      body: "Payment ledgers for 5 years, a hash of your email for 1 year to prevent abuse, and your name in an academy's change record.",
    },
    suspension: {
      title: "Suspension",
      body: "An account that breaks the terms can be suspended.",
    },
  },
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
        body: "Listings come from public data and from directors, and may differ from reality. Totals, averages, refund figures and tax hints are estimates. Confirm details with the academy before you enroll. You can report wrong information on the academy's page.",
      },
      directors: {
        title: "Duties of directors and staff",
        body: "A director may verify only an academy that they run, and must collect student records lawfully. The director manages staff roles and kiosks, and everyone at the academy may use student records only to run it. The app records invoices and payments but moves no money, and its receipt is not a cash receipt for tax purposes. Editing tuition here does not register it with the education office. A learning report may be drafted by generative AI and is then labeled as such. The director must check it before sending.",
      },
      posts: {
        title: "Posts",
        body: "You keep the rights to your posts and allow us to show them in the app. False claims, abuse, hateful or obscene content, advertising and other people's personal data are not allowed. You can report a post or block its author. We may hide a post that breaks these terms, and may hide one for up to 30 days while we examine a rights complaint.",
      },
      suspension: {
        title: "Suspension and limits",
        body: "We may suspend the posts, inquiries and reports of an account that breaks these terms. You can write one review for each academy, and the number of posts and inquiries is limited. A suspension and these limits still apply if you delete your account and sign up with the same email within a year. To object, write to the contact below.",
      },
      safety: {
        title: "Safety tools and liability",
        body: "Alerts and positions can be late or missing because of the network, the battery or phone settings. The safety tools do not replace emergency services: call 112 or 119 in an emergency. We are liable under the law for damage that we cause intentionally or negligently.",
      },
      termination: {
        title: "Leaving, changes and disputes",
        body: "You can delete your account at any time in More, under My Info. When these terms change, the app shows the changes and their effective date, and asks you to accept them. Changed terms apply to you only once you accept; to decline, sign out or delete your account. The law of the Republic of Korea applies, and its Civil Procedure Act determines the court.",
      },
    },
  },
  privacy: {
    title: "Privacy policy",
    summary:
      "We collect only what the app needs, and never sell it or use it for ads. When you leave, we erase all but the records named below.",
    sections: {
      collection: {
        title: "What we collect and why",
        body: "• Sign-in: email, name or nickname, role, language and your acceptance of the terms\n• Optional: your and your child's phone numbers, and neighborhood\n• Family: children's names and grades, schedules and fees, absence reports and their reasons, alarms and consent records\n• Location: a scan's coordinates, and the position that a student shares\n• Student records: name, school, grade, birth date, student and guardian contacts, attendance number, attendance, notices, scores, reports, inquiries and the academy's private notes\n• Payment ledger: invoices, payments, refunds, receipts and the academy's bank account\n• Running an academy: staff names, roles and classes, kiosk names and times of use, and a record of who changed what and when\n• Director verification: business number, representative, opening date and the academy's address\n• Use of the app: favorites, your private academy notes, comparison, posts, blocks, reports of posts and listings, push token, device name, a random installation ID and access logs\n• Preventing abuse: suspensions, and a hash of your email made with a secret key, stored when you post, inquire, report a listing or are suspended\nYou may refuse, and can then still use what needs no account, such as search and comparison.",
      },
      retention: {
        title: "Retention and erasure",
        body: "• Account data: erased from our database as soon as you delete the account\n• A shared position: erased when sharing ends\n• A scan's coordinates: 24 hours\n• Notifications and alarms: 90 days\n• A report on a listing: until it is settled or you delete your account\n• The hash of your email: as long as your review or suspension exists, and about a day for the other posting limits\n• Student records: until the academy deletes them, or 30 days after its account closes. What a family received from a closed account stays until they unlink\n• The payment ledger, with the student's name and birth date: 5 years from the last payment or invoice, under the Academy Act. Until then an open academy cannot delete a student who has paid, so their other records stay too\nA new owner takes over the records, and families are told.",
      },
      afterDeletion: {
        title: "What stays after you delete your account",
        body: "• A child with another guardian, and an academy's student records and ledger stay, unlinked from you.\n• Posts stay without an author, unless you choose to delete them.\n• Reports of posts stay without their sender.\n• Receipts and an academy's record of changes to fees, staff and family links keep the name of who acted, and the time.\n• Our record of a suspension keeps your name or nickname, the reason and the time.\n• The hash of your email stays for up to 1 year, only to enforce a suspension and posting limits, such as one review for each academy. The address itself is not kept.",
      },
      recipients: {
        title: "Who can see it",
        body: "Linked guardians see a child's records and each other's names, and a paired child sees their guardians' names and phone numbers. An academy sees the inquiries and absence reports you send it and, for a child linked to it, their attendance and the child's and guardian's names, never your household spending or your own notes. Its owner and managers see all of its students' records, and the owner can export them to a file. Instructors see only their own classes, without payments or private notes. Families never see an academy's private notes. A kiosk shows the given name of the student whose number is typed. We read reports of posts and listings, and a listing's owner, even one verified later, sees its unsettled reports without their senders. Reviews and Q&A are public, with your name or nickname, and a review shows whether your child is on that academy's roster. We disclose nothing else unless the law requires it.",
      },
      processors: {
        title: "Outside services and transfers abroad",
        body: "Our mail server receives your address and the text of each mail, to deliver codes, consent forms and any alarm that did not reach you by push, and the National Tax Service receives a director's business details for verification. If you turn pushes on, Apple or Google in the United States receives the push token and the text of each push. Notifications also appear in the app without pushes.",
      },
      children: {
        title: "Children under 14",
        body: "A child's phone is paired only after a legal guardian consents, and we ask the child for no email address. We email the consent form to the guardian, who confirms it once for each child with the code in that email. We record who consented, to what, how and when, and any withdrawal. On the child's screen a guardian can view, correct or delete the data, or withdraw consent, at any time.",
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
  guardianConsent: {
    personalData: {
      title: "Personal data",
      body: "Name, attendance and a push token are used for check-in and alerts, seen only by guardians and linked academies. The token is kept until sign-out, and attendance as long as the academy's student record.",
    },
    location: {
      title: "Location",
      body: "A scan's position is erased after 24 hours. Only your child can turn sharing on, with the switch or the alarm. Guardians then see it for 2 hours.",
    },
    withdrawal: {
      title: "Withdraw at any time",
      body: "Unpairing withdraws consent. You can track spending without it.",
    },
    statement:
      "As {{childName}}'s legal guardian, I consent to this use of their data and location",
  },
};
