import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import { calculateDistanceM } from "../../../domain/geography.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import type { PairedStudent } from "../../identity/sessions/queries.ts";
import { isSignatureValid } from "../entrance/signature.ts";
import { notifyEventRecorded } from "./notifications.ts";
import { findLatestEvent, findScanTargetForUpdate, insertScan } from "./scanQueries.ts";
import {
  findPositionRefusal,
  getNextScanKind,
  isDuplicateScan,
  isScanCorrectable,
} from "./scanRules.ts";
import type { Scan, ScanResult } from "./schemas.ts";

/** Commits a rejected scan before it throws the refusal. */
export async function recordScan(
  context: Context,
  student: PairedStudent,
  scan: Scan,
): Promise<ScanResult> {
  const outcome = await runWithTransactionContext(context, (transactionContext) =>
    saveScan(transactionContext, student, scan),
  );
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

async function saveScan(
  context: Context,
  student: PairedStudent,
  scan: Scan,
): Promise<ScanResult | ApiError> {
  const target = await lockScanTarget(context, student, scan);
  const { accountId, rosterEntryId, childId, academyName } = target;
  const now = context.clock.now();

  const latest = await findLatestEvent(context.db, rosterEntryId, formatSeoulDate(now));
  if (latest && isDuplicateScan(latest.event, now)) {
    const { event, studentUserId } = latest;
    const isCorrectable = studentUserId === student.userId && isScanCorrectable(event, now);
    return { event, academyName, isDuplicate: true, isCorrectable };
  }

  const distanceM = calculateDistanceM(target, scan);
  const refusal = findPositionRefusal(scan, distanceM);
  const kind = getNextScanKind(latest?.event, now);
  const event = await insertScan(context.db, {
    ...scan,
    accountId,
    rosterEntryId,
    childId,
    studentUserId: student.userId,
    kind,
    at: now,
    distanceM,
    accepted: refusal === null,
  });
  if (refusal) return refusal;

  await notifyEventRecorded(context, target, { kind, at: now });
  return { event, academyName, isDuplicate: false, isCorrectable: true };
}

async function lockScanTarget(context: Context, student: PairedStudent, scan: Scan) {
  const { academyId, signature } = scan;
  const target = await findScanTargetForUpdate(
    context.db,
    academyId,
    student.linkedChildId,
    formatSeoulDate(context.clock.now()),
  );
  if (!target || !isSignatureValid(context, target, signature)) {
    throw new ApiError("invalidEntranceCode", `signature is not valid for academyId ${academyId}`);
  }
  const { rosterEntryId } = target;
  if (rosterEntryId === null) {
    throw new ApiError(
      "notOnRoster",
      `student has no active roster entry at academyId ${academyId}`,
    );
  }
  return { ...target, rosterEntryId };
}
