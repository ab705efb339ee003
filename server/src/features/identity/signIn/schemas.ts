import { z } from "zod";
import { roleSchema } from "../../../domain/enums.ts";
import { displayNameSchema } from "../users/schemas.ts";

export const requestCodeSchema = z.object({
  email: z.string().trim().toLowerCase().max(254).check(z.email()),
});

const newProfileSchema = z
  .object({ role: roleSchema, displayName: displayNameSchema, hasAcceptedTerms: z.literal(true) })
  .meta({ id: "NewProfile" });

export const verifyCodeSchema = requestCodeSchema.extend({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/),
  profile: newProfileSchema
    .optional()
    .describe("Send the same code again with this field after a profileRequired error."),
});
export type CodeVerification = z.output<typeof verifyCodeSchema>;

export const issuedSessionSchema = z
  .object({ token: z.string(), userId: z.uuid(), role: roleSchema })
  .meta({ id: "IssuedSession" });
export type IssuedSession = z.output<typeof issuedSessionSchema>;
