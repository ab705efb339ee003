import { z } from "zod";
import { idSchema } from "../../../domain/fields.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { allowUser } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { createPageSchema, pageQuerySchema } from "../../../http/pagination.ts";
import type { Session } from "../../identity/sessions/queries.ts";
import { getFamilyChildIds } from "../../identity/sessions/service.ts";
import { inboxKindSchema, type InboxKind } from "../inboxDelivery/schemas.ts";
import { countUnreadItems, listInboxItems, markItemsRead, type InboxScope } from "./queries.ts";
import { inboxFilterSchema, inboxItemSchema, unreadCountSchema } from "./schemas.ts";

const itemFilterSchema = inboxFilterSchema.extend({ itemId: idSchema.optional() });

/** A guardian reads every kind for each child. A student reads only their own notices. */
function createScope(session: Session, filter: z.output<typeof itemFilterSchema> = {}): InboxScope {
  const childIds = getFamilyChildIds(session);
  const kinds: InboxKind[] = session.role === "student" ? ["notice"] : inboxKindSchema.options;
  return {
    userId: session.userId,
    childIds: childIds.filter((childId) => !filter.childId || childId === filter.childId),
    kinds: kinds.filter((kind) => !filter.kind || kind === filter.kind),
    itemId: filter.itemId,
  };
}

export const inboxRoutes: Route[] = [
  defineRoute({
    operationId: "listInboxItems",
    summary: "List the notices, grades and reports addressed to the user's family, newest first",
    method: "get",
    path: "/me/inbox/items",
    access: allowUser,
    query: pageQuerySchema.extend(inboxFilterSchema.shape),
    response: createPageSchema(inboxItemSchema),
    handle: ({ actor, query }, { db }) => listInboxItems(db, createScope(actor, query), query),
  }),

  defineRoute({
    operationId: "getInboxItem",
    summary: "Get one inbox item",
    method: "get",
    path: "/me/inbox/items/{itemId}",
    access: allowUser,
    params: z.object({ itemId: idSchema }),
    response: inboxItemSchema,
    async handle({ actor, params }, { db }) {
      const page = await listInboxItems(db, createScope(actor, params), { limit: 1 });
      const [item] = page.items;
      if (!item) throw new ApiError("notFound", `itemId ${params.itemId} is not in the inbox`);
      return item;
    },
  }),

  defineRoute({
    operationId: "countUnreadInboxItems",
    summary: "Count the user's unread inbox items for each child that has any",
    method: "get",
    path: "/me/inbox/unread-counts",
    access: allowUser,
    response: z.object({ items: z.array(unreadCountSchema) }),
    handle: async ({ actor }, { db }) => ({
      items: await countUnreadItems(db, createScope(actor)),
    }),
  }),

  defineRoute({
    operationId: "markInboxItemsRead",
    summary: "Mark the inbox items that match the filter as read by the user",
    method: "post",
    path: "/me/inbox/read",
    access: allowUser,
    body: itemFilterSchema,
    handle: ({ actor, body }, { db }) => markItemsRead(db, createScope(actor, body)),
  }),
];
