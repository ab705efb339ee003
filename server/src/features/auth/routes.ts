import { allowAnyone, allowUser } from "../../http/access.ts";
import { defineRoute, type Route } from "../../http/defineRoute.ts";
import { deleteSession } from "../sessions/queries.ts";
import { requestCodeSchema, signInResultSchema, verifyCodeSchema } from "./schemas.ts";
import { sendSignInCode, verifySignInCode } from "./service.ts";

export const authRoutes: Route[] = [
  defineRoute({
    operationId: "requestSignInCode",
    summary: "Mail a six-digit sign-in code",
    method: "post",
    path: "/auth/request-code",
    access: allowAnyone,
    isTransactional: false,
    body: requestCodeSchema,
    handle: (input, context) => sendSignInCode(context, input.body.email, input),
  }),
  defineRoute({
    operationId: "verifySignInCode",
    summary: "Exchange a sign-in code for a session",
    method: "post",
    path: "/auth/verify",
    access: allowAnyone,
    isTransactional: false,
    body: verifyCodeSchema,
    response: signInResultSchema,
    handle: (input, context) => verifySignInCode(context, input.body, input),
  }),
  defineRoute({
    operationId: "signOut",
    summary: "End the session and remove its push token",
    method: "post",
    path: "/auth/signout",
    access: allowUser,
    handle: ({ actor }, { db }) => deleteSession(db, actor.sessionId),
  }),
];
