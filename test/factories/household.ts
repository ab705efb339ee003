import { randomUUID } from "expo-crypto";
import type { Schemas } from "../../src/api/types";

export function buildFeeItem(
  amountKRW: number,
  overrides: Partial<Schemas["FeeItem"]> = {},
): Schemas["FeeItem"] {
  return { label: "Tuition", amountKRW, recurrence: "monthly", isDiscount: false, ...overrides };
}

export function buildAverage(averageKRW: number): Schemas["AreaAverage"] {
  return { level: "dong", areaName: "대치동", averageKRW, sampleSize: 12 };
}

export function buildEnrollment(
  overrides: Partial<Schemas["Enrollment"]> = {},
): Schemas["Enrollment"] {
  return {
    id: randomUUID(),
    academyId: null,
    label: "Bareun Math",
    subject: "math",
    startMonth: "2020-01",
    endMonth: null,
    items: [buildFeeItem(250_000)],
    feeChanges: [],
    average: null,
    ...overrides,
  };
}

export function buildChild(
  overrides: Partial<Schemas["HouseholdChild"]> = {},
): Schemas["HouseholdChild"] {
  return {
    id: randomUUID(),
    name: "Jiwoo",
    grade: "middle1",
    isPrimaryGuardian: true,
    enrollments: [],
    ...overrides,
  };
}
