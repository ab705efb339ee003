import { z } from "zod";
import { gradeBandSchema, subjectSchema } from "../../../domain/enums.ts";
import { academyCardSchema } from "../academies/schemas.ts";

export const favoriteCardSchema = academyCardSchema
  .extend({
    priceSelection: z
      .object({
        subject: z.array(subjectSchema),
        grade: gradeBandSchema,
        min: z.int(),
        max: z.int(),
      })
      .partial()
      .describe("The selection that the favorite was saved under, which chooses its price."),
  })
  .meta({ id: "FavoriteCard" });
export type FavoriteCard = z.output<typeof favoriteCardSchema>;
