import type { Schemas } from "../api/types";

/** The server decides a member's permissions. This list serves until it has answered. */
export const OWNER_PERMISSIONS: Schemas["AcademyPermission"][] = [
  "editListing",
  "answerPosts",
  "manageMembers",
  "manageKiosks",
  "sendReports",
  "exportRecords",
  "manageAccount",
  "manageInquiries",
  "manageRoster",
  "manageCalendar",
  "manageBilling",
  "readRoster",
  "manageAttendance",
  "manageNotices",
  "manageGrades",
  "draftReports",
];
