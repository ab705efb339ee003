import { z } from "zod";

const storeUrlSchema = z.string().regex(/^https:\/\/[^\s"<>]+$/, "must be an https URL");

export const appLinkSettingsSchema = z.object({
  APP_STORE_URL: storeUrlSchema.optional(),
  PLAY_STORE_URL: storeUrlSchema.optional(),
  /** The team id and the bundle identifier, joined by a dot. */
  IOS_APP_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}\.[\w.-]+$/, "must be TEAMID.bundle.id")
    .optional(),
  ANDROID_PACKAGE: z.string().default("kr.hakwongil.app"),
  ANDROID_CERTIFICATE_SHA256: z
    .string()
    .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, "must be 32 colon-separated uppercase hex bytes")
    .optional(),
});
export type AppLinkSettings = z.output<typeof appLinkSettingsSchema>;
