import type { Database } from "../../../db/query.ts";
import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { isAcademyPublished } from "../../directory/academies/statusQueries.ts";
import { lockChild } from "../children/service.ts";
import {
  countEnrollments,
  findEnrollmentForUpdate,
  insertEnrollment,
  updateEnrollment,
  updateInitialItems,
  upsertFeeChange,
} from "./queries.ts";
import type {
  EnrollmentChanges,
  EnrollmentDetails,
  EnrollmentKey,
  FeeChange,
  FeeItem,
  NewEnrollment,
} from "./schemas.ts";

export const MAX_ENROLLMENT_COUNT = 60;

export async function addEnrollment(context: Context, childId: string, enrollment: NewEnrollment) {
  const { db, clock } = context;
  assertMonthOrder(enrollment);
  assertFeesCoverDiscounts(enrollment.items);
  await assertAcademyPublished(db, enrollment.academyId);

  await lockChild(context, childId);
  if ((await countEnrollments(db, childId)) >= MAX_ENROLLMENT_COUNT) {
    throw new ApiError(
      "tooManyEnrollments",
      `a child can have ${MAX_ENROLLMENT_COUNT} enrollments`,
    );
  }
  const isInserted = await insertEnrollment(db, childId, enrollment, clock.now());
  if (!isInserted) {
    throw new ApiError("familyRecordExists", `enrollment id ${enrollment.id} is taken`);
  }
}

export async function editEnrollment(db: Database, key: EnrollmentKey, changes: EnrollmentChanges) {
  const { firstChangeMonth, ...storedDetails } = await lockEnrollment(db, key);
  const details = { ...storedDetails, ...changes };
  assertMonthOrder(details);
  if (firstChangeMonth !== null && details.startMonth >= firstChangeMonth) {
    throw new ApiError("startMonthAfterFeeChange", `startMonth must be before ${firstChangeMonth}`);
  }
  if (details.academyId !== storedDetails.academyId) {
    await assertAcademyPublished(db, details.academyId);
  }
  await updateEnrollment(db, key, details);
}

export async function saveFeeChange(db: Database, key: EnrollmentKey, change: FeeChange) {
  assertFeesCoverDiscounts(change.items);
  const { startMonth, endMonth } = await lockEnrollment(db, key);
  if (change.month < startMonth || (endMonth !== null && change.month > endMonth)) {
    throw new ApiError(
      "monthOutsideEnrollment",
      `month ${change.month} is outside ${startMonth}..${endMonth ?? ""}`,
    );
  }
  if (change.month === startMonth) await updateInitialItems(db, key, change.items);
  else await upsertFeeChange(db, key.enrollmentId, change);
}

async function lockEnrollment(db: Database, key: EnrollmentKey) {
  const enrollment = await findEnrollmentForUpdate(db, key);
  if (enrollment) return enrollment;
  throw new ApiError("notFound", `childId ${key.childId} has no enrollmentId ${key.enrollmentId}`);
}

async function assertAcademyPublished(db: Database, academyId: string | null): Promise<void> {
  if (academyId === null || (await isAcademyPublished(db, academyId))) return;
  throw new ApiError("notFound", `academyId ${academyId} is not in the directory`);
}

function assertMonthOrder({ startMonth, endMonth }: EnrollmentDetails): void {
  if (endMonth === null || endMonth >= startMonth) return;
  throw new ApiError("endMonthBeforeStart", `endMonth ${endMonth} is before ${startMonth}`);
}

/** Checks the first month, which has every item, and later months, which have the monthly ones. */
function assertFeesCoverDiscounts(items: FeeItem[]): void {
  const monthlyItems = items.filter((item) => item.recurrence === "monthly");
  const lowestTotalKRW = Math.min(sumFeeItems(items), sumFeeItems(monthlyItems));
  if (lowestTotalKRW >= 0) return;
  throw new ApiError("discountExceedsFees", `items total ${lowestTotalKRW} in a month`);
}

function sumFeeItems(items: FeeItem[]): number {
  return items.reduce((total, item) => total + (item.isDiscount ? -1 : 1) * item.amountKRW, 0);
}
