import { z } from "zod";
import { createTextSchema } from "../../../domain/fields.ts";
import { SEJONG } from "../../../domain/geography.ts";

const regionNameSchema = createTextSchema(40, 0).optional();

export const regionFilterShape = {
  sido: regionNameSchema,
  sigungu: regionNameSchema.describe("Needs sido. Empty or absent for 세종특별자치시."),
  dong: regionNameSchema.describe("Needs sido and sigungu."),
};

type RegionFilter = z.output<z.ZodObject<typeof regionFilterShape>>;

/** District and neighborhood names repeat across the country, so each needs its parent. */
export function checkRegionFilter(filter: RegionFilter, context: z.RefinementCtx): void {
  const { sido, sigungu, dong } = filter;
  if (!sido && (sigungu || dong)) {
    context.addIssue({ code: "custom", path: ["sido"], message: "required with sigungu or dong" });
  } else if (dong && !sigungu && sido !== SEJONG) {
    context.addIssue({ code: "custom", path: ["sigungu"], message: "required with dong" });
  }
}

export const regionQuerySchema = z
  .object({ sido: regionFilterShape.sido, sigungu: regionFilterShape.sigungu })
  .superRefine(checkRegionFilter);

export const neighborhoodSchema = z.object({
  sido: createTextSchema(40),
  sigungu: createTextSchema(40, 0).describe("Empty for 세종특별자치시."),
  dong: createTextSchema(40),
});
export type Neighborhood = z.output<typeof neighborhoodSchema>;

export const boundsSchema = z
  .object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() })
  .meta({ id: "Bounds" });
export type Bounds = z.output<typeof boundsSchema>;

export const regionSchema = z
  .object({
    level: z.enum(["sido", "sigungu", "dong"]),
    name: z.string(),
    sido: z.string(),
    sigungu: z.string().nullable().describe("Null for a province; empty in 세종특별자치시."),
    dong: z.string().nullable(),
    academyCount: z.int(),
    center: z.object({ lat: z.number(), lng: z.number() }).nullable(),
    bounds: boundsSchema.nullable(),
  })
  .meta({ id: "Region" });
export type Region = z.output<typeof regionSchema>;
