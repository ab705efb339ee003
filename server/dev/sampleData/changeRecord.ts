import { randomUUID } from "node:crypto";
import { addDays, subHours, subMonths } from "date-fns";
import sql from "sql-template-tag";
import { executeStatement } from "../../src/db/query.ts";
import type { Context } from "../../src/dependencies.ts";
import type { AuditEvent } from "../../src/features/identity/audit/events.ts";
import { recordAuditEvent } from "../../src/features/identity/audit/queries.ts";
import { hashCode } from "../../src/features/identity/codes/singleUseCodes.ts";
import { getAcademyOwner } from "../factories/academyOwners.ts";
import { insertRow } from "../factories/insertRow.ts";
import { SAMPLE_USERS } from "./accounts.ts";
import { SAMPLE_ACADEMY_ID } from "./directory.ts";
import { SAMPLE_CLASSES } from "./directoryFeatured.ts";
import { SAMPLE_STAFF } from "./members.ts";

const INVITE_CODE = "STAFF-2027A";
const INVITE = { name: "박 선생님", role: "instructor" };
const INVITE_CLASSES = SAMPLE_CLASSES.slice(2, 3);

/** Oldest first. */
const EVENTS: (AuditEvent & { userId: string; ageHours: number })[] = [
  {
    ageHours: 50,
    userId: SAMPLE_STAFF.manager.id,
    action: "familyUnlinked",
    subjectName: "문하준",
  },
  {
    ageHours: 24,
    userId: SAMPLE_USERS.director.id,
    action: "memberInvited",
    subjectName: INVITE.name,
    details: { role: INVITE.role, classNames: INVITE_CLASSES.map(({ name }) => name) },
  },
  {
    ageHours: 3,
    userId: SAMPLE_USERS.director.id,
    action: "tuitionChanged",
    details: { amountChanges: [{ label: "중등 수학 교재비", oldKRW: 30_000, newKRW: 32_000 }] },
  },
  {
    ageHours: 1,
    userId: SAMPLE_STAFF.manager.id,
    action: "feeChanged",
    subjectName: "박도윤",
    details: { paymentDay: 1, amountKRW: 320_000, previous: { paymentDay: 1, amountKRW: 300_000 } },
  },
];

/** Dates the setup before the first invoice, and a fee or an item on the first of its month. */
async function backdateEvents({ db, clock }: Context, accountId: string): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE audit_events
      SET created_at = least(created_at, coalesce(
        (details ->> 'month' || '-01T10:00+09')::timestamptz, ${subMonths(clock.now(), 7)}))
      WHERE account_id = ${accountId} AND action NOT IN ('paymentRecorded', 'refundRecorded')`,
  );
}

/** The change record is ordered by id, so the events are inserted again in order of time. */
async function sortEvents({ db }: Context, accountId: string): Promise<void> {
  const columns = sql`account_id, action, actor_kind, actor_user_id, actor_name, subject_id,
    subject_name, details, created_at`;
  await executeStatement(
    db,
    sql`
      WITH events AS (DELETE FROM audit_events WHERE account_id = ${accountId} RETURNING *)
      INSERT INTO audit_events (${columns}) SELECT ${columns} FROM events ORDER BY created_at, id`,
  );
}

/** Loads the sample academy's unused member invite and its latest changes. */
export async function loadSampleChangeRecord(context: Context): Promise<void> {
  const { db, clock } = context;
  const { accountId, memberId } = await getAcademyOwner(context, SAMPLE_ACADEMY_ID);
  await insertRow(db, "member_invites", {
    ...INVITE,
    id: randomUUID(),
    accountId,
    issuerMemberId: memberId,
    classIds: INVITE_CLASSES.map(({ id }) => id),
    codeHash: hashCode(context, INVITE_CODE),
    expiresAt: addDays(clock.now(), 6),
  });
  await backdateEvents(context, accountId);
  for (const { userId, ageHours, ...event } of EVENTS) {
    const pastClock = { now: () => subHours(clock.now(), ageHours) };
    await recordAuditEvent({ db, clock: pastClock }, { userId }, { ...event, accountId });
  }
  await sortEvents(context, accountId);
}
