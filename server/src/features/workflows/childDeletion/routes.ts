import { childParamsSchema } from "../../../domain/fields.ts";
import { allowGuardian } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { unlinkFromAllRosters } from "../../academy/rosterLinks/unlinkService.ts";
import { lockChild, removeChild } from "../../family/children/service.ts";

export const childDeletionRoutes = [
  defineRoute({
    operationId: "deleteChild",
    summary: "Delete a child and their records, as the primary guardian",
    method: "delete",
    path: "/children/{childId}",
    access: allowGuardian,
    params: childParamsSchema,
    async handle({ actor, params: { childId } }, context) {
      await lockChild(context, childId);
      await unlinkFromAllRosters(context, actor, childId);
      await removeChild(context, actor.userId, childId);
    },
  }),
];
