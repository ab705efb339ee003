import sql from "sql-template-tag";
import { executeStatement, queryRow, type Database } from "../../../db/query.ts";
import { selectConsentingGuardianIds } from "../../family/linking/consentQueries.ts";
import type { Profile, ProfileChanges } from "./schemas.ts";

interface StoredProfile extends Omit<Profile, "pendingTermsVersion"> {
  termsVersion: string | null;
  children: (Profile["children"][number] & { schoolYear: number })[];
}

export function getStoredProfile(db: Database, userId: string) {
  return queryRow<StoredProfile>(
    db,
    sql`
      SELECT id, role, display_name AS "displayName", email, phone, language,
        terms_version AS "termsVersion",
        CASE WHEN dong IS NOT NULL
          THEN json_build_object('sido', sido, 'sigungu', sigungu, 'dong', dong)
        END AS neighborhood,
        to_json(ARRAY(
          SELECT json_build_object('id', children.id, 'name', name, 'grade', grade,
            'schoolYear', grade_school_year,
            'needsConsent', linked_student_user_id IS NOT NULL
              AND NOT EXISTS (${selectConsentingGuardianIds(sql`children.id`)}))
          FROM guardians JOIN children ON children.id = guardians.child_id
          WHERE guardians.user_id = users.id
          ORDER BY children.created_at, children.id
        )) AS children,
        to_json(ARRAY(
          SELECT json_build_object(
            'id', guardian.id, 'displayName', guardian.display_name, 'phone', guardian.phone)
          FROM children
          JOIN guardians ON guardians.child_id = children.id
          JOIN users AS guardian ON guardian.id = guardians.user_id
          WHERE children.linked_student_user_id = users.id
          ORDER BY guardians.created_at, guardian.id
        )) AS guardians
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
