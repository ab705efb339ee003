import { z } from "zod";
import {
  latitudeParameterSchema,
  longitudeParameterSchema,
  searchFiltersSchema,
} from "../academies/searchSchemas.ts";
import { boundsSchema } from "../regions/schemas.ts";

export const MAX_MARKER_COUNT = 500;

export const viewQuerySchema = z.object({
  south: latitudeParameterSchema.nonoptional(),
  west: longitudeParameterSchema.nonoptional(),
  north: latitudeParameterSchema.nonoptional(),
  east: longitudeParameterSchema.nonoptional(),
});

export const markerQuerySchema = searchFiltersSchema
  .safeExtend(viewQuerySchema.shape)
  .refine(({ south, north }) => south < north, { path: ["north"], error: "must exceed south" })
  .refine(({ west, east }) => west < east, { path: ["east"], error: "must exceed west" });
export type MarkerQuery = z.output<typeof markerQuerySchema>;

const markerShape = { lat: z.number(), lng: z.number(), academyCount: z.int() };

const clusterMarkerSchema = z
  .object({
    kind: z.literal("cluster"),
    ...markerShape,
    areaNames: z
      .array(z.string())
      .describe("The regions that it counts, largest first. Empty for a cluster of buildings."),
    bounds: boundsSchema,
  })
  .meta({ id: "ClusterMarker", description: "Fit the map to its bounds to expand it." });
export type ClusterMarker = z.output<typeof clusterMarkerSchema>;

const academyMarkerSchema = z
  .object({
    kind: z.literal("academy"),
    ...markerShape,
    academyId: z.uuid(),
    name: z.string(),
    monthlyTotalKRW: z.int().nullable(),
  })
  .meta({ id: "AcademyMarker" });

const buildingMarkerSchema = z
  .object({
    kind: z.literal("building"),
    ...markerShape,
    lowestMonthlyTotalKRW: z.int().nullable(),
  })
  .meta({
    id: "BuildingMarker",
    description: "Academies at one position. List them with buildingLat and buildingLng.",
  });

const dongMarkerSchema = z
  .object({
    kind: z.literal("dong"),
    ...markerShape,
    sido: z.string(),
    sigungu: z.string(),
    dong: z.string(),
  })
  .meta({
    id: "DongMarker",
    description: "Academies located only by their dong. List them with precision=dong.",
  });

const markerSchema = z
  .discriminatedUnion("kind", [
    clusterMarkerSchema,
    academyMarkerSchema,
    buildingMarkerSchema,
    dongMarkerSchema,
  ])
  .meta({ id: "Marker" });
export type Marker = z.output<typeof markerSchema>;

export const markerListSchema = z.object({
  items: z.array(markerSchema).max(MAX_MARKER_COUNT),
  totalCount: z.int().describe("The number of academies that the markers count."),
});

export const enclosingRegionSchema = z.object({
  sido: z.string().nullable().describe("Null when the view spans several provinces."),
  sigungu: z.string().nullable().describe("Null when the view spans several districts."),
});
export type EnclosingRegion = z.output<typeof enclosingRegionSchema>;
