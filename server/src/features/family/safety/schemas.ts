import { z } from "zod";
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from "../../../domain/fields.ts";

const MAX_ACCURACY_M = 1_000_000;

export const shareParamsSchema = z.object({ shareId: idSchema });

/** Has no time field: the server's clock dates a position. */
export const positionUpdateSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number().min(0).max(MAX_ACCURACY_M).nullable(),
});
export type PositionUpdate = z.output<typeof positionUpdateSchema>;

const remainingSecondsSchema = z.int().describe("A duration, since a phone's clock can be wrong.");

export const activeShareSchema = z
  .object({ id: z.uuid(), remainingSeconds: remainingSecondsSchema })
  .meta({ id: "ActiveLocationShare" });
export type ActiveShare = z.output<typeof activeShareSchema>;

export const sharingStatusSchema = z
  .object({ consentedAt: instantSchema.nullable(), activeShare: activeShareSchema.nullable() })
  .meta({ id: "LocationSharingStatus" });
export type SharingStatus = z.output<typeof sharingStatusSchema>;

export const shareRecordSchema = z
  .object({
    id: z.uuid(),
    startedAt: instantSchema,
    endedAt: instantSchema.nullable(),
    viewers: z.array(
      z.object({
        displayName: z.string().nullable().describe("Null for deleted accounts."),
        firstViewedAt: instantSchema,
        lastViewedAt: instantSchema,
        positionCount: z.int(),
      }),
    ),
  })
  .meta({ id: "LocationShareRecord" });
export type ShareRecord = z.output<typeof shareRecordSchema>;

const alarmAtSchema = instantSchema
  .nullable()
  .describe("The start of the child's latest alarm, if it is recent and has not stopped.");

const isPausedSchema = z.boolean().describe("Whether the sharing phone has lost location access.");

export const childLocationSchema = z
  .object({
    childName: z.string(),
    isPaired: z.boolean().describe("Whether the child is signed in on a phone."),
    alarmAt: alarmAtSchema,
    remainingSeconds: remainingSecondsSchema.nullable(),
    isPaused: isPausedSchema,
    endedAt: instantSchema.nullable().describe("The end of the last share, if it is recent."),
    position: positionUpdateSchema.extend({ at: instantSchema, ageSeconds: z.int() }).nullable(),
  })
  .meta({ id: "ChildLocation" });
export type ChildLocation = z.output<typeof childLocationSchema>;

const shareSummarySchema = z
  .object({
    remainingSeconds: remainingSecondsSchema,
    isPaused: isPausedSchema,
    positionAgeSeconds: z.int().nullable().describe("Null before the first position."),
  })
  .meta({ id: "LocationShareSummary" });

export const childSafetyStatusSchema = z
  .object({
    childId: z.uuid(),
    childName: z.string(),
    isPaired: z.boolean(),
    share: shareSummarySchema.nullable(),
    alarmAt: alarmAtSchema,
  })
  .meta({ id: "ChildSafetyStatus" });
export type ChildSafetyStatus = z.output<typeof childSafetyStatusSchema>;
