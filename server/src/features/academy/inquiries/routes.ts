import { z } from "zod";
import { academyParamsSchema, idSchema } from "../../../domain/fields.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { allowAcademyMember, allowAdult } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { createPageSchema, pageQuerySchema } from "../../../http/pagination.ts";
import {
  deletePhoneInquiry,
  getInquiryBoard,
  insertPhoneInquiry,
  listArchivedInquiries,
  listSentInquiries,
  updateInquiry,
} from "./queries.ts";
import {
  inquiryBoardPageSchema,
  inquiryChangesSchema,
  inquirySchema,
  newInquirySchema,
  phoneInquirySchema,
  sentInquirySchema,
} from "./schemas.ts";
import { sendInquiry } from "./service.ts";

export const inquiryRoutes: Route[] = [
  defineRoute({
    operationId: "sendInquiry",
    summary: "Send a consultation inquiry to a verified academy",
    method: "post",
    path: "/academies/{academyId}/inquiries",
    access: allowAdult,
    params: academyParamsSchema,
    body: newInquirySchema,
    response: z.object({ id: z.uuid() }),
    handle: ({ actor, params, body }, context) =>
      sendInquiry(context, { ...params, ...body, fromUserId: actor.userId }),
  }),

  defineRoute({
    operationId: "addPhoneInquiry",
    summary: "Record an inquiry that the academy received by phone",
    method: "post",
    path: "/academies/{academyId}/phone-inquiries",
    access: allowAcademyMember("manageInquiries"),
    params: academyParamsSchema,
    body: phoneInquirySchema,
    response: z.object({ id: z.uuid() }),
    handle: ({ actor, body }, { db, clock }) =>
      insertPhoneInquiry(db, actor.accountId, body, clock.now()),
  }),

  defineRoute({
    operationId: "deletePhoneInquiry",
    summary: "Delete an inquiry that a member recorded",
    method: "delete",
    path: "/academies/{academyId}/phone-inquiries/{inquiryId}",
    access: allowAcademyMember("manageInquiries"),
    params: academyParamsSchema.extend({ inquiryId: idSchema }),
    handle: ({ actor, params }, { db }) => deletePhoneInquiry(db, { ...actor, ...params }),
  }),

  defineRoute({
    operationId: "listSentInquiries",
    summary: "List the parent's inquiries, newest first",
    method: "get",
    path: "/me/inquiries",
    access: allowAdult,
    query: pageQuerySchema,
    response: createPageSchema(sentInquirySchema),
    handle: ({ actor, query }, { db }) => listSentInquiries(db, actor.userId, query),
  }),

  defineRoute({
    operationId: "getInquiryBoard",
    summary: "List up to `limit` unarchived inquiries of each stage, newest first",
    method: "get",
    path: "/academies/{academyId}/inquiries",
    access: allowAcademyMember("manageInquiries"),
    params: academyParamsSchema,
    query: pageQuerySchema,
    response: inquiryBoardPageSchema,
    handle: ({ actor, query }, { db }) => getInquiryBoard(db, actor.accountId, query),
  }),

  defineRoute({
    operationId: "listArchivedInquiries",
    summary: "List the academy's archived inquiries, most recently updated first",
    method: "get",
    path: "/academies/{academyId}/archived-inquiries",
    access: allowAcademyMember("manageInquiries"),
    params: academyParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(inquirySchema),
    handle: ({ actor, query }, { db }) => listArchivedInquiries(db, actor.accountId, query),
  }),

  defineRoute({
    operationId: "updateInquiry",
    summary: "Change an inquiry's stage, private note or archive flag",
    method: "patch",
    path: "/academies/{academyId}/inquiries/{inquiryId}",
    access: allowAcademyMember("manageInquiries"),
    params: academyParamsSchema.extend({ inquiryId: idSchema }),
    body: inquiryChangesSchema,
    async handle({ actor, params, body }, { db, clock }) {
      const isUpdated = await updateInquiry(db, { ...actor, ...params }, body, clock.now());
      if (!isUpdated)
        throw new ApiError("notFound", `inquiryId ${params.inquiryId} does not exist`);
    },
  }),
];
