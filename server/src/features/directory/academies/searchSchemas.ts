import { z } from "zod";
import { gradeBandSchema, subjectSchema } from "../../../domain/enums.ts";
import {
  amountSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
} from "../../../domain/fields.ts";
import { createPageSchema, pageQuerySchema } from "../../../http/pagination.ts";
import { checkRegionFilter, regionFilterShape } from "../regions/schemas.ts";
import { academyCardSchema } from "./schemas.ts";

/** Unlike z.coerce, reads an empty parameter as absent, not as 0. */
function createNumberParameter<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(
    (text) => (text === undefined || text === "" ? undefined : Number(text)),
    schema,
  );
}

/** PostgreSQL raises an underflow error when it projects a coordinate such as 5e-324. */
function isProjectable(degrees: number): boolean {
  return degrees === 0 || Math.abs(degrees) > 1e-30;
}

export const latitudeParameterSchema = createNumberParameter(latitudeSchema.refine(isProjectable));
export const longitudeParameterSchema = createNumberParameter(
  longitudeSchema.refine(isProjectable),
);

const amountParameterSchema = createNumberParameter(amountSchema.optional()).optional();

const subjectsParameterSchema = z
  .preprocess((value) => [...new Set([value].flat())], z.array(subjectSchema))
  .optional()
  .describe("May repeat; any of the subjects matches.");

function checkTuitionRange(
  { min = 0, max = Infinity }: { min?: number; max?: number },
  context: z.RefinementCtx,
): void {
  if (min <= max) return;
  context.addIssue({ code: "custom", path: ["max"], message: "must not be less than min" });
}

function requireTogether<Name extends string>(...names: Name[]) {
  return (query: Partial<Record<Name, number>>, context: z.RefinementCtx): void => {
    const missingName = names.find((name) => query[name] === undefined);
    if (!missingName || names.every((name) => query[name] === undefined)) return;
    const message = `${names.join(", ")} must be given together`;
    context.addIssue({ code: "custom", path: [missingName], message });
  };
}

/** The parameters that choose an academy's representative course. */
export const priceSelectionSchema = z
  .object({
    subject: subjectsParameterSchema,
    grade: gradeBandSchema.optional(),
    min: amountParameterSchema.describe("Lowest monthly total in KRW."),
    max: amountParameterSchema.describe("Highest monthly total in KRW."),
  })
  .superRefine(checkTuitionRange);
export type PriceSelection = z.output<typeof priceSelectionSchema>;

export const searchTextSchema = createTextSchema(50, 0).describe(
  "Words in any order; the first six count. Each matches the name, its initial consonants, a region, subject, grade band, course or building.",
);

export const searchFiltersSchema = z
  .object({
    ...regionFilterShape,
    ...priceSelectionSchema.shape,
    cap: createNumberParameter(z.int().min(0).max(100_000).optional())
      .optional()
      .describe("Lowest capacity."),
    searchText: searchTextSchema.optional(),
    includeUnknown: z
      .preprocess((text) => z.stringbool().safeParse(text).data, z.boolean())
      .optional()
      .describe(
        "Also match academies whose filtered subject, grade, tuition or capacity is unknown.",
      ),
  })
  .superRefine(checkRegionFilter)
  .superRefine(checkTuitionRange);
export type SearchFilters = z.output<typeof searchFiltersSchema>;

export const searchQuerySchema = searchFiltersSchema
  .safeExtend({
    ...pageQuerySchema.shape,
    sort: z
      .enum(["relevance", "name", "tuition", "rating", "distance"])
      .meta({ id: "AcademySort" })
      .default("relevance")
      .describe(
        "relevance is the best text match, then the nearest with lat and lng, else the most informative listing.",
      ),
    lat: latitudeParameterSchema.optional().describe("Origin of distanceM."),
    lng: longitudeParameterSchema.optional(),
    radiusM: createNumberParameter(z.int().min(1).max(50_000).optional())
      .optional()
      .describe("Lists the academies this near to lat and lng, in any district."),
    buildingLat: latitudeParameterSchema
      .optional()
      .describe("With buildingLng, lists the academies of a building marker."),
    buildingLng: longitudeParameterSchema.optional(),
    clusterSouth: latitudeParameterSchema
      .optional()
      .describe("With the other three bounds, lists the academies of a cluster of buildings."),
    clusterWest: longitudeParameterSchema.optional(),
    clusterNorth: latitudeParameterSchema.optional(),
    clusterEast: longitudeParameterSchema.optional(),
    precision: z
      .literal("dong")
      .optional()
      .describe("With sido, sigungu and dong, lists the academies of a dong marker."),
  })
  .superRefine(requireTogether("lat", "lng"))
  .superRefine(requireTogether("buildingLat", "buildingLng"))
  .superRefine(requireTogether("clusterSouth", "clusterWest", "clusterNorth", "clusterEast"))
  .refine(({ sort, radiusM, lat }) => lat !== undefined || (sort !== "distance" && !radiusM), {
    path: ["lat"],
    error: "required with radiusM, and when sort is distance",
  });
export type SearchQuery = z.output<typeof searchQuerySchema>;

export const searchResultSchema = createPageSchema(academyCardSchema)
  .extend({
    totalCount: z.int(),
    unknownCounts: z
      .object({
        total: z.int(),
        subject: z.int(),
        grade: z.int(),
        tuition: z.int(),
        capacity: z.int(),
      })
      .describe(
        "Academies that match only with includeUnknown. One academy can have several unknown values.",
      ),
    isSportsSchoolSearch: z
      .boolean()
      .describe("searchText names a sport whose schools are not in the education offices' data."),
  })
  .meta({ id: "AcademySearchResult" });
export type SearchResult = z.output<typeof searchResultSchema>;
