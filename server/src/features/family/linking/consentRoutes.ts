import { z } from "zod";
import { childParamsSchema } from "../../../domain/fields.ts";
import { allowGuardian } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { mailCodeSchema } from "../../identity/signIn/schemas.ts";
import { confirmConsent, sendConsentCode } from "./consentService.ts";

export const consentRoutes: Route[] = [
  defineRoute({
    operationId: "requestConsentCode",
    summary: "Mail the consent text and its code to the guardian",
    method: "post",
    path: "/children/{childId}/consent-code",
    access: allowGuardian,
    isTransactional: false,
    params: childParamsSchema,
    handle: ({ params, actor, language }, context) =>
      sendConsentCode(context, { ...params, userId: actor.userId }, language),
  }),
  defineRoute({
    operationId: "confirmGuardianConsent",
    summary: "Record the guardian's consent with the mailed code",
    method: "put",
    path: "/children/{childId}/consent",
    access: allowGuardian,
    isTransactional: false,
    params: childParamsSchema,
    body: z.object({ code: mailCodeSchema }),
    handle: ({ params, actor, body }, context) =>
      confirmConsent(context, { ...params, userId: actor.userId }, body.code),
  }),
];
