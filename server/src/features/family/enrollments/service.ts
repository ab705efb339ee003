import type { Database } from "../../../db/query.ts";
import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import { isAcademyPublished } from "../../directory/academies/statusQueries.ts";
import { lockChild } from "../children/service.ts";
import { insertAutomaticPaidMonths, moveEarlierCosts, upsertOneTimeCosts } from "./feeQueries.ts";
import {
  countEnrollments,
  findEnrollmentForUpdate,
  insertEnrollment,
  updateEnrollment,
} from "./queries.ts";
import {
  appendSchedule,
  type EnrollmentPeriod,
  findNegativeMonth,
  isActiveInMonth,
} from "./rules.ts";
import type { EnrollmentChanges, EnrollmentKey, NewEnrollment } from "./schemas.ts";

export const MAX_ENROLLMENT_COUNT = 60;
const MAX_ONE_TIME_COST_COUNT = 300;

export async function addEnrollment(context: Context, childId: string, enrollment: NewEnrollment) {
  const { db, clock } = context;
  const { oneTimeCosts = [] } = enrollment;
  assertMonthOrder(enrollment);
  assertActiveInMonths(enrollment, oneTimeCosts);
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
  await upsertOneTimeCosts(db, enrollment.id, oneTimeCosts);
  await assertStoredFees(db, { childId, enrollmentId: enrollment.id });
  await insertAutomaticPaidMonths(db, formatSeoulDate(clock.now()), enrollment.id);
}

export async function editEnrollment(
  { db, clock }: Context,
  key: EnrollmentKey,
  { schedule, ...changes }: EnrollmentChanges,
) {
  const stored = await lockEnrollment(db, key);
  const edited = { ...stored, ...changes, schedules: appendSchedule(stored.schedules, schedule) };
  assertMonthOrder(edited);
  if (edited.academyId !== stored.academyId) await assertAcademyPublished(db, edited.academyId);

  await updateEnrollment(db, edited);
  await moveEarlierCosts(db, edited.id, edited.startMonth);
  await assertStoredFees(db, key);
  await insertAutomaticPaidMonths(db, formatSeoulDate(clock.now()), edited.id);
}

export async function lockEnrollment(db: Database, key: EnrollmentKey) {
  const enrollment = await findEnrollmentForUpdate(db, key);
  if (enrollment) return enrollment;
  throw new ApiError("notFound", `childId ${key.childId} has no enrollmentId ${key.enrollmentId}`);
}

async function assertAcademyPublished(db: Database, academyId: string | null): Promise<void> {
  if (academyId === null || (await isAcademyPublished(db, academyId))) return;
  throw new ApiError("notFound", `academyId ${academyId} is not in the directory`);
}

function assertMonthOrder({ startMonth, endMonth }: EnrollmentPeriod): void {
  if (endMonth === null || endMonth >= startMonth) return;
  throw new ApiError("endMonthBeforeStart", `endMonth ${endMonth} is before ${startMonth}`);
}

export function assertActiveInMonths(period: EnrollmentPeriod, records: { month: string }[]): void {
  const record = records.find(({ month }) => !isActiveInMonth(period, month));
  if (!record) return;
  throw new ApiError(
    "monthOutsideEnrollment",
    `month ${record.month} is outside ${period.startMonth}..${period.endMonth ?? ""}`,
  );
}

/** Call it after a write, in the same transaction, which a refusal rolls back. */
export async function assertStoredFees(db: Database, key: EnrollmentKey): Promise<void> {
  const enrollment = await lockEnrollment(db, key);
  const [firstChange] = enrollment.feeChanges;
  if (firstChange && enrollment.startMonth >= firstChange.month) {
    throw new ApiError(
      "startMonthAfterFeeChange",
      `startMonth must be before ${firstChange.month}`,
    );
  }
  if (enrollment.oneTimeCosts.length > MAX_ONE_TIME_COST_COUNT) {
    throw new ApiError(
      "tooManyOneTimeCosts",
      `an enrollment can have ${MAX_ONE_TIME_COST_COUNT} one-time costs`,
    );
  }
  const negativeMonth = findNegativeMonth(enrollment);
  if (negativeMonth) {
    throw new ApiError("discountExceedsFees", `the total of month ${negativeMonth} is negative`);
  }
}
