// The protocol between the app and the map page. Each side validates what it receives.
import * as v from "valibot";

const MAX_BYTE_RANGE_LENGTH = 8 * 1024 * 1024;

const nonNegativeIntegerSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const pointSchema = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
});
const boundsSchema = v.object({
  south: v.number(),
  west: v.number(),
  north: v.number(),
  east: v.number(),
});
const cameraSchema = v.union([
  v.object({
    center: pointSchema,
    zoom: v.number(),
    /** The inset above which `center` is centered. Defaults to the scene's. */
    bottomInset: v.optional(v.number()),
  }),
  v.object({ bounds: boundsSchema }),
]);
const viewportSchema = v.object({ center: pointSchema, zoom: v.number(), bounds: boundsSchema });

const markerSchema = v.object({
  ...pointSchema.entries,
  id: v.string(),
  /** The first four are search results, which merge into a cluster where they would overlap. */
  kind: v.picklist(["academy", "building", "dong", "cluster", "pin", "person", "device"]),
  text: v.optional(v.string()),
  /** A smaller line below the text. */
  caption: v.optional(v.string()),
  /** Read by screen readers. */
  label: v.string(),
  /** The number of academies that a search result represents. */
  count: v.optional(nonNegativeIntegerSchema),
  /** The regions that a search result counts, largest first. A cluster shows the first. */
  areaNames: v.optional(v.array(v.string())),
  isSelected: v.optional(v.boolean()),
  /** Draws the marker in gray: a stale position, or an unknown price. */
  isMuted: v.optional(v.boolean()),
});

const circleSchema = v.object({
  ...pointSchema.entries,
  radiusM: v.pipe(v.number(), v.minValue(0)),
  isMuted: v.optional(v.boolean()),
});

const sceneSchema = v.object({
  scheme: v.picklist(["light", "dark"]),
  language: v.string(),
  /** Null without a tile archive. */
  tileAttribution: v.nullable(v.string()),
  /** Replaces the attribution when the page draws the outline map. */
  outlineNotice: v.string(),
  bottomInset: v.number(),
  markers: v.array(markerSchema),
  circles: v.array(circleSchema),
});

const appMessageSchema = v.variant("type", [
  v.object({ type: v.literal("setScene"), scene: sceneSchema }),
  v.object({ type: v.literal("moveCamera"), camera: cameraSchema }),
  v.object({ type: v.literal("changeZoom"), delta: v.number() }),
  v.object({
    type: v.literal("byteRangeResponse"),
    requestId: nonNegativeIntegerSchema,
    /** Null when the read failed. */
    base64: v.nullable(v.string()),
  }),
]);

const pageMessageSchema = v.variant("type", [
  v.object({ type: v.literal("ready") }),
  v.object({ type: v.literal("viewportChange"), viewport: viewportSchema }),
  v.object({ type: v.literal("drag") }),
  v.object({ type: v.literal("mapPress"), point: pointSchema }),
  v.object({ type: v.literal("markerPress"), markerIds: v.array(v.string()) }),
  v.object({
    type: v.literal("byteRangeRequest"),
    requestId: nonNegativeIntegerSchema,
    offset: nonNegativeIntegerSchema,
    length: v.pipe(nonNegativeIntegerSchema, v.maxValue(MAX_BYTE_RANGE_LENGTH)),
  }),
]);

export type MapPoint = v.InferOutput<typeof pointSchema>;
export type MapBounds = v.InferOutput<typeof boundsSchema>;
export type MapCamera = v.InferOutput<typeof cameraSchema>;
export type MapViewport = v.InferOutput<typeof viewportSchema>;
export type MapMarker = v.InferOutput<typeof markerSchema>;
export type MapCircle = v.InferOutput<typeof circleSchema>;
export type MapScene = v.InferOutput<typeof sceneSchema>;
export type AppMessage = v.InferOutput<typeof appMessageSchema>;
export type PageMessage = v.InferOutput<typeof pageMessageSchema>;

function parseMessage<Message>(schema: v.GenericSchema<unknown, Message>, text: string) {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : null;
}

export function parseAppMessage(text: string): AppMessage | null {
  return parseMessage(appMessageSchema, text);
}

export function parsePageMessage(text: string): PageMessage | null {
  return parseMessage(pageMessageSchema, text);
}

export function serializeMessage(message: AppMessage | PageMessage): string {
  return JSON.stringify(message);
}
