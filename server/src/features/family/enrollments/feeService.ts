import type { Database } from "../../../db/query.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import {
  deleteFeeChange,
  deleteMonthCosts,
  deleteOneTimeCost,
  insertPaidMonth,
  upsertFeeChange,
  upsertOneTimeCosts,
} from "./feeQueries.ts";
import { findEnrollmentForUpdate, updateEnrollment } from "./queries.ts";
import { calculateMonthlyFee } from "./rules.ts";
import type { EnrollmentKey, EnrollmentMonthKey, FeeChangeBody, OneTimeCost } from "./schemas.ts";
import { assertActiveInMonths, assertStoredFees, lockEnrollment } from "./service.ts";

export async function saveFeeChange(db: Database, key: EnrollmentMonthKey, body: FeeChangeBody) {
  const { items, previousMonth, expectedFeeKRW, oneTimeCosts } = body;
  const enrollment = await lockEnrollment(db, key);
  assertActiveInMonths(enrollment, [key, ...(oneTimeCosts ?? [])]);
  const storedFeeKRW = calculateMonthlyFee(enrollment, previousMonth ?? key.month);
  if (expectedFeeKRW !== undefined && expectedFeeKRW !== storedFeeKRW) {
    throw new ApiError("feeChangedMeanwhile", "expectedFeeKRW differs from the stored monthly fee");
  }

  if (previousMonth) await deleteFeeChange(db, { ...key, month: previousMonth });
  if (key.month === enrollment.startMonth) await updateEnrollment(db, { ...enrollment, items });
  else await upsertFeeChange(db, enrollment.id, { month: key.month, items });
  if (oneTimeCosts) {
    await deleteMonthCosts(db, key);
    await upsertOneTimeCosts(db, enrollment.id, oneTimeCosts);
  }
  await assertStoredFees(db, key);
}

export async function removeFeeChange(
  db: Database,
  key: EnrollmentMonthKey,
  { includesOneTimeCosts }: { includesOneTimeCosts: boolean },
) {
  if (!(await findEnrollmentForUpdate(db, key))) return;
  await deleteFeeChange(db, key);
  if (includesOneTimeCosts) await deleteMonthCosts(db, key);
  await assertStoredFees(db, key);
}

export async function saveOneTimeCost(db: Database, key: EnrollmentKey, cost: OneTimeCost) {
  assertActiveInMonths(await lockEnrollment(db, key), [cost]);
  await upsertOneTimeCosts(db, key.enrollmentId, [cost]);
  await assertStoredFees(db, key);
}

export async function removeOneTimeCost(db: Database, key: EnrollmentKey, costId: string) {
  if (!(await findEnrollmentForUpdate(db, key))) return;
  await deleteOneTimeCost(db, key, costId);
  await assertStoredFees(db, key);
}

export async function markMonthPaid(
  db: Database,
  key: EnrollmentMonthKey,
  mark: { paidOn: string; userId: string },
) {
  assertActiveInMonths(await lockEnrollment(db, key), [key]);
  await insertPaidMonth(db, key, mark);
}
