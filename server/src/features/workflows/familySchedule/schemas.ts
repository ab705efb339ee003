import { z } from "zod";
import { subjectSchema } from "../../../domain/enums.ts";
import { dateSchema, timeSchema } from "../../../domain/fields.ts";
import { storedEnrollmentSchema } from "../../family/enrollments/schemas.ts";

/** An enrollment without its money, which a student must not read. */
const scheduledEnrollmentSchema = storedEnrollmentSchema
  .pick({
    id: true,
    childId: true,
    academyId: true,
    label: true,
    subject: true,
    startMonth: true,
    endMonth: true,
    escortNote: true,
    schedules: true,
  })
  .meta({ id: "ScheduledEnrollment" });
export type ScheduledEnrollment = z.output<typeof scheduledEnrollmentSchema>;

const linkedSessionSchema = z
  .object({
    date: dateSchema,
    start: timeSchema,
    end: timeSchema,
    isAllDay: z.boolean().describe("True for a past session whose times are unknown."),
    status: z.enum(["scheduled", "cancelled", "moved", "makeUp"]),
  })
  .meta({ id: "LinkedClassSession" });

const linkedScheduleSchema = z
  .object({
    childId: z.uuid(),
    academyId: z.uuid(),
    academyName: z.string(),
    subject: subjectSchema,
    classSessions: z.array(linkedSessionSchema).describe("A moved one has its new date and times."),
  })
  .meta({ id: "LinkedSchedule" });
export type LinkedSchedule = z.output<typeof linkedScheduleSchema>;

export const familyScheduleSchema = z
  .object({
    endDate: dateSchema.describe("The last day that linkedSchedules cover: next week's Sunday."),
    enrollments: z.array(scheduledEnrollmentSchema),
    linkedSchedules: z
      .array(linkedScheduleSchema)
      .describe("Each replaces the weekly times of the child's enrollments at its academy."),
  })
  .meta({ id: "FamilySchedule" });
export type FamilySchedule = z.output<typeof familyScheduleSchema>;
