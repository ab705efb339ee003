import sql from "sql-template-tag";
import { executeStatement, type Database } from "../../../db/query.ts";

export async function isDatabaseReachable(db: Database): Promise<boolean> {
  try {
    await executeStatement(db, sql`SELECT 1`);
    return true;
  } catch {
    return false;
  }
}
