import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const verification: Translation<typeof ko.verification> = {
  businessNo: "Business number",
  representativeName: "Representative",
  openingDate: "Opening date",
  submittedAt: "Submitted",
  details: "Your request",
  retry: "Edit and resubmit",
  withdraw: "Withdraw request",
  withdrawTitle: "Withdraw your request?",
  withdrawMessage:
    "The business details you entered will be deleted. You can apply again at any time.",
  withdrawConfirm: "Withdraw",
  intro: {
    title: "Verify your academy",
    message: "All you need is your business registration certificate.",
    start: "Start verification",
    benefits: "Once you're verified",
    listing: {
      title: "A badge and your own listing",
      caption: "Edit your introduction, tuition and timetable",
    },
    inquiries: {
      title: "Inquiries from parents",
      caption: "Follow each one through to enrollment",
    },
    students: {
      title: "Attendance and payments",
      caption: "Tell parents about arrivals and due dates",
    },
  },
  status: {
    pending: "In review",
    verified: "Verified",
    rejected: "Not verified",
  },
  steps: {
    submitted: "Submitted",
    registryCheck: "Tax check",
    listingCheck: "Approval",
  },
  stepState: {
    done: "done",
    current: "in progress",
    upcoming: "not started",
  },
  reason: {
    registryCheck: {
      title: "Waiting for the tax service",
      message:
        "We can't reach the National Tax Service right now. We'll keep trying and notify you of the result.",
    },
    operatorReview: {
      title: "Our team is reviewing your request",
      message:
        "Your business details are valid. We'll confirm that the business runs this academy, then notify you.",
    },
    closed: {
      title: "This business has closed",
      message:
        "The tax service lists this number as closed. Apply again with your current business number.",
    },
    suspended: {
      title: "This business is suspended",
      message:
        "The tax service lists this number as suspended. Apply again after you report reopening.",
    },
    unregistered: {
      title: "This number isn't registered",
      message:
        "The tax service has no record of this number. A new business takes 1 to 2 days to appear.",
    },
    mismatch: {
      title: "The details don't match",
      message:
        "The representative or opening date differs from the tax record. Enter them exactly as on your certificate.",
    },
    declined: {
      title: "Your request wasn't approved",
      message: "Our team gave this reason.",
    },
    revoked: {
      title: "Your verification was revoked",
      message:
        "The academy account is closed for this reason. If that's a mistake, tell our team within 30 days.",
    },
  },
  form: {
    title: "Verification",
    academySection: "Which academy do you run?",
    listed: "Listed",
    unlisted: "Not listed",
    academy: "Academy",
    academyPlaceholder: "Find by name",
    addUnlisted: "Not listed? Add it",
    alreadyOwned: "Another account has verified this academy.",
    alreadyOwnedCaption: "If you apply, our team will check who runs it.",
    businessSection: "Business registration",
    businessNoError: {
      length: "Enter exactly 10 digits.",
      checksum: "That isn't a valid business number. Check the digits.",
    },
    openingDatePlaceholder: "YYYYMMDD",
    openingDateHint: "Shown as 개업 연월일 on your certificate.",
    invalidDate: "Enter a real date, year first, such as 20190304 or 2019.3.4.",
    futureDate: "The opening date can't be in the future.",
    privacyNote:
      "We use these details only to verify you with the National Tax Service. Parents never see them.",
    offline: "You can submit once you're back online.",
    throttled: "You've reached the request limit. Try again in 24 hours.",
    submit: "Submit",
  },
  newListing: {
    type: "Type",
    note: "Public data lacks study rooms and new academies. Yours appears in search once our team approves it.",
    name: "Listing name",
    neighborhood: "Neighborhood",
    roadAddress: "Road and building number",
    roadAddressPlaceholder: "e.g. 삼성로 212",
    roadAddressHint: "A study room's unit number is never stored or shown.",
    registrationNumber: "Education office number",
    registrationNumberHint: "From your registration certificate. It's shown on your listing.",
  },
};
