import { z } from "zod";
import { areaAverageSchema } from "../../directory/academies/schemas.ts";
import { newChildSchema } from "../children/schemas.ts";
import { feeChangeSchema, newEnrollmentSchema } from "../enrollments/schemas.ts";

const enrollmentSchema = newEnrollmentSchema
  .extend({
    feeChanges: z.array(feeChangeSchema).describe("In month order, each after startMonth."),
    average: areaAverageSchema
      .nullable()
      .describe("For the subject and the child's grade band, around the academy or else the home."),
  })
  .meta({ id: "Enrollment" });

const householdChildSchema = newChildSchema
  .extend({ isPrimaryGuardian: z.boolean(), enrollments: z.array(enrollmentSchema) })
  .meta({ id: "HouseholdChild" });

export const householdSchema = z
  .object({
    displayName: z.string(),
    hasNeighborhood: z.boolean(),
    children: z.array(householdChildSchema),
  })
  .meta({ id: "Household" });
export type Household = z.output<typeof householdSchema>;
