import { z } from "zod";
import { subjectSchema } from "../../../domain/enums.ts";
import { createTextSchema, dateSchema, hasUniqueItems, idSchema } from "../../../domain/fields.ts";

const MAX_SCORE = 1000;
export const MAX_GRADES_PER_ASSESSMENT = 200;

const gradeFieldsSchema = z.object({
  rosterEntryId: idSchema,
  score: z.number().min(0).max(MAX_SCORE).nullable(),
  comment: createTextSchema(200, 0),
});

export function hasResult({ score, comment }: z.output<typeof gradeFieldsSchema>): boolean {
  return score !== null || comment !== "";
}

function hasUniqueStudents(grades: { rosterEntryId: string }[]): boolean {
  return hasUniqueItems(grades.map((grade) => grade.rosterEntryId));
}

const gradeEntrySchema = gradeFieldsSchema.refine(hasResult);

export const assessmentInputSchema = z.object({
  title: createTextSchema(40),
  subject: subjectSchema,
  date: dateSchema,
  max: z.int().min(1).max(MAX_SCORE),
  grades: z.array(gradeEntrySchema).min(1).max(MAX_GRADES_PER_ASSESSMENT).refine(hasUniqueStudents),
});
export type AssessmentInput = z.output<typeof assessmentInputSchema>;

export const assessmentChangesSchema = assessmentInputSchema
  .extend({
    grades: z
      .array(gradeFieldsSchema.partial({ score: true, comment: true }))
      .max(2 * MAX_GRADES_PER_ASSESSMENT)
      .refine(hasUniqueStudents)
      .describe("The changed grades. One that is left with no score and no comment is deleted."),
  })
  .partial();
export type AssessmentChanges = z.output<typeof assessmentChangesSchema>;

export const assessmentSchema = assessmentInputSchema
  .extend({
    id: z.uuid(),
    grades: z.array(gradeEntrySchema),
    isShared: z.boolean().describe("It also covers students outside an instructor's classes."),
  })
  .meta({ id: "Assessment" });
export type Assessment = z.output<typeof assessmentSchema>;

export const gradeSchema = z
  .object({
    id: z.uuid(),
    academyId: z.uuid(),
    academyName: z.string(),
    title: z.string(),
    subject: subjectSchema,
    date: dateSchema,
    score: z.number().nullable().describe("Null when the grade is only a comment."),
    max: z.int(),
    comment: z.string(),
  })
  .meta({ id: "Grade" });
export type Grade = z.output<typeof gradeSchema>;
