// A value's bit is its index in its enum, so reordering an enum requires refreshing every academy.
import { gradeBandSchema, subjectSchema } from "../../../domain/enums.ts";

/** A value outside `allValues`, such as "any", sets no bit. */
function createBitMask(values: string[], allValues: string[]): number {
  return allValues.reduce(
    (mask, value, index) => (values.includes(value) ? mask | (1 << index) : mask),
    0,
  );
}

export function createSubjectMask(subjects: string[]): number {
  return createBitMask(subjects, subjectSchema.options);
}

export function createGradeMask(gradeBands: string[]): number {
  return createBitMask(gradeBands, gradeBandSchema.options);
}

export function listGradeBands(gradeMask: number): string[] {
  return gradeBandSchema.options.filter((_, index) => gradeMask & (1 << index));
}

/** Equals the SQL function has_several_subjects. */
export function hasSeveralSubjects(subjectMask: number): boolean {
  return (subjectMask & (subjectMask - 1)) !== 0;
}
