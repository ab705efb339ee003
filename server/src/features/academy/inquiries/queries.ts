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
  type SentInquiry,
} from "./schemas.ts";

export interface InquiryParties {
  academyId: string;
  fromUserId: string;
}

interface InquiryKey {
  academyId: string;
  inquiryId: string;
}

/** The last sort key of each stage that has another page. */
const stageKeysSchema = z.array(z.tuple([inquiryStageSchema, instantSchema, idSchema])).min(1);

const INQUIRY_COLUMNS = sql`
  id, name, phone, child_grade AS "childGrade", message, stage, note, is_archived AS "isArchived",
  created_at AS "createdAt", updated_at AS "updatedAt"`;

/** Returns the owner of an open academy, and blocks a revocation until the transaction ends. */
export function findRecipient(db: Database, academyId: string) {
  return queryOptionalRow<{ userId: string }>(
    db,
    sql`
      SELECT owner.user_id AS "userId"
      FROM academy_owners AS owner JOIN academies AS academy ON academy.id = owner.academy_id
      WHERE owner.academy_id = ${academyId} AND academy.status = 'open'
      FOR KEY SHARE OF owner`,
  );
}

export function countSentInquiries(db: Database, parties: InquiryParties, since: Date) {
  return queryRow<{ totalCount: number; sameAcademyCount: number }>(
    db,
    sql`
      SELECT count(*) AS "totalCount",
        count(*) FILTER (WHERE academy_id = ${parties.academyId}) AS "sameAcademyCount"
      FROM inquiries WHERE from_user_id = ${parties.fromUserId} AND created_at > ${since}`,
  );
}

export function insertInquiry(db: Database, inquiry: InquiryParties & NewInquiry, now: Date) {
  return queryRow<{ id: string }>(
    db,
    sql`
      INSERT INTO inquiries
        (academy_id, from_user_id, name, phone, child_grade, message, created_at, updated_at)
      VALUES (${inquiry.academyId}, ${inquiry.fromUserId}, ${inquiry.name}, ${inquiry.phone},
        ${inquiry.childGrade}, ${inquiry.message}, ${now}, ${now})
      RETURNING id`,
  );
}

/** Returns false if the academy has no such inquiry. */
export async function updateInquiry(
  db: Database,
  { academyId, inquiryId }: InquiryKey,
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
      WHERE id = ${inquiryId} AND academy_id = ${academyId}`,
  );
  return rowCount > 0;
}

/** A page covers every stage, so that the app can move an inquiry between stages offline. */
export async function getInquiryBoard(
  db: Database,
  academyId: string,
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
        WHERE academy_id = ${academyId} AND NOT is_archived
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
  academyId: string,
  { cursor, limit }: PageQuery,
) {
  const sortKey = decodeCursor(cursor, instantSortKeySchema);
  const rows = await queryRows<Inquiry>(
    db,
    sql`
      SELECT ${INQUIRY_COLUMNS} FROM inquiries
      WHERE academy_id = ${academyId} AND is_archived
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
      SELECT id, academy_id AS "academyId",
        (SELECT name FROM academies WHERE id = inquiry.academy_id) AS "academyName",
        phone, child_grade AS "childGrade", message, stage, created_at AS "createdAt"
      FROM inquiries AS inquiry
      WHERE from_user_id = ${userId}
        AND ${matchKeysBefore(sql`created_at, id`, sortKey)}
      ORDER BY created_at DESC, id DESC
      LIMIT ${limit + 1}`,
  );
  return createPage(rows, limit, getCreationSortKey);
}
