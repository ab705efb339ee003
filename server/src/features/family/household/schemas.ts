import { z } from "zod";
import { dateSchema, monthSchema } from "../../../domain/fields.ts";
import { areaAverageSchema } from "../../directory/academies/schemas.ts";
import { newChildSchema } from "../children/schemas.ts";
import { storedEnrollmentSchema } from "../enrollments/schemas.ts";

const listedFeeSchema = z
  .object({
    courseId: z.uuid(),
    monthlyFeeKRW: z.int(),
    monthlyTotalKRW: z.int().describe("The monthly fee plus the extras."),
    source: z.enum(["owner", "office", "neis"]).describe("An owner's fee is not a registration."),
    sourceDate: dateSchema.nullable(),
  })
  .meta({ id: "ListedFee" });
export type ListedFee = z.output<typeof listedFeeSchema>;

const paidMonthSchema = z
  .object({
    month: monthSchema,
    paidOn: dateSchema,
    payerName: z.string().nullable().describe("Set when another guardian marked the month."),
    oneTimeKRW: z.int().describe("The total of the one-time costs that the mark covers."),
  })
  .meta({ id: "PaidMonth" });

const enrollmentSchema = storedEnrollmentSchema
  .extend({
    paidMonths: z.array(paidMonthSchema),
    listedFee: listedFeeSchema.nullable().describe("The directory's fee for the course."),
    taxCertificateYears: z.array(z.int()).describe("The years whose fees may earn a tax credit."),
    average: areaAverageSchema
      .nullable()
      .describe("For the subject and the child's grade band, around the academy or else the home."),
  })
  .meta({ id: "Enrollment" });
export type Enrollment = z.output<typeof enrollmentSchema>;

const householdChildSchema = newChildSchema
  .extend({
    needsGradeConfirmation: z.boolean().describe("True until a guardian saves the grade again."),
    isPrimaryGuardian: z.boolean(),
    enrollments: z.array(enrollmentSchema),
  })
  .meta({ id: "HouseholdChild" });

export const householdSchema = z
  .object({
    displayName: z.string(),
    hasNeighborhood: z.boolean(),
    children: z.array(householdChildSchema),
  })
  .meta({ id: "Household" });
export type Household = z.output<typeof householdSchema>;
