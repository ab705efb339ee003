import sql from "sql-template-tag";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { executeStatement, queryRow, type Database } from "../../../db/query.ts";
import { selectConsentingGuardianIds } from "../../family/linking/consentQueries.ts";
import type { Profile, ProfileChanges } from "./schemas.ts";

interface StoredProfile extends Omit<Profile, "pendingTermsVersion"> {
  termsVersion: string | null;
  children: (Profile["children"][number] & { schoolYear: number })[];
}

/** The children of whom the row `users` is a guardian. */
const CHILDREN = sql`
  SELECT children.id, name, grade, grade_school_year AS "schoolYear",
    linked_student_user_id IS NOT NULL
      AND NOT EXISTS (${selectConsentingGuardianIds(sql`children.id`)}) AS "needsConsent"
  FROM guardians JOIN children ON children.id = guardians.child_id
  WHERE guardians.user_id = users.id
  ORDER BY children.created_at, children.id`;

/** The guardians of the row `users`, if it is a paired student. */
const GUARDIANS = sql`
  SELECT guardian.id, guardian.display_name AS "displayName", guardian.phone
  FROM children
  JOIN guardians ON guardians.child_id = children.id
  JOIN users AS guardian ON guardian.id = guardians.user_id
  WHERE children.linked_student_user_id = users.id
  ORDER BY guardians.created_at, guardian.id`;

export function getStoredProfile(db: Database, userId: string) {
  return queryRow<StoredProfile>(
    db,
    sql`
      SELECT id, role, display_name AS "displayName", email, phone, language,
        terms_version AS "termsVersion",
        CASE WHEN dong IS NOT NULL
          THEN json_build_object('sido', sido, 'sigungu', sigungu, 'dong', dong)
        END AS neighborhood,
        ${selectJsonArray(CHILDREN)} AS children,
        ${selectJsonArray(GUARDIANS)} AS guardians
      FROM users WHERE id = ${userId}`,
  );
}

/** Keeps the time of the first acceptance of `version`. */
export async function recordTermsAcceptance(
  db: Database,
  userId: string,
  version: string,
  now: Date,
) {
  await executeStatement(
    db,
    sql`
      UPDATE users SET terms_version = ${version}, terms_accepted_at = ${now}
      WHERE id = ${userId} AND terms_version IS DISTINCT FROM ${version}`,
  );
}

export async function updateUser(db: Database, userId: string, changes: ProfileChanges) {
  const { role, displayName, phone, language, neighborhood } = changes;
  await executeStatement(
    db,
    sql`
      UPDATE users SET
        role = coalesce(${role}, role),
        display_name = coalesce(${displayName}, display_name),
        phone = CASE WHEN ${phone === undefined} THEN phone ELSE ${phone} END,
        language = coalesce(${language}, language),
        sido = coalesce(${neighborhood?.sido}, sido),
        sigungu = coalesce(${neighborhood?.sigungu}, sigungu),
        dong = coalesce(${neighborhood?.dong}, dong)
      WHERE id = ${userId}`,
  );
}
