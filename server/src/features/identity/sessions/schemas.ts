import { z } from "zod";
import { createTextSchema, instantSchema } from "../../../domain/fields.ts";

export const signedInDeviceSchema = z
  .object({
    id: z.uuid(),
    deviceName: z.string().nullable().describe("Null until the phone has reported it."),
    createdAt: instantSchema,
    lastUsedAt: instantSchema,
    isCurrent: z.boolean(),
  })
  .meta({ id: "SignedInDevice" });
export type SignedInDevice = z.output<typeof signedInDeviceSchema>;

export const deviceNameBodySchema = z.object({
  deviceName: createTextSchema(60),
  installationId: z.uuid().optional().describe("The value that the app sends with a sign-in."),
});
export type DeviceNameBody = z.output<typeof deviceNameBodySchema>;
