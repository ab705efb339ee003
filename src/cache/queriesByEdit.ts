import type { QueuedOperationId } from "../state/queuedEdits";
import {
  FAMILY_QUERIES,
  GRADE_QUERIES,
  PUBLIC_LISTING_QUERIES,
  STUDENT_QUERIES,
  type QueryName,
} from "./queryNames";

/** The queries whose data each queued edit changes. */
export const QUERIES_BY_EDIT: Record<QueuedOperationId, QueryName[]> = {
  addFavorite: ["favorites"],
  removeFavorite: ["favorites"],
  saveAcademyNote: ["academyNotes"],
  saveComparison: [],
  createChild: ["profile", "household", "childSafetyStatuses"],
  updateChild: FAMILY_QUERIES,
  deleteChild: FAMILY_QUERIES,
  createEnrollment: ["household"],
  updateEnrollment: ["household"],
  deleteEnrollment: ["household"],
  saveFeeChange: ["household"],
  deleteFeeChange: ["household"],
  updateAcademy: [
    "listingChangeRequests",
    "listing",
    "memberships",
    "pricePosition",
    ...PUBLIC_LISTING_QUERIES,
  ],
  updateInquiry: ["inquiryBoard", "archivedInquiries"],
  addRosterEntries: STUDENT_QUERIES,
  updateRosterEntry: STUDENT_QUERIES,
  changeRosterStatus: STUDENT_QUERIES,
  changeRosterClasses: STUDENT_QUERIES,
  deleteRosterEntry: STUDENT_QUERIES,
  saveAssessment: GRADE_QUERIES,
  updateAssessment: GRADE_QUERIES,
  deleteAssessment: GRADE_QUERIES,
  signOut: [],
};
