import { allowUser } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { emailChangeRequestSchema, emailChangeSchema } from "./schemas.ts";
import { changeEmail, sendEmailChangeCodes } from "./service.ts";

export const emailChangeRoutes: Route[] = [
  defineRoute({
    operationId: "requestEmailChangeCodes",
    summary: "Mail one code to the user's current address and one to the new address",
    method: "post",
    path: "/me/email/codes",
    access: allowUser,
    isTransactional: false,
    body: emailChangeRequestSchema,
    handle: ({ actor: { userId }, body, language }, context) =>
      sendEmailChangeCodes(context, { userId, language }, body.newEmail),
  }),
  defineRoute({
    operationId: "changeEmail",
    summary: "Change the user's mail address with the codes of both addresses",
    method: "put",
    path: "/me/email",
    access: allowUser,
    isTransactional: false,
    body: emailChangeSchema,
    handle: ({ actor: { userId }, body, language }, context) =>
      changeEmail(context, { userId, language }, body),
  }),
];
