import { z } from "zod";
import { childGradeSchema } from "../../../domain/enums.ts";
import { createTextSchema, instantSchema, phoneSchema } from "../../../domain/fields.ts";
import { createPageSchema } from "../../../http/pagination.ts";
import { displayNameSchema } from "../../identity/users/schemas.ts";

export const inquiryStageSchema = z
  .enum(["new", "contacted", "enrolled"])
  .meta({ id: "InquiryStage" });

export const newInquirySchema = z.object({
  name: displayNameSchema,
  phone: phoneSchema,
  childGrade: childGradeSchema,
  message: createTextSchema(500),
});
export type NewInquiry = z.output<typeof newInquirySchema>;

export const phoneInquirySchema = newInquirySchema.extend({
  childGrade: childGradeSchema.nullable(),
  message: createTextSchema(500, 0),
});
export type PhoneInquiry = z.output<typeof phoneInquirySchema>;

export const inquiryChangesSchema = z
  .object({ stage: inquiryStageSchema, note: createTextSchema(1000, 0), isArchived: z.boolean() })
  .partial();
export type InquiryChanges = z.output<typeof inquiryChangesSchema>;

const erasableTextSchema = z
  .string()
  .nullable()
  .describe("Null after the sender's account is deleted.");

export const inquirySchema = z
  .object({
    id: z.uuid(),
    name: erasableTextSchema,
    phone: erasableTextSchema,
    childGrade: childGradeSchema.nullable(),
    source: z.enum(["app", "phone"]),
    reservedEntryId: z
      .uuid()
      .describe("Add the student to the roster with this id, so that an inquiry is enrolled once."),
    message: erasableTextSchema,
    stage: inquiryStageSchema,
    note: z.string(),
    isArchived: z.boolean(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: "Inquiry" });
export type Inquiry = z.output<typeof inquirySchema>;

export const inquiryBoardPageSchema = createPageSchema(inquirySchema)
  .extend({
    remainingCounts: z
      .object({ new: z.int(), contacted: z.int(), enrolled: z.int() })
      .describe("The number of inquiries of each stage on later pages."),
  })
  .meta({ id: "InquiryBoardPage" });
export type InquiryBoardPage = z.output<typeof inquiryBoardPageSchema>;

export const sentInquirySchema = inquirySchema
  .pick({ id: true, stage: true, createdAt: true })
  .extend({
    academyId: z.uuid(),
    academyName: z.string(),
    childGrade: childGradeSchema,
    phone: z.string(),
    message: z.string(),
    isAccountClosed: z.boolean().describe("Nobody at the academy can read the inquiry any more."),
  })
  .meta({ id: "SentInquiry" });
export type SentInquiry = z.output<typeof sentInquirySchema>;
