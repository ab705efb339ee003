import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAdult, allowGuestOrUser } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { pageQuerySchema } from "../../../http/pagination.ts";
import { createdPostSchema, postBodySchema } from "../posts/schemas.ts";
import { questionPageSchema } from "./schemas.ts";
import { createQuestion, listQuestions } from "./service.ts";

export const questionRoutes: Route[] = [
  defineRoute({
    operationId: "listQuestions",
    summary: "List an academy's questions, newest first",
    method: "get",
    path: "/academies/{academyId}/questions",
    access: allowGuestOrUser,
    params: academyParamsSchema,
    query: pageQuerySchema,
    response: questionPageSchema,
    handle: ({ actor, params, query }, context) =>
      listQuestions(context, actor, params.academyId, query),
  }),
  defineRoute({
    operationId: "createQuestion",
    summary: "Ask a public question about an academy",
    method: "post",
    path: "/academies/{academyId}/questions",
    access: allowAdult,
    params: academyParamsSchema,
    body: postBodySchema,
    response: createdPostSchema,
    handle: ({ actor, params, body }, context) =>
      createQuestion(context, actor, params.academyId, body.text),
  }),
];
