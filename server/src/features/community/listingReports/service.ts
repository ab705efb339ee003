import { differenceInDays } from "date-fns";
import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { authorizeSender } from "../../identity/suspensions/service.ts";
import { consumeThrottle, type Throttle } from "../../identity/throttles/service.ts";
import { findPostedAcademy } from "../posts/queries.ts";
import { notifyOfOutcome, notifyOwnerOfReport } from "./notifications.ts";
import {
  deleteAcademyReport,
  upsertListingReport,
  type AuthoredReport,
  type UnsettledReport,
} from "./queries.ts";
import type { ListingReportOutcome } from "./schemas.ts";

const OWNER_RESPONSE_DAYS = 14;

const LISTING_REPORT_THROTTLE: Throttle = {
  name: "listingReport",
  maxUseCount: 10,
  window: { days: 1 },
  errorCode: "tooManyListingReports",
};

export async function reportListing(context: Context, report: AuthoredReport): Promise<void> {
  const { db, clock } = context;
  const sender = await authorizeSender(context, report.reporterId);
  const academy = await findPostedAcademy(db, report.academyId);
  if (!academy) throw new ApiError("notFound", `academyId ${report.academyId} does not exist`);
  await consumeThrottle(context, LISTING_REPORT_THROTTLE, sender);

  const { isNew } = await upsertListingReport(db, report, clock.now());
  if (isNew && academy.owner)
    await notifyOwnerOfReport(context, academy.owner.accountId, report.topic);
}

export async function settleReport(
  context: Context,
  { academyId, listingReportId }: { academyId: string; listingReportId: string },
  outcome: ListingReportOutcome,
): Promise<void> {
  const reports = await deleteAcademyReport(context.db, academyId, listingReportId);
  if (reports.length === 0) {
    throw new ApiError("notFound", `academyId ${academyId} has no report ${listingReportId}`);
  }
  await notifyOfOutcome(context, reports, outcome);
}

/** The owner of an academy that has closed may never respond. */
export function isWaitingForOperator(
  { ownerEmail, createdAt }: UnsettledReport,
  now: Date,
): boolean {
  return ownerEmail === null || differenceInDays(now, createdAt) >= OWNER_RESPONSE_DAYS;
}
