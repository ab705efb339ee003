import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import type { KioskSession } from "../../identity/sessions/kioskQueries.ts";
import {
  consumeAllowances,
  refundAllowances,
  type Throttle,
} from "../../identity/throttles/service.ts";
import { getAttendanceDate } from "../attendance/attendanceDate.ts";
import { recordCheckIn } from "../attendance/checkInService.ts";
import { getGivenName } from "./getGivenName.ts";
import { findActiveStudent, recordKioskUse } from "./queries.ts";
import type { KioskCheckIn } from "./schemas.ts";

/** The short window keeps one student from blocking the queue at the entrance. */
const WRONG_NUMBER_THROTTLE: Throttle = {
  name: "wrongAttendanceNumber",
  maxUseCount: 5,
  window: { seconds: 30 },
};

/** Call this outside a transaction, so that a wrong number stays counted. */
async function identifyStudent(
  context: Context,
  { kioskId, accountId }: KioskSession,
  attendanceNumber: number,
) {
  const allowances = [{ throttle: WRONG_NUMBER_THROTTLE, subject: kioskId }];
  await consumeAllowances(context, allowances);
  const date = getAttendanceDate(context.clock.now());
  const student = await findActiveStudent(context.db, accountId, attendanceNumber, date);
  if (!student)
    throw new ApiError("unknownAttendanceNumber", "attendanceNumber matches no active student");
  await refundAllowances(context, allowances);
  return student;
}

export async function previewKioskCheckIn(
  context: Context,
  kiosk: KioskSession,
  attendanceNumber: number,
) {
  const { name } = await identifyStudent(context, kiosk, attendanceNumber);
  return { givenName: getGivenName(name) };
}

export async function recordKioskCheckIn(
  context: Context,
  kiosk: KioskSession,
  attendanceNumber: number,
): Promise<KioskCheckIn> {
  const { kioskId, accountId } = kiosk;
  const { rosterEntryId } = await identifyStudent(context, kiosk, attendanceNumber);
  return runWithTransactionContext(context, async (transactionContext) => {
    const { event, isDuplicate } = await recordCheckIn(transactionContext, {
      accountId,
      rosterEntryId,
      source: "kiosk",
    });
    await recordKioskUse(transactionContext.db, kioskId, context.clock.now());
    return { kind: event.kind, at: event.at, isDuplicate };
  });
}
