import sql from "sql-template-tag";
import { queryRow, type Database } from "../../../db/query.ts";
import { selectAreaAverage } from "../../directory/academies/averageQueries.ts";
import type { Household } from "./schemas.ts";

// A free-text enrollment uses the caller's neighborhood.
const ENROLLMENT_AVERAGE = selectAreaAverage({
  sido: sql`COALESCE(academies.sido, users.sido)`,
  sigungu: sql`COALESCE(academies.sigungu, users.sigungu)`,
  dong: sql`(CASE WHEN academies.id IS NULL THEN users.dong ELSE academies.dong END)`,
  subject: sql`enrollments.subject`,
  gradeBand: sql`rtrim(children.grade, '123456')`,
});

const CHILD_ENROLLMENTS = sql`
  SELECT json_build_object(
    'id', enrollments.id,
    'academyId', enrollments.academy_id,
    'label', enrollments.label,
    'subject', enrollments.subject,
    'startMonth', enrollments.start_month,
    'endMonth', enrollments.end_month,
    'items', enrollments.items,
    'feeChanges', ARRAY(
      SELECT json_build_object('month', fee_changes.month, 'items', fee_changes.items)
      FROM fee_changes WHERE enrollment_id = enrollments.id ORDER BY fee_changes.month),
    'average', (SELECT to_json(average) FROM (${ENROLLMENT_AVERAGE}) AS average))
  FROM enrollments
  LEFT JOIN academies ON academies.id = enrollments.academy_id
  WHERE enrollments.child_id = children.id
  ORDER BY enrollments.created_at, enrollments.id`;

export function getHousehold(db: Database, userId: string) {
  return queryRow<Household>(
    db,
    sql`
      SELECT users.display_name AS "displayName", users.dong IS NOT NULL AS "hasNeighborhood",
        to_json(ARRAY(
          SELECT json_build_object(
            'id', children.id,
            'name', children.name,
            'grade', children.grade,
            'phone', children.phone,
            'isPrimaryGuardian', children.parent_id = users.id,
            'enrollments', ARRAY(${CHILD_ENROLLMENTS}))
          FROM guardians
          JOIN children ON children.id = guardians.child_id
          WHERE guardians.user_id = users.id
          ORDER BY children.created_at, children.id
        )) AS children
      FROM users
      WHERE users.id = ${userId}`,
  );
}
