import { z } from "zod";
import { gradeBandSchema, subjectSchema } from "../../../domain/enums.ts";
import { academyCardSchema } from "../academies/schemas.ts";
import { searchResultSchema, searchTextSchema } from "../academies/searchSchemas.ts";
import { checkRegionFilter, regionFilterShape } from "../regions/schemas.ts";

export const suggestionQuerySchema = z
  .object({ searchText: searchTextSchema, ...regionFilterShape })
  .superRefine(checkRegionFilter);
export type SuggestionQuery = z.output<typeof suggestionQuerySchema>;

const filterSuggestionSchema = z
  .object({
    region: z
      .object({ sido: z.string(), sigungu: z.string().optional(), dong: z.string().optional() })
      .nullable()
      .describe("Null when no word names a region; the request's region then applies."),
    subjects: z.array(subjectSchema),
    grade: gradeBandSchema.nullable(),
    searchText: z.string().describe("The words that name no filter."),
    academyCount: z.int().describe("The totalCount of that search."),
  })
  .meta({ id: "FilterSuggestion", description: "The typed words, read as filters." });
export type FilterSuggestion = z.output<typeof filterSuggestionSchema>;

export const suggestionsSchema = z
  .object({
    filters: z.array(filterSuggestionSchema),
    academies: z
      .array(academyCardSchema)
      .describe("The best matches in the request's region, or in the country when it has none."),
    isSportsSchoolSearch: searchResultSchema.shape.isSportsSchoolSearch,
  })
  .meta({ id: "SearchSuggestions" });
export type Suggestions = z.output<typeof suggestionsSchema>;
