import pg from "pg";
import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, type Database } from "../../../db/query.ts";
import { ApiError } from "../../../errors/ApiError.ts";

export async function findUserEmail(db: Database, userId: string): Promise<string | null> {
  const user = await queryOptionalRow<{ email: string | null }>(
    db,
    sql`SELECT email FROM users WHERE id = ${userId}`,
  );
  return user?.email ?? null;
}

/** Throws `emailInUse` when another account has `email`. */
export async function updateUserEmail(db: Database, userId: string, email: string) {
  try {
    await executeStatement(db, sql`UPDATE users SET email = ${email} WHERE id = ${userId}`);
  } catch (error) {
    const isInUse = error instanceof pg.DatabaseError && error.constraint === "users_email_key";
    throw isInUse ? new ApiError("emailInUse", "newEmail belongs to another account") : error;
  }
}
