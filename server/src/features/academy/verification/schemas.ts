import { z } from "zod";
import { academyTypeSchema } from "../../../domain/enums.ts";
import { createTextSchema, dateSchema, idSchema } from "../../../domain/fields.ts";
import { listingAddressSchema } from "../listingChanges/schemas.ts";
import { membershipSchema } from "../members/schemas.ts";

export const verificationStatusSchema = z.enum(["pending", "verified", "rejected"]);
export type VerificationStatus = z.output<typeof verificationStatusSchema>;

const reasonSchema = z
  .enum([
    "registryCheck",
    "operatorReview",
    "closed",
    "suspended",
    "unregistered",
    "mismatch",
    "declined",
    "revoked",
  ])
  .meta({ id: "VerificationReason", description: "Why a verification is pending or rejected." });
type VerificationReason = z.output<typeof reasonSchema>;
export type RejectionReason = Exclude<VerificationReason, "registryCheck" | "operatorReview">;

const newListingSchema = listingAddressSchema.extend({
  type: academyTypeSchema,
  name: createTextSchema(100),
  registrationNumber: createTextSchema(40).describe("Issued by the education office."),
});
export type NewListing = z.output<typeof newListingSchema>;

const businessShape = {
  businessNo: z.string().regex(/^\d{10}$/),
  representativeName: createTextSchema(60),
  openingDate: dateSchema,
};

export const verificationRequestSchema = z
  .object({
    academyId: idSchema.optional(),
    newListing: newListingSchema.optional(),
    ...businessShape,
  })
  .refine(({ academyId, newListing }) => (academyId === undefined) !== (newListing === undefined), {
    path: ["academyId"],
  })
  .describe("Has either academyId or newListing.");
export type VerificationRequest = z.output<typeof verificationRequestSchema>;

const verificationSchema = z
  .object({
    academyId: z.uuid().nullable(),
    academyName: z.string(),
    newListing: newListingSchema.nullable(),
    ...businessShape,
    status: verificationStatusSchema,
    reason: reasonSchema.nullable(),
    operatorNote: z.string().nullable(),
    checkedAt: z.iso.datetime().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "Verification" });
export type Verification = z.output<typeof verificationSchema>;

export const membershipListSchema = z
  .object({
    memberships: z.array(membershipSchema).describe("Oldest first."),
    verification: verificationSchema.nullable().describe("The user's pending or rejected request."),
  })
  .meta({ id: "MembershipList" });
