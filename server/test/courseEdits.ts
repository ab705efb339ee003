import { randomUUID } from "node:crypto";
import type { CourseEdit } from "../src/features/academy/listing/schemas.ts";

export function createCourseEdit(overrides: Partial<CourseEdit> = {}): CourseEdit {
  return {
    id: randomUUID(),
    name: "고등 수학",
    subjects: ["math"],
    gradeBands: ["high"],
    monthlyFeeKRW: 450_000,
    monthlyMinutes: null,
    extras: [],
    isRegular: true,
    ...overrides,
  };
}
