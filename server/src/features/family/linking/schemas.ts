import { z } from "zod";
import { instantSchema } from "../../../domain/fields.ts";

export const childLinksSchema = z
  .object({
    guardians: z.array(z.object({ id: z.uuid(), displayName: z.string(), isPrimary: z.boolean() })),
    student: z
      .object({
        displayName: z.string(),
        hasEmail: z.boolean(),
        sessions: z
          .array(z.object({ id: z.uuid(), createdAt: instantSchema }))
          .describe("Empty for a student who signs in by mail."),
      })
      .nullable(),
    inviteExpiresAt: instantSchema.nullable().describe("Of the caller's unused guardian invite."),
  })
  .meta({ id: "ChildLinks" });
export type ChildLinks = z.output<typeof childLinksSchema>;
