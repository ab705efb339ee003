import { z } from "zod";
import { instantSchema } from "../../../domain/fields.ts";
import { pageQuerySchema } from "../../../http/pagination.ts";

const changeCategorySchema = z
  .enum(["money", "students", "members", "academy"])
  .meta({ id: "ChangeCategory" });
export type ChangeCategory = z.output<typeof changeCategorySchema>;

export const changeQuerySchema = pageQuerySchema.extend({
  category: changeCategorySchema.optional(),
});
export type ChangeQuery = z.output<typeof changeQuerySchema>;

export const changeSchema = z
  .object({
    id: z.string(),
    category: changeCategorySchema,
    title: z.string().describe("What happened, in the language of Accept-Language."),
    detail: z.string().nullable().describe("Amounts, months or roles, one change on each line."),
    actorName: z.string().nullable().describe("Null for the operator."),
    createdAt: instantSchema,
  })
  .meta({ id: "Change" });
export type Change = z.output<typeof changeSchema>;
