import { allowAnyone } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { replacePairedPhone } from "../../family/linking/pairingService.ts";
import { findOwnedAcademy } from "../../academy/verification/ownershipQueries.ts";
import { signInResultSchema } from "./schemas.ts";
import { requestCodeSchema, verifyCodeSchema } from "../../identity/signIn/schemas.ts";
import { sendSignInCode, verifySignInCode } from "../../identity/signIn/service.ts";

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
      return { ...session, ownedAcademy: await findOwnedAcademy(context.db, session.userId) };
    },
  }),
];
