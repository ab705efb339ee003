import { z } from "zod";
import { languageSchema, subjectSchema } from "../../../domain/enums.ts";
import { createTextSchema, idSchema, instantSchema, monthSchema } from "../../../domain/fields.ts";
import { attendanceSummarySchema } from "../attendance/daySchemas.ts";
import { MAX_ROSTER_SIZE } from "../rosterEntries/limits.ts";

/** A report that was written before class sessions lacks these three counts. */
const attendanceFiguresSchema = attendanceSummarySchema.partial({
  lateCount: true,
  excusedCount: true,
  unrecordedCount: true,
});
export type AttendanceFigures = z.output<typeof attendanceFiguresSchema>;

const subjectFiguresSchema = z.object({
  subject: subjectSchema,
  scoreCount: z.int(),
  average: z.number().describe("Scaled to a maximum of 100, with one decimal."),
  change: z.number().nullable().describe("From the previous month's average, if it has one."),
});
export type SubjectFigures = z.output<typeof subjectFiguresSchema>;

const reportFiguresSchema = z
  .object({ attendance: attendanceFiguresSchema, subjects: z.array(subjectFiguresSchema) })
  .meta({ id: "ReportFigures" });
export type ReportFigures = z.output<typeof reportFiguresSchema>;

/** What a family sees. */
export const reportContentSchema = z.object({
  period: monthSchema,
  body: z.string(),
  figures: reportFiguresSchema,
  isAiDraft: z.boolean().describe("Whether a language model wrote the draft."),
});

export const reportSummarySchema = reportContentSchema
  .pick({ period: true, isAiDraft: true })
  .extend({
    id: z.uuid(),
    rosterEntryId: z.uuid(),
    studentName: z.string(),
    status: z.enum(["draft", "sent"]),
    revision: z.int(),
    isEdited: z.boolean(),
    isModelPending: z.boolean().describe("Whether a language model may still replace the body."),
    isLinked: z.boolean(),
    isRead: z.boolean(),
  })
  .meta({ id: "ReportSummary" });
export type ReportSummary = z.output<typeof reportSummarySchema>;

export const reportSchema = z
  .object({
    ...reportSummarySchema.shape,
    ...reportContentSchema.shape,
    language: languageSchema,
    correctedAt: instantSchema.nullable(),
    isOutdated: z
      .boolean()
      .optional()
      .describe("True when the records no longer give these figures. Such a draft is not sent."),
    correctionDraft: reportContentSchema
      .pick({ body: true, figures: true })
      .optional()
      .describe(
        "The starting point of a correction, for a sent report that a linked family reads.",
      ),
    hasFamilyChanged: z
      .boolean()
      .optional()
      .describe(
        "True for a draft from before the student was linked to a different family. It must be regenerated before it is sent.",
      ),
  })
  .meta({ id: "Report" });
export type Report = z.output<typeof reportSchema>;

export const generationRequestSchema = z.object({
  period: monthSchema,
  language: languageSchema,
  rosterEntryIds: z.array(idSchema).min(1).max(MAX_ROSTER_SIZE),
  overwritesEdits: z.boolean().optional(),
});
export type GenerationRequest = z.output<typeof generationRequestSchema>;

export const draftEditSchema = z.object({
  body: createTextSchema(4000),
  isAiDraft: z.boolean().describe("The isAiDraft of the text that the director started from."),
  refreshesFigures: z
    .boolean()
    .optional()
    .describe(
      "Also applies the current records to the figures, and to an unedited summary in body.",
    ),
});
export type DraftEdit = z.output<typeof draftEditSchema>;

export const reportRevisionSchema = z.object({ id: idSchema, revision: z.int32() });
export type ReportRevision = z.output<typeof reportRevisionSchema>;

export const reportCorrectionSchema = z.object({
  revision: z.int32(),
  body: draftEditSchema.shape.body,
  figures: reportFiguresSchema,
});
export type ReportCorrection = z.output<typeof reportCorrectionSchema>;
