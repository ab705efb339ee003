import { z } from "zod";
import { academyRoleSchema, type AcademyRole } from "../../../domain/academyRoles.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import type { Member } from "./schemas.ts";

const ROLE_NAMES: Record<AcademyRole, LocalizedText> = {
  owner: { ko: "원장", en: "Director" },
  manager: { ko: "실장", en: "Manager" },
  instructor: { ko: "강사", en: "Instructor" },
};

/** A member's role and classes, as an audit event stores them. */
export const assignmentSchema = z.object({
  role: academyRoleSchema,
  classNames: z.array(z.string()).default([]),
});
type Assignment = z.output<typeof assignmentSchema>;

type RoleAndClasses = Pick<Member, "role" | "classes">;

export function getAssignment({ role, classes }: RoleAndClasses): Assignment {
  return { role, classNames: classes.map(({ name }) => name) };
}

/** Returns "실장" or "강사 (중1 A반, 중2 B반)". */
export function describeAssignment({ role, classNames }: Assignment): LocalizedText {
  const suffix = classNames.length > 0 ? ` (${classNames.join(", ")})` : "";
  return { ko: ROLE_NAMES[role].ko + suffix, en: ROLE_NAMES[role].en + suffix };
}

/** Whether `member` can read fewer students or records than `previous` could. */
export function hasLostAccess(previous: RoleAndClasses, member: RoleAndClasses): boolean {
  if (member.role !== "instructor") return false;
  const classIds = member.classes.map(({ id }) => id);
  return (
    previous.role !== "instructor" || previous.classes.some(({ id }) => !classIds.includes(id))
  );
}

/** Only an instructor has classes. */
export function getAssignedClassIds(role: AcademyRole, classIds: string[]): string[] {
  return role === "instructor" ? classIds : [];
}
