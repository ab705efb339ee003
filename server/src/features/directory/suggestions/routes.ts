import { allowAnyone } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { suggestionQuerySchema, suggestionsSchema } from "./schemas.ts";
import { listSuggestions } from "./service.ts";

export const suggestionRoutes = [
  defineRoute({
    operationId: "listSearchSuggestions",
    summary: "Suggest filters and academies for the text that a user is typing",
    method: "get",
    path: "/academies/suggestions",
    access: allowAnyone,
    query: suggestionQuerySchema,
    response: suggestionsSchema,
    handle: ({ query }, { db }) => listSuggestions(db, query),
  }),
];
