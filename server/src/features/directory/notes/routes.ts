import { z } from "zod";
import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowUser } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { listNotes } from "./queries.ts";
import { academyNoteSchema, noteBodySchema } from "./schemas.ts";
import { saveNote } from "./service.ts";

export const academyNoteRoutes: Route[] = [
  defineRoute({
    operationId: "listAcademyNotes",
    summary: "List the user's private notes on academies, last edited first",
    method: "get",
    path: "/me/academy-notes",
    access: allowUser,
    response: z.object({ items: z.array(academyNoteSchema) }),
    handle: async ({ actor }, { db }) => ({ items: await listNotes(db, actor.userId) }),
  }),
  defineRoute({
    operationId: "saveAcademyNote",
    summary: "Save or delete the user's private note on an academy",
    method: "put",
    path: "/me/academy-notes/{academyId}",
    access: allowUser,
    params: academyParamsSchema,
    body: noteBodySchema,
    handle: ({ actor, params, body }, context) =>
      saveNote(context, { userId: actor.userId, academyId: params.academyId }, body.text),
  }),
];
