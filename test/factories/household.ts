import { randomUUID } from "expo-crypto";
import type { Schemas } from "../../src/api/types";

export function buildFeeItem(
  amountKRW: number,
  overrides: Partial<Schemas["FeeItem"]> = {},
): Schemas["FeeItem"] {
  return { label: "Tuition", amountKRW, isDiscount: false, ...overrides };
}

export function buildOneTimeCost(month: string, amountKRW: number): Schemas["OneTimeCost"] {
  return { id: randomUUID(), month, label: "Textbook", amountKRW, isDiscount: false };
}

export function buildSchedule(
  weekdays: number[],
  start: string,
  end: string,
): Schemas["EnrollmentSchedule"] {
  return { fromDate: "2020-01-01", slots: weekdays.map((weekday) => ({ weekday, start, end })) };
}

export function buildAverage(averageKRW: number): Schemas["AreaAverage"] {
  return { level: "dong", areaName: "대치동", averageKRW, sampleSize: 12 };
}

export function buildEnrollment(
  overrides: Partial<Schemas["Enrollment"]> = {},
): Schemas["Enrollment"] {
  return {
    id: randomUUID(),
    childId: "child",
    academyId: null,
    courseId: null,
    courseName: null,
    label: "Bareun Math",
    subject: "math",
    startMonth: "2020-01",
    endMonth: null,
    items: [buildFeeItem(250_000)],
    feeChanges: [],
    oneTimeCosts: [],
    schedules: [],
    escortNote: null,
    paymentDay: null,
    isAutoPaid: false,
    paidMonths: [],
    listedFee: null,
    taxCertificateYears: [],
    average: null,
    ...overrides,
  };
}

export function buildChild(
  overrides: Partial<Schemas["HouseholdChild"]> = {},
): Schemas["HouseholdChild"] {
  const { id = randomUUID(), enrollments = [] } = overrides;
  for (const enrollment of enrollments) enrollment.childId = id;
  return {
    id,
    name: "Jiwoo",
    grade: "middle1",
    isPrimaryGuardian: true,
    needsGradeConfirmation: false,
    enrollments,
    ...overrides,
  };
}
