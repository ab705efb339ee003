import { z } from "zod";
import { dateSchema } from "../../../domain/fields.ts";
import {
  MAX_CHARACTER_COUNT,
  MAX_COLUMN_COUNT,
  MAX_FILE_BYTES,
  MAX_ROW_COUNT,
} from "../../../spreadsheets/textSheets.ts";
import { rosterEntryBodySchema } from "../roster/schemas.ts";

/** The length of a heading, and of a cell that is parsed as a value. */
export const MAX_VALUE_LENGTH = 100;

export const sheetSourceSchema = z.union([
  z.object({ text: z.string().max(MAX_CHARACTER_COUNT).describe("Pasted rows.") }),
  z.object({
    fileBase64: z
      .string()
      .max(Math.ceil(MAX_FILE_BYTES / 3) * 4)
      .describe("An .xlsx or .csv file."),
  }),
]);
export type SheetSource = z.output<typeof sheetSourceSchema>;

const importFieldSchema = z
  .enum([
    "name",
    "school",
    "grade",
    "classes",
    "motherPhone",
    "fatherPhone",
    "guardianPhone",
    "studentPhone",
    "amountKRW",
    "paymentDay",
    "birthDate",
    "enrolledOn",
    "status",
    "note",
    "ignored",
  ])
  .meta({ id: "RosterImportField" });
export type ImportField = z.output<typeof importFieldSchema>;

const rowNumberSchema = z.int().min(1).max(1_048_576);

export const importTableSchema = z
  .object({
    columns: z
      .array(z.object({ heading: z.string().max(MAX_VALUE_LENGTH), field: importFieldSchema }))
      .max(MAX_COLUMN_COUNT),
    rows: z
      .array(
        z.object({ rowNumber: rowNumberSchema, cells: z.array(z.string()).max(MAX_COLUMN_COUNT) }),
      )
      .max(MAX_ROW_COUNT)
      .refine((rows) => rows.flatMap(({ cells }) => cells).join("").length <= MAX_CHARACTER_COUNT),
  })
  .meta({ id: "RosterImportTable" });
export type ImportTable = z.output<typeof importTableSchema>;
export type ImportColumn = ImportTable["columns"][number];
export type ImportRow = ImportTable["rows"][number];

export const rosterSheetsSchema = z
  .object({
    sheets: z.array(
      z.object({
        name: z.string().describe("Empty outside a workbook."),
        titleRowCount: z.int().describe("The rows above the header, which the table omits."),
        table: importTableSchema,
      }),
    ),
    oversizedSheetNames: z.array(z.string()),
  })
  .meta({ id: "RosterSheets" });

const paymentDaySchema = z.int().min(1).max(31);

const importedStudentSchema = rosterEntryBodySchema
  .pick({
    name: true,
    school: true,
    grade: true,
    birthDate: true,
    contacts: true,
    note: true,
    status: true,
  })
  .extend({
    rowNumber: rowNumberSchema,
    enrolledOn: dateSchema.nullable(),
    paymentDay: paymentDaySchema.nullable(),
    amountKRW: z.int().nullable(),
    classNames: z.array(z.string()),
    unreadCells: z
      .array(z.object({ field: importFieldSchema, text: z.string() }))
      .describe("Each is appended to the note. For the field `note`, the text that did not fit."),
  })
  .meta({ id: "ImportedStudent" });
export type ImportedStudent = z.output<typeof importedStudentSchema>;

export const importPreviewSchema = z
  .object({
    students: z.array(importedStudentSchema),
    skippedRows: z.array(
      z.object({
        rowNumber: rowNumberSchema,
        text: z.string(),
        reason: z.enum(["alreadyOnRoster", "titleRow", "missingName", "nameTooLong"]),
      }),
    ),
  })
  .meta({ id: "RosterImportPreview" });
export type ImportPreview = z.output<typeof importPreviewSchema>;

export const importRequestSchema = z.object({
  table: importTableSchema,
  rowNumbers: z
    .array(rowNumberSchema)
    .max(MAX_ROW_COUNT)
    .describe("The previewed students to add."),
  defaultPaymentDay: paymentDaySchema,
  defaultEnrolledOn: dateSchema,
  paidRowNumbers: z
    .array(rowNumberSchema)
    .max(MAX_ROW_COUNT)
    .describe("Those who have paid this month."),
});
export type ImportRequest = z.output<typeof importRequestSchema>;
