import { z } from "zod";
import { roleSchema } from "../../../domain/enums.ts";
import { dateSchema } from "../../../domain/fields.ts";
import { displayNameSchema } from "../users/schemas.ts";

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const mailCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/);

export const requestCodeSchema = z.object({
  email: emailSchema,
  installationId: z
    .uuid()
    .optional()
    .describe("A secret that the app keeps. A code works only with the value that requested it."),
});
export type CodeRequest = z.output<typeof requestCodeSchema>;

const newProfileSchema = z
  .object({
    role: roleSchema,
    displayName: displayNameSchema,
    hasAcceptedTerms: z.literal(true),
    termsVersion: dateSchema
      .optional()
      .describe("Of the texts that the app showed. Without it, the user is asked again."),
  })
  .meta({ id: "NewProfile" });

export const verifyCodeSchema = requestCodeSchema.extend({
  code: mailCodeSchema,
  profile: newProfileSchema
    .optional()
    .describe("Send the same code again with this field after a profileRequired error."),
});
export type CodeVerification = z.output<typeof verifyCodeSchema>;

export const issuedSessionSchema = z
  .object({ token: z.string(), userId: z.uuid(), role: roleSchema })
  .meta({ id: "IssuedSession" });
export type IssuedSession = z.output<typeof issuedSessionSchema>;
