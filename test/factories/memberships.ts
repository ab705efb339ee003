import { OWNED_ACADEMY } from "../../dev/fakeApi/routes/director";
import type { Schemas } from "../../src/api/types";

export const INSTRUCTOR_MEMBERSHIP: Schemas["Membership"] = {
  academy: OWNED_ACADEMY,
  role: "instructor",
  permissions: ["readRoster", "manageAttendance", "manageNotices", "manageGrades", "draftReports"],
  classes: [{ id: "classA", name: "중1 A반" }],
};

export const MANAGER_MEMBERSHIP: Schemas["Membership"] = {
  academy: OWNED_ACADEMY,
  role: "manager",
  permissions: [
    ...INSTRUCTOR_MEMBERSHIP.permissions,
    "manageInquiries",
    "manageRoster",
    "manageCalendar",
    "manageBilling",
  ],
  classes: [],
};
