import sql from "sql-template-tag";
import { executeStatement, type Database } from "../../../db/query.ts";
import type { MailboxUser } from "../../identity/suspensions/mailbox.ts";

/** Returns false when the mailbox already has a review of the post's academy. */
export async function insertReviewMailbox(db: Database, postId: string, mailboxHash: Buffer) {
  const rowCount = await executeStatement(
    db,
    sql`
      INSERT INTO review_mailboxes (academy_id, mailbox_hash, post_id)
      SELECT academy_id, ${mailboxHash}, id FROM posts WHERE id = ${postId}
      ON CONFLICT DO NOTHING`,
  );
  return rowCount === 1;
}

/** Call it before deleting the user. It also covers reviews that have no row for this mailbox. */
export async function retainReviewMailboxes(db: Database, user: MailboxUser, expiresAt: Date) {
  await executeStatement(
    db,
    sql`
      INSERT INTO review_mailboxes (academy_id, mailbox_hash, post_id)
      SELECT academy_id, ${user.mailboxHash}, id FROM posts
      WHERE author_id = ${user.userId} AND kind = 'review'
      ON CONFLICT DO NOTHING`,
  );
  await executeStatement(
    db,
    sql`
      UPDATE review_mailboxes SET expires_at = ${expiresAt}
      WHERE post_id IN (SELECT id FROM posts WHERE author_id = ${user.userId})`,
  );
}
