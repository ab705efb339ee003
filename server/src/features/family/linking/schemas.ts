import { z } from "zod";
import { instantSchema } from "../../../domain/fields.ts";
import { signedInDeviceSchema } from "../../identity/sessions/schemas.ts";

export const childLinksSchema = z
  .object({
    guardians: z.array(z.object({ id: z.uuid(), displayName: z.string(), isPrimary: z.boolean() })),
    student: z
      .object({
        displayName: z.string(),
        hasEmail: z.boolean(),
        session: signedInDeviceSchema
          .pick({ id: true, deviceName: true, createdAt: true })
          .nullable()
          .describe("Null while the student is signed out."),
      })
      .nullable(),
    hasConfirmedConsent: z.boolean().describe("The caller's own, which a pairing code requires."),
    inviteExpiresAt: instantSchema.nullable().describe("Of the caller's unused guardian invite."),
  })
  .meta({ id: "ChildLinks" });
export type ChildLinks = z.output<typeof childLinksSchema>;
