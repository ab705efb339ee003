import { z } from "zod";
import { academyTypeSchema, gradeBandSchema, subjectSchema } from "../../../domain/enums.ts";

const extraSchema = z.object({ label: z.string(), amountKRW: z.int() }).meta({ id: "CourseExtra" });

const courseSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    subjects: z.array(subjectSchema),
    gradeBands: z.array(gradeBandSchema),
    monthlyFeeKRW: z.int(),
    monthlyMinutes: z.int().nullable(),
    areMinutesEstimated: z.boolean(),
    extras: z.array(extraSchema),
    monthlyTotalKRW: z.int().describe("The monthly fee plus the extras."),
    isRegular: z.boolean(),
  })
  .meta({ id: "Course" });
export type Course = z.output<typeof courseSchema>;

export const areaAverageSchema = z
  .object({
    level: z
      .enum(["dong", "sigungu"])
      .describe("sigungu when the dong has fewer than 3 priced academies."),
    areaName: z.string(),
    averageKRW: z.int(),
    sampleSize: z.int(),
  })
  .meta({ id: "AreaAverage" });
export type AreaAverage = z.output<typeof areaAverageSchema>;

const usualRangeShape = {
  usualLowKRW: z.int().describe("The 25th percentile."),
  usualHighKRW: z.int().describe("The 75th percentile."),
};

const areaStatisticsSchema = z
  .object({
    ...areaAverageSchema.shape,
    ...usualRangeShape,
    lowKRW: z.int().describe("The 5th percentile."),
    highKRW: z.int().describe("The 95th percentile."),
  })
  .meta({ id: "AreaStatistics" });
export type AreaStatistics = z.output<typeof areaStatisticsSchema>;

const priceComparisonSchema = z
  .object({
    basis: z
      .enum(["hourly", "monthly"])
      .describe("The unit of amountKRW and of every amount in area."),
    amountKRW: z.int().describe("The course's hourly rate or monthly total."),
    differencePercent: z
      .int()
      .nullable()
      .describe("Negative below the average. Null when the parent should check the hours instead."),
    area: areaStatisticsSchema,
  })
  .meta({ id: "PriceComparison" });
export type PriceComparison = z.output<typeof priceComparisonSchema>;

const usualRangeSchema = z
  .object({
    ...areaAverageSchema.omit({ averageKRW: true }).shape,
    ...usualRangeShape,
    subject: subjectSchema.nullable(),
    academyType: academyTypeSchema.describe("The type of the academies that the prices come from."),
  })
  .meta({ id: "UsualRange", description: "The middle half of the neighborhood's monthly totals." });

const academyPriceSchema = z
  .object({
    subject: subjectSchema
      .nullable()
      .describe("The selected subject that the course prices, else the course's only subject."),
    gradeBand: gradeBandSchema
      .nullable()
      .describe("Null when no band is selected or the course names none."),
    course: courseSchema,
    average: areaAverageSchema.nullable().describe("Of monthly totals."),
    comparison: priceComparisonSchema.nullable(),
  })
  .meta({
    id: "AcademyPrice",
    description: "The representative course, and the average for the same subject and grade band.",
  });

const academySummaryShape = {
  id: z.uuid(),
  name: z.string(),
  type: academyTypeSchema,
  status: z.enum(["open", "closed"]),
  sido: z.string(),
  sigungu: z.string(),
  dong: z.string().nullable(),
  road: z.string().nullable().describe("The road and building number, which tell branches apart."),
  openedOn: z.iso.date().nullable(),
  category: z.enum(["studyHall", "adultVocational"]).nullable(),
  subjects: z.array(subjectSchema),
  grades: z.array(gradeBandSchema),
  capacity: z.int().nullable(),
  isVerified: z.boolean(),
  rating: z.number().nullable().describe("The mean rating, to one decimal place."),
  reviewCount: z.int(),
  price: academyPriceSchema.nullable(),
  usualRange: usualRangeSchema.nullable().describe("Only when price is null."),
};

export const academyCardSchema = z
  .object({
    ...academySummaryShape,
    distanceM: z.int().nullable().describe("Null without lat and lng, or without a position."),
    isDistanceApproximate: z.boolean().describe("True when distanceM is to the dong's point."),
  })
  .meta({ id: "AcademyCard" });
export type AcademyCard = z.output<typeof academyCardSchema>;

const instructorSchema = z
  .object({ id: z.uuid(), name: z.string(), subject: z.string() })
  .meta({ id: "Instructor" });

const timetableSlotSchema = z
  .object({
    id: z.uuid(),
    classId: z.uuid(),
    className: z.string(),
    weekday: z.int().describe("0 is Sunday."),
    start: z.string().describe("HH:mm"),
    end: z.string().describe("HH:mm"),
  })
  .meta({ id: "TimetableSlot" });

export const academySchema = z
  .object({
    ...academySummaryShape,
    sourceId: z.string().nullable().describe("Null for a listing that a director added."),
    sourceDate: z.iso.date().nullable(),
    registrationNumber: z.string().nullable(),
    address: z.string(),
    buildingName: z.string().nullable(),
    floor: z.int().nullable().describe("Negative below ground."),
    instructorCount: z.int().nullable().describe("As registered with the education office."),
    phone: z.string().nullable(),
    introduction: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    positionPrecision: z.enum(["entrance", "building", "dong"]).nullable(),
    hourlyRateKRW: z
      .int()
      .nullable()
      .describe("Of the representative course, rounded for display."),
    monthlyHours: z.number().nullable(),
    extras: z.array(extraSchema),
    courses: z.array(courseSchema),
    courseSource: z.enum(["owner", "operator", "office", "neis"]).nullable(),
    courseSourceDate: z.iso.date().nullable(),
    instructors: z.array(instructorSchema),
    timetable: z.array(timetableSlotSchema),
    verifiedOwnerId: z.uuid().nullable(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: "Academy" });
export type Academy = z.output<typeof academySchema>;
