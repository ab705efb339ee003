import { z } from "zod";
import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowUser } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { priceSelectionSchema } from "../academies/searchSchemas.ts";
import { deleteFavorite } from "./queries.ts";
import { favoriteCardSchema } from "./schemas.ts";
import { addFavorite, listFavorites } from "./service.ts";

export const favoriteRoutes: Route[] = [
  defineRoute({
    operationId: "listFavorites",
    summary: "List the user's favorite academies, newest first",
    method: "get",
    path: "/me/favorites",
    access: allowUser,
    response: z.object({ items: z.array(favoriteCardSchema) }),
    handle: async ({ actor }, { db }) => ({ items: await listFavorites(db, actor.userId) }),
  }),
  defineRoute({
    operationId: "addFavorite",
    summary: "Add an academy to the user's favorites, priced for a subject and grade band",
    method: "put",
    path: "/me/favorites/{academyId}",
    access: allowUser,
    params: academyParamsSchema,
    query: priceSelectionSchema,
    handle: ({ actor, params, query }, context) =>
      addFavorite(context, actor.userId, { academyId: params.academyId, priceSelection: query }),
  }),
  defineRoute({
    operationId: "removeFavorite",
    summary: "Remove an academy from the user's favorites",
    method: "delete",
    path: "/me/favorites/{academyId}",
    access: allowUser,
    params: academyParamsSchema,
    handle: ({ actor, params }, { db }) => deleteFavorite(db, actor.userId, params.academyId),
  }),
];
