import { randomUUID } from "node:crypto";
import {
  insertEnrollment,
  upsertFeeChange,
} from "../../src/features/family/enrollments/queries.ts";
import type {
  FeeChange,
  FeeItem,
  NewEnrollment,
} from "../../src/features/family/enrollments/schemas.ts";
import type { FactoryContext } from "./insertRow.ts";

export function buildFeeItem(amountKRW: number, overrides: Partial<FeeItem> = {}): FeeItem {
  return { label: "수강료", amountKRW, recurrence: "monthly", isDiscount: false, ...overrides };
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
  return enrollment;
}
