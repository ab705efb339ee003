import { z } from "zod";
import { gradeBandSchema, subjectSchema } from "../../../domain/enums.ts";
import {
  academyParamsSchema,
  amountSchema,
  createTextSchema,
  feeSchema,
  hasUniqueItems,
  idSchema,
  phoneSchema,
} from "../../../domain/fields.ts";
import { academySchema } from "../../directory/academies/schemas.ts";
import { classBodySchema } from "../classes/timetableSchemas.ts";

export const MAX_COURSE_COUNT = 1000;
const MAX_MONTHLY_MINUTES = 31 * 24 * 60;

const subjectsSchema = z.array(subjectSchema).max(20).refine(hasUniqueItems);
const gradeBandsSchema = z.array(gradeBandSchema).max(10).refine(hasUniqueItems);

export const academyProfileChangesSchema = z
  .object({
    name: createTextSchema(100).describe("A new name becomes a request to the operator."),
    introduction: createTextSchema(2000).nullable(),
    phone: phoneSchema.nullable(),
    subjects: subjectsSchema.min(1),
    grades: gradeBandsSchema,
    capacity: z.int().min(1).max(9999).nullable(),
  })
  .partial();
export type AcademyProfileChanges = z.output<typeof academyProfileChangesSchema>;
export type AcademyProfile = Required<AcademyProfileChanges>;

const courseEditSchema = z
  .object({
    id: idSchema,
    name: createTextSchema(100),
    subjects: subjectsSchema,
    gradeBands: gradeBandsSchema,
    monthlyFeeKRW: feeSchema,
    monthlyMinutes: z.int().min(1).max(MAX_MONTHLY_MINUTES).nullable(),
    extras: z
      .array(z.object({ label: createTextSchema(30), amountKRW: amountSchema.min(1) }))
      .max(10),
    isRegular: z.boolean().describe("Only a regular course can set the price of the academy."),
  })
  .meta({ id: "CourseEdit" });
export type CourseEdit = z.output<typeof courseEditSchema>;

export const courseChangesSchema = z
  .object({
    courses: z.array(courseEditSchema).max(MAX_COURSE_COUNT).describe("Added or changed courses."),
    deletedCourseIds: z.array(idSchema).max(MAX_COURSE_COUNT),
  })
  .refine(
    ({ courses, deletedCourseIds }) =>
      hasUniqueItems([...courses.map(({ id }) => id), ...deletedCourseIds]),
    { path: ["courses"] },
  );
export type CourseChanges = z.output<typeof courseChangesSchema>;

export const instructorParamsSchema = academyParamsSchema.extend({ instructorId: idSchema });

export const instructorBodySchema = z.object({
  name: createTextSchema(40),
  subject: createTextSchema(60),
});
export type InstructorEdit = z.output<typeof instructorBodySchema> & { id: string };

export const listingSchema = academySchema
  .pick({
    name: true,
    address: true,
    introduction: true,
    phone: true,
    subjects: true,
    grades: true,
    capacity: true,
    courses: true,
    courseSource: true,
    instructors: true,
  })
  .extend({
    classes: z.array(classBodySchema.extend({ id: z.uuid() }).meta({ id: "TimetableClass" })),
    favoriteCount: z.int().describe("The number of users whom a tuition change notifies."),
  })
  .meta({ id: "Listing" });
export type Listing = z.output<typeof listingSchema>;
