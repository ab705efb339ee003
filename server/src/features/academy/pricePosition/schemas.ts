import { z } from "zod";
import { gradeBandSchema, subjectSchema } from "../../../domain/enums.ts";
import { areaAverageSchema } from "../../directory/academies/schemas.ts";

export const pricePositionQuerySchema = z.object({
  subject: subjectSchema
    .optional()
    .describe("When absent or not priced, the academy's first priced subject is used."),
  grade: gradeBandSchema
    .optional()
    .describe("When absent or not priced, all grade bands are used."),
});
export type PricePositionQuery = z.output<typeof pricePositionQuerySchema>;

const priceGroupSchema = z
  .object({
    subject: subjectSchema.nullable().describe("Null for all subjects."),
    gradeBand: gradeBandSchema.nullable().describe("Null for all grade bands."),
  })
  .meta({ id: "PriceGroup" });

const histogramSchema = z
  .object({
    startKRW: z.int(),
    binWidthKRW: z.int(),
    counts: z.array(z.int()).describe("The first and last bins also count the prices beyond them."),
    ownBinIndex: z.int(),
  })
  .meta({ id: "PriceHistogram" });
export type Histogram = z.output<typeof histogramSchema>;

const neighborhoodPricesSchema = z
  .object({
    ...areaAverageSchema.shape,
    percentile: z
      .int()
      .describe("The share of the sample that is priced lower, with ties counted half."),
    lowerCount: z.int(),
    higherCount: z.int(),
    histogram: histogramSchema,
  })
  .meta({ id: "NeighborhoodPrices" });

const cityAverageSchema = z.object({
  areaName: z.string().describe("A metropolitan city, or the 시 or 군 inside a province."),
  averageKRW: z.int(),
  sampleSize: z.int(),
});

const pricePositionSchema = z
  .object({
    ...priceGroupSchema.shape,
    courseName: z.string().describe("The representative course."),
    monthlyTotalKRW: z.int(),
    neighborhood: neighborhoodPricesSchema.nullable(),
    city: cityAverageSchema.nullable(),
  })
  .meta({
    id: "PricePosition",
    description: "A sample includes the academy itself. An area with fewer than 3 prices is null.",
  });
export type PricePosition = z.output<typeof pricePositionSchema>;

export const pricePositionReportSchema = z
  .object({
    groups: z.array(priceGroupSchema).describe("Each selection for which the academy has a price."),
    position: pricePositionSchema.nullable().describe("Null without a regular course."),
    favoriteCount: z.int(),
  })
  .meta({ id: "PricePositionReport" });
export type PricePositionReport = z.output<typeof pricePositionReportSchema>;
