import { z } from "zod";
import { academyParamsSchema, idSchema } from "../../../domain/fields.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { allowAcademyMember } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { createPageSchema, pageQuerySchema } from "../../../http/pagination.ts";
import { findNotice, listNotices } from "./queries.ts";
import { noticeInputSchema, noticeSchema, noticeSummarySchema } from "./schemas.ts";
import { removeNotice, sendNotice } from "./service.ts";

const noticeParamsSchema = academyParamsSchema.extend({ noticeId: idSchema });

export const noticeRoutes: Route[] = [
  defineRoute({
    operationId: "sendNotice",
    summary: "Send a notice to the families of the given students",
    method: "post",
    path: "/academies/{academyId}/notices",
    access: allowAcademyMember("manageNotices"),
    params: academyParamsSchema,
    body: noticeInputSchema,
    response: z.object({
      id: z.uuid(),
      deliveredCount: z.int().describe("The recipients that have a linked family."),
    }),
    handle: ({ actor, body }, context) => sendNotice(context, actor, body),
  }),

  defineRoute({
    operationId: "listNotices",
    summary: "List the sent notices with their read counts, newest first",
    method: "get",
    path: "/academies/{academyId}/notices",
    access: allowAcademyMember("manageNotices"),
    params: academyParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(noticeSummarySchema),
    handle: ({ actor, query }, { db }) => listNotices(db, actor, query),
  }),

  defineRoute({
    operationId: "getNotice",
    summary: "Get a sent notice with its recipients",
    method: "get",
    path: "/academies/{academyId}/notices/{noticeId}",
    access: allowAcademyMember("manageNotices"),
    params: noticeParamsSchema,
    response: noticeSchema,
    async handle({ actor, params }, { db }) {
      const notice = await findNotice(db, { ...actor, ...params });
      if (!notice) throw new ApiError("notFound", `noticeId ${params.noticeId} does not exist`);
      return notice;
    },
  }),

  defineRoute({
    operationId: "deleteNotice",
    summary: "Delete a notice from every inbox",
    method: "delete",
    path: "/academies/{academyId}/notices/{noticeId}",
    access: allowAcademyMember("manageNotices"),
    params: noticeParamsSchema,
    handle: ({ actor, params }, { db }) => removeNotice(db, { ...actor, ...params }),
  }),
];
