import { randomUUID } from "node:crypto";
import {
  upsertFeeChange,
  upsertOneTimeCosts,
} from "../../src/features/family/enrollments/feeQueries.ts";
import { insertEnrollment } from "../../src/features/family/enrollments/queries.ts";
import type {
  EnrollmentSchedule,
  FeeChange,
  FeeItem,
  NewEnrollment,
  OneTimeCost,
} from "../../src/features/family/enrollments/schemas.ts";
import type { FactoryContext } from "./insertRow.ts";

export function buildFeeItem(amountKRW: number, overrides: Partial<FeeItem> = {}): FeeItem {
  return { label: "수강료", amountKRW, isDiscount: false, ...overrides };
}

export function buildOneTimeCost(
  month: string,
  amountKRW: number,
  overrides: Partial<OneTimeCost> = {},
): OneTimeCost {
  return { id: randomUUID(), month, label: "교재비", amountKRW, isDiscount: false, ...overrides };
}

export function buildSchedule(weekdays: number[], start: string, end: string): EnrollmentSchedule {
  return { fromDate: "2020-01-01", slots: weekdays.map((weekday) => ({ weekday, start, end })) };
}

export function buildEnrollment(overrides: Partial<NewEnrollment> = {}): NewEnrollment {
  return {
    id: randomUUID(),
    academyId: null,
    label: "바른수학학원",
    subject: "math",
    startMonth: "2026-12",
    endMonth: null,
    items: [buildFeeItem(250_000)],
    ...overrides,
  };
}

export async function createEnrollment(
  { db, clock }: FactoryContext,
  childId: string,
  { feeChanges = [], ...overrides }: Partial<NewEnrollment> & { feeChanges?: FeeChange[] } = {},
) {
  const enrollment = buildEnrollment(overrides);
  await insertEnrollment(db, childId, enrollment, clock.now());
  for (const change of feeChanges) await upsertFeeChange(db, enrollment.id, change);
  await upsertOneTimeCosts(db, enrollment.id, enrollment.oneTimeCosts ?? []);
  return enrollment;
}
