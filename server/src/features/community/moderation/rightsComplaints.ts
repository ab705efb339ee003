import { addDays } from "date-fns";
import type { Database } from "../../../db/query.ts";
import { listPostsDueBy, type StoredReportReason } from "./reportQueries.ts";

/** 정보통신망법 제44조의2 limits the temporary hiding of a post. */
const MAX_TEMPORARY_HIDING_DAYS = 30;
const DECISION_NOTICE_DAYS = 7;

/** Defamation and invasion of privacy are the complaints that the statute names. */
export function isRightsReason(reason: StoredReportReason): boolean {
  return reason === "falseClaim" || reason === "personalData";
}

export function getDecisionDueTime(hiddenAt: Date): Date {
  return addDays(hiddenAt, MAX_TEMPORARY_HIDING_DAYS);
}

export function listPostsDueSoon(db: Database, now: Date) {
  return listPostsDueBy(db, addDays(now, DECISION_NOTICE_DAYS));
}
