import { z } from "zod";
import { academyRoleSchema } from "../../../domain/academyRoles.ts";
import { idSchema, instantSchema } from "../../../domain/fields.ts";

const candidateSchema = z
  .object({
    memberId: z.uuid(),
    displayName: z.string(),
    role: academyRoleSchema,
    joinedAt: instantSchema,
  })
  .meta({ id: "TransferCandidate" });
export type TransferCandidate = z.output<typeof candidateSchema>;

const successorSchema = z
  .object({
    displayName: z.string(),
    namedAt: instantSchema,
    isVerificationPending: z.boolean(),
  })
  .meta({ id: "Successor" });
export type Successor = z.output<typeof successorSchema>;

export const ownershipTransferSchema = z
  .object({
    successor: successorSchema.nullable().describe("The member whom the owner named."),
    candidates: z.array(candidateSchema).describe("Every member but the owner."),
  })
  .meta({ id: "OwnershipTransfer" });

export const successorBodySchema = z.object({ memberId: idSchema });

const ownershipOfferSchema = z
  .object({ academy: z.object({ id: z.uuid(), name: z.string() }), ownerName: z.string() })
  .meta({ id: "OwnershipOffer" });
export type OwnershipOffer = z.output<typeof ownershipOfferSchema>;

export const ownershipOfferListSchema = z.object({ items: z.array(ownershipOfferSchema) });
