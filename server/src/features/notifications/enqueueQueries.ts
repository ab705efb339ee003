import sql from "sql-template-tag";
import { executeStatement, type Database } from "../../db/query.ts";
import type { LocalizedText } from "../../domain/enums.ts";
import type { Job } from "../../jobs/defineJob.ts";
import type { NotificationKind } from "./kinds.ts";

const NOTIFICATIONS_PER_JOB = 20;

/** User ids, or the users of `childId`: its guardians, its paired student, or both ("family"). */
type Recipients =
  | { recipients: string[]; childId?: string }
  | { recipients: "guardians" | "student" | "family"; childId: string };

export type NotificationContent = Recipients & {
  title: LocalizedText;
  body: LocalizedText;
  academyId?: string;
  /** The record that a tap opens, such as a notice or an inquiry. */
  recordId?: string;
  /** A user whom the text names or quotes. The notification is deleted with that account. */
  sourceUserId?: string;
};

interface NewNotifications {
  kind: NotificationKind;
  contents: NotificationContent[];
  job: Job;
  createdAt: Date;
}

/** An excerpt can end in half a surrogate pair, which jsonb refuses. */
function serializeContents(contents: NotificationContent[]): string {
  const rows = contents.map(({ recipients, ...content }) => ({
    ...content,
    userIds: Array.isArray(recipients) ? recipients : [],
    includesGuardians: recipients === "guardians" || recipients === "family",
    includesStudent: recipients === "student" || recipients === "family",
  }));
  return JSON.stringify(rows, (_key, value: unknown) =>
    typeof value === "string" ? value.toWellFormed() : value,
  );
}

/**
 * FOR KEY SHARE skips a recipient that a concurrent transaction deletes, which would otherwise
 * violate a foreign key. Jobs after the first have a lower priority, so that a fan-out does not
 * delay a later notification to a few users.
 */
export async function insertNotificationsWithJobs(
  db: Database,
  { kind, contents, job, createdAt }: NewNotifications,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH inserted AS (
        INSERT INTO notifications (user_id, kind, title, body, child_id, academy_id, record_id,
          source_user_id, created_at, guardian_user_id, owned_academy_id)
        SELECT recipient.id, ${kind}, content.title ->> recipient.language,
          content.body ->> recipient.language, content."childId", content."academyId",
          content."recordId", content."sourceUserId", ${createdAt},
          (SELECT user_id FROM guardians
            WHERE child_id = content."childId" AND user_id = recipient.id),
          (SELECT academy_id FROM academy_owners
            WHERE academy_id = content."academyId" AND user_id = recipient.id)
        FROM jsonb_to_recordset(${serializeContents(contents)}) AS content (
          title jsonb, body jsonb, "childId" uuid, "academyId" uuid, "recordId" uuid,
          "sourceUserId" uuid, "userIds" uuid[], "includesGuardians" boolean,
          "includesStudent" boolean)
        CROSS JOIN LATERAL (
          SELECT id, language FROM users
          WHERE id = ANY (
            content."userIds"
            || ARRAY(SELECT user_id FROM guardians
              WHERE content."includesGuardians" AND child_id = content."childId" FOR KEY SHARE)
            || ARRAY(SELECT linked_student_user_id FROM children
              WHERE content."includesStudent" AND children.id = content."childId"))
          FOR KEY SHARE
        ) AS recipient
        RETURNING id
      ), batched AS (
        SELECT id, (row_number() OVER () - 1) / ${NOTIFICATIONS_PER_JOB} AS batch_index FROM inserted
      )
      SELECT (graphile_worker.add_job(${job.name}, json_build_object('notificationIds', json_agg(id::text)),
        priority := least(batch_index, 1)::integer, max_attempts := ${job.maxAttempts})).id
      FROM batched
      GROUP BY batch_index`,
  );
}
