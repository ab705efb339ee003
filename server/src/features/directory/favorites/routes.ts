import { z } from "zod";
import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowUser } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { academyCardSchema } from "../academies/schemas.ts";
import { deleteFavorite } from "./queries.ts";
import { addFavorite, listFavorites } from "./service.ts";

export const favoriteRoutes: Route[] = [
  defineRoute({
    operationId: "listFavorites",
    summary: "List the user's favorite academies, newest first",
    method: "get",
    path: "/me/favorites",
    access: allowUser,
    response: z.object({ items: z.array(academyCardSchema) }),
    handle: async ({ actor }, { db }) => ({ items: await listFavorites(db, actor.userId) }),
  }),
  defineRoute({
    operationId: "addFavorite",
    summary: "Add an academy to the user's favorites",
    method: "put",
    path: "/me/favorites/{academyId}",
    access: allowUser,
    params: academyParamsSchema,
    handle: ({ actor, params }, context) => addFavorite(context, actor.userId, params.academyId),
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
