import { z } from "zod";
import {
  academyParamsSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from "../../../domain/fields.ts";

export const listingAddressSchema = z.object({
  sido: createTextSchema(40),
  sigungu: createTextSchema(40, 0),
  dong: createTextSchema(40),
  roadAddress: createTextSchema(100).describe(
    "For a study room, only the road name and building number are kept.",
  ),
});
export type ListingAddress = z.output<typeof listingAddressSchema>;

export const listingChangesSchema = z
  .object({ name: createTextSchema(100), address: listingAddressSchema })
  .partial();
export type ListingChanges = z.output<typeof listingChangesSchema>;

export const changeRequestParamsSchema = academyParamsSchema.extend({ requestId: idSchema });

const changeRequestSchema = z
  .object({
    id: z.uuid(),
    field: z.enum(["name", "address"]),
    value: z.string(),
    status: z.enum(["pending", "approved", "rejected"]),
    operatorNote: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: "ListingChangeRequest" });
export type ChangeRequest = z.output<typeof changeRequestSchema>;

export const changeRequestListSchema = z.object({
  items: z.array(changeRequestSchema).describe("The latest request for each field."),
});
