import { z } from "zod";
import { idSchema } from "../../../domain/fields.ts";
import { allowUser } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { listSessions } from "../../identity/sessions/queries.ts";
import { deviceNameBodySchema, signedInDeviceSchema } from "../../identity/sessions/schemas.ts";
import { endOwnSession, recordDevice, revokeSession } from "./sessionService.ts";

export const sessionRoutes: Route[] = [
  defineRoute({
    operationId: "listSessions",
    summary: "List the user's signed-in phones",
    method: "get",
    path: "/me/sessions",
    access: allowUser,
    response: z.object({ items: z.array(signedInDeviceSchema) }),
    handle: async ({ actor }, { db, clock }) => ({
      items: await listSessions(db, actor, clock.now()),
    }),
  }),
  defineRoute({
    operationId: "setDeviceName",
    summary: "Name the phone of the current session",
    method: "put",
    path: "/me/device-name",
    access: allowUser,
    body: deviceNameBodySchema,
    handle: ({ actor, body }, context) => recordDevice(context, actor, body),
  }),
  defineRoute({
    operationId: "revokeSession",
    summary: "Sign one of the user's phones out",
    method: "delete",
    path: "/me/sessions/{sessionId}",
    access: allowUser,
    params: z.object({ sessionId: idSchema }),
    handle: ({ actor, params }, context) => revokeSession(context, actor, params.sessionId),
  }),
  defineRoute({
    operationId: "signOut",
    summary: "End the session and remove its push token",
    method: "post",
    path: "/auth/signout",
    access: allowUser,
    handle: ({ actor }, context) => endOwnSession(context, actor, actor.sessionId),
  }),
];
