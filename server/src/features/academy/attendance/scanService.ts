import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import { calculateDistanceM } from "../../../domain/geography.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import type { PairedStudent } from "../../identity/sessions/queries.ts";
import { consumeThrottle, type Throttle } from "../../identity/throttles/service.ts";
import { isSignatureValid } from "../entrance/signature.ts";
import { findLatestEvent, insertCheckIn, type CheckIn } from "./checkInQueries.ts";
import { getNextScanKind, isDuplicateCheckIn } from "./checkInRules.ts";
import { recordCheckIn } from "./checkInService.ts";
import { findScanTargetForUpdate, insertScanPosition } from "./scanQueries.ts";
import { findPositionRefusal, isScanCorrectable } from "./scanRules.ts";
import type { Scan, ScanResult } from "./schemas.ts";

const REFUSED_SCAN_THROTTLE: Throttle = {
  name: "refusedScan",
  maxUseCount: 10,
  window: { hours: 1 },
  errorCode: "tooManyRefusedScans",
};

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
  const { db } = context;
  const now = context.clock.now();
  const studentUserId = student.userId;
  const distanceM = calculateDistanceM(target, scan);
  const checkIn: CheckIn = { accountId, rosterEntryId, source: "scan", studentUserId, distanceM };
  const position = { ...scan, childId, studentUserId, scannedAt: now };

  const refusal = findPositionRefusal(scan, distanceM);
  if (refusal) {
    const latest = await findLatestEvent(db, rosterEntryId, now);
    if (!latest || !isDuplicateCheckIn(latest, now)) {
      await consumeThrottle(context, REFUSED_SCAN_THROTTLE, rosterEntryId);
      const kind = getNextScanKind(latest, now);
      const { id } = await insertCheckIn(db, checkIn, { kind, at: now, accepted: false });
      await insertScanPosition(db, { ...position, eventId: id });
      return refusal;
    }
  }

  const { event, isDuplicate, ...result } = await recordCheckIn(context, checkIn);
  if (!isDuplicate) await insertScanPosition(db, { ...position, eventId: event.id });
  const isCorrectable = result.studentUserId === studentUserId && isScanCorrectable(event, now);
  return { event, academyName, isDuplicate, isCorrectable };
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
