import sql, { type Sql } from "sql-template-tag";
import { queryRow, queryRows, type Database } from "../../../db/query.ts";
import { selectOwnerEmail } from "../../academy/accounts/queries.ts";
import {
  MAX_LISTED_REPORT_COUNT,
  type ListingReport,
  type ListingReportTopic,
  type NewListingReport,
} from "./schemas.ts";

export interface AuthoredReport extends NewListingReport {
  academyId: string;
  reporterId: string;
}

export interface SettledReport extends Omit<AuthoredReport, "details"> {
  academyName: string;
}

export interface UnsettledReport extends ListingReport {
  academyId: string;
  reporterEmail: string | null;
  /** Null for an unverified listing. */
  ownerEmail: string | null;
}

const REPORT_COLUMNS = sql`id, topic, details, created_at AS "createdAt"`;

/** A repeated report replaces the details of the first. xmax is 0 in an inserted row. */
export function upsertListingReport(db: Database, report: AuthoredReport, now: Date) {
  return queryRow<{ isNew: boolean }>(
    db,
    sql`
      INSERT INTO listing_reports (academy_id, reporter_id, topic, details, created_at)
      VALUES (${report.academyId}, ${report.reporterId}, ${report.topic}, ${report.details}, ${now})
      ON CONFLICT (academy_id, reporter_id, topic) DO UPDATE
      SET details = coalesce(nullif(excluded.details, ''), listing_reports.details)
      RETURNING xmax = 0 AS "isNew"`,
  );
}

export function listAcademyReports(db: Database, academyId: string) {
  return queryRows<ListingReport>(
    db,
    sql`
      SELECT ${REPORT_COLUMNS} FROM listing_reports WHERE academy_id = ${academyId}
      ORDER BY created_at, id LIMIT ${MAX_LISTED_REPORT_COUNT}`,
  );
}

export function listUnsettledReports(db: Database) {
  return queryRows<UnsettledReport>(
    db,
    sql`
      SELECT ${REPORT_COLUMNS}, academy_id AS "academyId",
        (SELECT email FROM users WHERE users.id = reporter_id) AS "reporterEmail",
        ${selectOwnerEmail(sql`listing_reports.academy_id`)} AS "ownerEmail"
      FROM listing_reports ORDER BY created_at, id`,
  );
}

function deleteReports(db: Database, condition: Sql) {
  return queryRows<SettledReport>(
    db,
    sql`
      DELETE FROM listing_reports WHERE ${condition}
      RETURNING academy_id AS "academyId", reporter_id AS "reporterId", topic,
        (SELECT name FROM academies WHERE academies.id = academy_id) AS "academyName"`,
  );
}

export function deleteReportById(db: Database, reportId: string) {
  return deleteReports(db, sql`id = ${reportId}`);
}

export function deleteAcademyReport(db: Database, academyId: string, reportId: string) {
  return deleteReports(db, sql`academy_id = ${academyId} AND id = ${reportId}`);
}

export function deleteReportsByTopic(
  db: Database,
  academyId: string,
  topics: ListingReportTopic[],
) {
  return deleteReports(db, sql`academy_id = ${academyId} AND topic = ANY (${topics})`);
}
