import { z } from "zod";
import { childGradeSchema, languageSchema, roleSchema } from "../../../domain/enums.ts";
import { phoneSchema } from "../../../domain/fields.ts";
import { membershipSchema } from "../../academy/members/schemas.ts";
import { neighborhoodSchema } from "../../directory/regions/schemas.ts";
import { issuedSessionSchema } from "../../identity/signIn/schemas.ts";
import { displayNameSchema } from "../../identity/users/schemas.ts";

export const profileSchema = z
  .object({
    id: z.uuid(),
    role: roleSchema,
    displayName: z.string(),
    email: z.string().nullable().describe("Null for a student who signed in with a pairing code."),
    phone: z.string().nullable(),
    language: languageSchema.describe("The language of pushes."),
    neighborhood: neighborhoodSchema.nullable(),
    pendingTermsVersion: z
      .string()
      .nullable()
      .describe("The version of the terms that the user has yet to accept."),
    children: z.array(
      z.object({
        id: z.uuid(),
        name: z.string(),
        grade: childGradeSchema,
        needsConsent: z
          .boolean()
          .describe("The child is paired, and no guardian has confirmed consent by mail."),
      }),
    ),
    guardians: z
      .array(z.object({ id: z.uuid(), displayName: z.string(), phone: z.string().nullable() }))
      .describe("The guardians of a paired student."),
  })
  .meta({ id: "Profile" });
export type Profile = z.output<typeof profileSchema>;

export const profileChangesSchema = z
  .object({
    role: roleSchema,
    displayName: displayNameSchema,
    phone: phoneSchema.nullable(),
    language: languageSchema,
    neighborhood: neighborhoodSchema,
  })
  .partial();
export type ProfileChanges = z.output<typeof profileChangesSchema>;

export const deletionQuerySchema = z.object({
  posts: z.enum(["anonymize", "delete"]).default("anonymize"),
});
export type DeletionQuery = z.output<typeof deletionQuerySchema>;

export const signInResultSchema = issuedSessionSchema
  .extend({ memberships: z.array(membershipSchema) })
  .meta({ id: "SignInResult" });
