/** User ids, or the users of `childId`: its guardians, its paired student, or both ("family"). */
export type Recipients =
  | { recipients: string[]; childId?: string }
  | { recipients: "guardians" | "student" | "family"; childId: string };

export interface FamilyUser {
  childId: string;
  userId: string;
  isGuardian: boolean;
}

/** `family` holds the users of the notification's child. Each id is returned once. */
export function listRecipientIds({ recipients }: Recipients, family: FamilyUser[]): string[] {
  if (Array.isArray(recipients)) return [...new Set(recipients)];

  const usersByRecipients = {
    family,
    guardians: family.filter((user) => user.isGuardian),
    student: family.filter((user) => !user.isGuardian),
  };
  return usersByRecipients[recipients].map((user) => user.userId);
}
