import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";
import type { MemberKey } from "../members/queries.ts";
import type { OwnershipOffer, Successor, TransferCandidate } from "./schemas.ts";

export function listCandidates(db: Database, accountId: string) {
  return queryRows<TransferCandidate>(
    db,
    sql`
      SELECT member.id AS "memberId", coalesce(member.name, display_name) AS "displayName", member.role,
        joined_at AS "joinedAt"
      FROM academy_members AS member JOIN users ON users.id = member.user_id
      WHERE account_id = ${accountId} AND member.role <> 'owner'
      ORDER BY member.role = 'manager' DESC, joined_at, member.id`,
  );
}

const FROM_TRANSFERS = sql`
  FROM ownership_transfers AS transfer
  JOIN academy_accounts AS account ON account.id = transfer.account_id
  JOIN academy_members AS member ON member.id = transfer.member_id
  JOIN users AS successor ON successor.id = member.user_id`;

export function findSuccessor(db: Database, accountId: string) {
  return queryOptionalRow<Successor>(
    db,
    sql`
      SELECT coalesce(member.name, successor.display_name) AS "displayName", transfer.created_at AS "namedAt",
        EXISTS (
          SELECT FROM verifications
          WHERE user_id = successor.id AND academy_id = account.academy_id AND status = 'pending'
        ) AS "isVerificationPending"
      ${FROM_TRANSFERS} WHERE account.id = ${accountId}`,
  );
}

export function findSuccessorMember(db: Database, accountId: string) {
  return queryOptionalRow<{ memberId: string; userId: string; displayName: string }>(
    db,
    sql`
      SELECT member.id AS "memberId", successor.id AS "userId",
        coalesce(member.name, successor.display_name) AS "displayName"
      ${FROM_TRANSFERS} WHERE account.id = ${accountId}`,
  );
}

export function listOwnershipOffers(db: Database, userId: string) {
  return queryRows<OwnershipOffer>(
    db,
    sql`
      SELECT json_build_object('id', academy.id, 'name', academy.name) AS academy,
        (SELECT display_name FROM users WHERE id = owner.user_id) AS "ownerName"
      ${FROM_TRANSFERS}
      JOIN academies AS academy ON academy.id = account.academy_id
      JOIN academy_members AS owner ON owner.account_id = account.id AND owner.role = 'owner'
      WHERE successor.id = ${userId} ORDER BY transfer.created_at`,
  );
}

/** Inserts nothing unless `memberId` is a member of the account other than its owner. */
export async function insertTransfer(db: Database, { accountId, memberId }: MemberKey, now: Date) {
  await executeStatement(
    db,
    sql`
      INSERT INTO ownership_transfers (account_id, member_id, created_at)
      SELECT account_id, id, ${now} FROM academy_members
      WHERE account_id = ${accountId} AND id = ${memberId} AND role <> 'owner' FOR KEY SHARE`,
  );
}

export async function deleteTransfer(db: Database, accountId: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM ownership_transfers WHERE account_id = ${accountId}`);
}

export async function deleteUserVerification(db: Database, academyId: string, userId: string) {
  await executeStatement(
    db,
    sql`DELETE FROM verifications WHERE academy_id = ${academyId} AND user_id = ${userId}`,
  );
}

/** Clears the staff name, which often names the former role. Returns false for a non-member. */
export async function promoteToOwner(db: Database, accountId: string, userId: string) {
  const isUser = sql`account_id = ${accountId} AND user_id = ${userId}`;
  await executeStatement(
    db,
    sql`DELETE FROM academy_member_classes USING academy_members WHERE id = member_id AND ${isUser}`,
  );
  const statement = sql`UPDATE academy_members SET role = 'owner', name = NULL WHERE ${isUser}`;
  return (await executeStatement(db, statement)) === 1;
}
