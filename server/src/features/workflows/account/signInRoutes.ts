import { allowAnyone } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { replacePairedPhone } from "../../family/linking/pairingService.ts";
import { listMemberships } from "../../academy/members/service.ts";
import { requestCodeSchema, verifyCodeSchema } from "../../identity/signIn/schemas.ts";
import { sendSignInCode, verifySignInCode } from "../../identity/signIn/service.ts";
import { signInResultSchema } from "./schemas.ts";

export const signInRoutes: Route[] = [
  defineRoute({
    operationId: "requestSignInCode",
    summary: "Mail a six-digit sign-in code",
    method: "post",
    path: "/auth/request-code",
    access: allowAnyone,
    isTransactional: false,
    body: requestCodeSchema,
    handle: (input, context) => sendSignInCode(context, input.body, input),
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
    async handle(input, context) {
      const session = await verifySignInCode(context, input.body, input);
      if (session.role === "student") await replacePairedPhone(context, session.token);
      return { ...session, memberships: await listMemberships(context.db, session.userId) };
    },
  }),
];
