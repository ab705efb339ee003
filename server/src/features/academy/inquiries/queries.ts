import sql, { empty, join } from "sql-template-tag";
import { z } from "zod";
import { matchKeysBefore } from "../../../db/keyset.ts";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from "../../../db/query.ts";
import { idSchema, instantSchema } from "../../../domain/fields.ts";
import {
  createPage,
  decodeCursor,
  encodeCursor,
  getCreationSortKey,
  instantSortKeySchema,
  type PageQuery,
} from "../../../http/pagination.ts";
import {
  inquiryStageSchema,
  type Inquiry,
  type InquiryBoardPage,
  type InquiryChanges,
  type NewInquiry,
  type PhoneInquiry,
  type SentInquiry,
} from "./schemas.ts";

export interface InquiryParties {
  accountId: string;
  fromUserId: string;
}

interface InquiryKey {
  accountId: string;
  inquiryId: string;
}

/** The last sort key of each stage that has another page. */
const stageKeysSchema = z.array(z.tuple([inquiryStageSchema, instantSchema, idSchema])).min(1);

const INQUIRY_COLUMNS = sql`
  source, reserved_entry_id AS "reservedEntryId",
  id, name, phone, child_grade AS "childGrade", message, stage, note, is_archived AS "isArchived",
  created_at AS "createdAt", updated_at AS "updatedAt"`;

/** Returns the account of an open academy, and blocks its closing until the transaction ends. */
export function findRecipientAccount(db: Database, academyId: string) {
  return queryOptionalRow<{ accountId: string }>(
    db,
    sql`
      SELECT account.id AS "accountId"
      FROM academy_accounts AS account JOIN academies AS academy ON academy.id = account.academy_id
      WHERE academy.id = ${academyId} AND academy.status = 'open' AND account.closed_at IS NULL
      FOR SHARE OF account`,
  );
}

export function insertInquiry(db: Database, inquiry: InquiryParties & NewInquiry, now: Date) {
  return queryRow<{ id: string }>(
    db,
    sql`
      INSERT INTO inquiries
        (account_id, from_user_id, name, phone, child_grade, message, created_at, updated_at)
      VALUES (${inquiry.accountId}, ${inquiry.fromUserId}, ${inquiry.name}, ${inquiry.phone},
        ${inquiry.childGrade}, ${inquiry.message}, ${now}, ${now})
      RETURNING id`,
  );
}

export function insertPhoneInquiry(
  db: Database,
  accountId: string,
  inquiry: PhoneInquiry,
  now: Date,
) {
  return queryRow<{ id: string }>(
    db,
    sql`
      INSERT INTO inquiries (account_id, source, name, phone, child_grade, message, created_at, updated_at)
      VALUES (${accountId}, 'phone', ${inquiry.name}, ${inquiry.phone},
        ${inquiry.childGrade}, ${inquiry.message}, ${now}, ${now})
      RETURNING id`,
  );
}

/** An inquiry from the app stays, because its sender also reads it. */
export async function deletePhoneInquiry(db: Database, { accountId, inquiryId }: InquiryKey) {
  await executeStatement(
    db,
    sql`DELETE FROM inquiries WHERE id = ${inquiryId} AND account_id = ${accountId} AND source = 'phone'`,
  );
}

/** Returns false if the academy has no such inquiry. */
export async function updateInquiry(
  db: Database,
  { accountId, inquiryId }: InquiryKey,
  changes: InquiryChanges,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`
      UPDATE inquiries SET
        stage = COALESCE(${changes.stage ?? null}, stage),
        note = COALESCE(${changes.note ?? null}, note),
        is_archived = COALESCE(${changes.isArchived ?? null}, is_archived),
        updated_at = ${now}
      WHERE id = ${inquiryId} AND account_id = ${accountId}`,
  );
  return rowCount > 0;
}

/** A page covers every stage, so that the app can move an inquiry between stages offline. */
export async function getInquiryBoard(
  db: Database,
  accountId: string,
  { cursor, limit }: PageQuery,
): Promise<InquiryBoardPage> {
  const stageConditions = decodeCursor(cursor, stageKeysSchema)?.map(
    ([stage, createdAt, id]) =>
      sql`(stage = ${stage} AND ${matchKeysBefore(sql`created_at, id`, [createdAt, id])})`,
  );
  const rows = await queryRows<Inquiry & { stageCount: number }>(
    db,
    sql`
      SELECT ${INQUIRY_COLUMNS}, stage_count AS "stageCount"
      FROM (
        SELECT *, count(*) OVER (PARTITION BY stage) AS stage_count,
          row_number() OVER (PARTITION BY stage ORDER BY created_at DESC, id DESC) AS stage_rank
        FROM inquiries
        WHERE account_id = ${accountId} AND NOT is_archived
          ${stageConditions ? sql`AND (${join(stageConditions, " OR ")})` : empty}
      ) AS inquiry
      WHERE stage_rank <= ${limit}
      ORDER BY created_at DESC, id DESC`,
  );

  const items: Inquiry[] = [];
  const remainingCounts = { new: 0, contacted: 0, enrolled: 0 };
  const lastKeysByStage = new Map<Inquiry["stage"], string[]>();
  for (const { stageCount, ...inquiry } of rows) {
    items.push(inquiry);
    if (stageCount <= limit) continue;
    const { stage, createdAt, id } = inquiry;
    remainingCounts[stage] = stageCount - limit;
    lastKeysByStage.set(stage, [stage, createdAt, id]);
  }
  const nextCursor = lastKeysByStage.size > 0 ? encodeCursor([...lastKeysByStage.values()]) : null;
  return { items, remainingCounts, nextCursor };
}

export async function listArchivedInquiries(
  db: Database,
  accountId: string,
  { cursor, limit }: PageQuery,
) {
  const sortKey = decodeCursor(cursor, instantSortKeySchema);
  const rows = await queryRows<Inquiry>(
    db,
    sql`
      SELECT ${INQUIRY_COLUMNS} FROM inquiries
      WHERE account_id = ${accountId} AND is_archived
        AND ${matchKeysBefore(sql`updated_at, id`, sortKey)}
      ORDER BY updated_at DESC, id DESC
      LIMIT ${limit + 1}`,
  );
  return createPage(rows, limit, (row) => [row.updatedAt, row.id]);
}

export async function listSentInquiries(
  db: Database,
  userId: string,
  { cursor, limit }: PageQuery,
) {
  const sortKey = decodeCursor(cursor, instantSortKeySchema);
  const rows = await queryRows<SentInquiry>(
    db,
    sql`
      SELECT inquiry.id, academy.id AS "academyId", academy.name AS "academyName", inquiry.phone,
        child_grade AS "childGrade", message, stage, inquiry.created_at AS "createdAt",
        account.closed_at IS NOT NULL AS "isAccountClosed"
      FROM inquiries AS inquiry
      JOIN academy_accounts AS account ON account.id = inquiry.account_id
      JOIN academies AS academy ON academy.id = account.academy_id
      WHERE from_user_id = ${userId}
        AND ${matchKeysBefore(sql`inquiry.created_at, inquiry.id`, sortKey)}
      ORDER BY inquiry.created_at DESC, inquiry.id DESC
      LIMIT ${limit + 1}`,
  );
  return createPage(rows, limit, getCreationSortKey);
}
