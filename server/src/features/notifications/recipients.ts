import {
  hasPermission,
  type AcademyMember,
  type AcademyPermission,
} from "../../domain/academyRoles.ts";

/** User ids, or the users of `childId`: its guardians, its paired student, or both ("family"). */
type UserRecipients =
  | { recipients: string[]; childId?: string }
  | { recipients: "guardians" | "student" | "family"; childId: string };

/** The members of an academy account who can act on the notification. */
interface MemberRecipients {
  recipients: "members";
  accountId: string;
  permission: AcademyPermission;
  /** An instructor must teach one of these classes. Null includes every instructor. */
  classIds?: string[] | null;
  childId?: undefined;
}

export type Recipients = UserRecipients | MemberRecipients;

export interface MemberUser extends Pick<
  AcademyMember,
  "memberId" | "accountId" | "academyId" | "userId" | "role"
> {
  taughtClassIds: string[];
}

export interface FamilyUser {
  childId: string;
  userId: string;
  isGuardian: boolean;
}

/** `family` holds the users of the notification's child. Each id is returned once. */
export function listRecipientIds({ recipients }: UserRecipients, family: FamilyUser[]): string[] {
  if (Array.isArray(recipients)) return [...new Set(recipients)];

  const usersByRecipients = {
    family,
    guardians: family.filter((user) => user.isGuardian),
    student: family.filter((user) => !user.isGuardian),
  };
  return usersByRecipients[recipients].map((user) => user.userId);
}

export function isMemberRecipient(
  member: MemberUser,
  { accountId, permission, classIds = [] }: MemberRecipients,
): boolean {
  if (member.accountId !== accountId || !hasPermission(member.role, permission)) return false;
  if (member.role !== "instructor" || classIds === null) return true;
  return member.taughtClassIds.some((id) => classIds.includes(id));
}
