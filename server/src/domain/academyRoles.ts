import { z } from "zod";

export const academyRoleSchema = z
  .enum(["owner", "manager", "instructor"])
  .meta({ id: "AcademyRole" });
export type AcademyRole = z.output<typeof academyRoleSchema>;

export const academyPermissionSchema = z
  .enum([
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
  ])
  .meta({ id: "AcademyPermission" });
export type AcademyPermission = z.output<typeof academyPermissionSchema>;

/** An instructor's permissions cover only the students of their classes: see AccountScope. */
const ROLES_BY_PERMISSION: Record<AcademyPermission, AcademyRole[]> = {
  editListing: ["owner"],
  answerPosts: ["owner"],
  manageMembers: ["owner"],
  manageKiosks: ["owner"],
  sendReports: ["owner"],
  exportRecords: ["owner"],
  manageAccount: ["owner"],
  manageInquiries: ["owner", "manager"],
  manageRoster: ["owner", "manager"],
  manageCalendar: ["owner", "manager"],
  manageBilling: ["owner", "manager"],
  readRoster: ["owner", "manager", "instructor"],
  manageAttendance: ["owner", "manager", "instructor"],
  manageNotices: ["owner", "manager", "instructor"],
  manageGrades: ["owner", "manager", "instructor"],
  draftReports: ["owner", "manager", "instructor"],
};

export function hasPermission(role: AcademyRole, permission: AcademyPermission): boolean {
  return ROLES_BY_PERMISSION[permission].includes(role);
}

export function listPermissions(role: AcademyRole): AcademyPermission[] {
  return academyPermissionSchema.options.filter((permission) => hasPermission(role, permission));
}

/** The students of an academy account that a request may read and write. */
export interface AccountScope {
  accountId: string;
  /** An instructor's classes. Null covers every student. */
  classIds: string[] | null;
  /** The date on which a student must be in one of `classIds`. A session's memberships have it. */
  today?: string;
}

/** A user's role in an open academy account. */
export interface AcademyMember extends AccountScope {
  memberId: string;
  userId: string;
  academyId: string;
  role: AcademyRole;
}

export function isClassInScope({ classIds }: AccountScope, classId: string): boolean {
  return classIds === null || classIds.includes(classId);
}
