import { z } from "zod";
import { dateSchema } from "../../../domain/fields.ts";
import { allowAcademyMember } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { rosterEntryParamsSchema, statusChangeSchema } from "../rosterEntries/schemas.ts";
import {
  feeChangeBodySchema,
  feeChangeSchema,
  feePreviewSchema,
  settlementSchema,
  studentFeesSchema,
} from "./feeSchemas.ts";
import { listStudentFees, previewStudentFee, saveStudentFee } from "./feeService.ts";
import { previewEnrollmentDate, previewSettlement } from "./settlementService.ts";

const access = allowAcademyMember("manageBilling");

export const studentRoutes: Route[] = [
  defineRoute({
    operationId: "listStudentFees",
    summary: "List a student's current fee and its scheduled changes",
    method: "get",
    path: "/academies/{academyId}/roster/{rosterEntryId}/fees",
    access,
    params: rosterEntryParamsSchema,
    response: studentFeesSchema,
    handle: ({ actor, params }, context) =>
      listStudentFees(context, actor.accountId, params.rosterEntryId),
  }),
  defineRoute({
    operationId: "previewStudentFee",
    summary: "List the issued invoices that a fee would change",
    method: "post",
    path: "/academies/{academyId}/roster/{rosterEntryId}/fees/preview",
    access,
    isTransactional: false,
    params: rosterEntryParamsSchema,
    body: feeChangeSchema,
    response: feePreviewSchema,
    handle: ({ actor, params, body }, context) =>
      previewStudentFee(context, actor.accountId, params.rosterEntryId, body),
  }),
  defineRoute({
    operationId: "saveStudentFee",
    summary: "Replace a student's tuition, extras and discounts from a month on",
    method: "put",
    path: "/academies/{academyId}/roster/{rosterEntryId}/fees",
    access,
    params: rosterEntryParamsSchema,
    body: feeChangeBodySchema,
    handle: ({ actor, params, body }, context) =>
      saveStudentFee(context, actor, params.rosterEntryId, body),
  }),
  defineRoute({
    operationId: "previewEnrollmentDate",
    summary: "List the issued invoices that another enrollment date would change",
    method: "get",
    path: "/academies/{academyId}/roster/{rosterEntryId}/enrollment-date-preview",
    access,
    params: rosterEntryParamsSchema,
    query: z.object({ enrolledOn: dateSchema }),
    response: feePreviewSchema,
    handle: ({ actor, params, query }, context) =>
      previewEnrollmentDate(context, actor.accountId, { ...params, ...query }),
  }),
  defineRoute({
    operationId: "previewSettlement",
    summary: "Show the voids, the credit and the refund that a status change would cause",
    method: "get",
    path: "/academies/{academyId}/roster/{rosterEntryId}/settlement",
    access,
    params: rosterEntryParamsSchema,
    query: statusChangeSchema.pick({ status: true, fromDate: true }),
    response: settlementSchema,
    handle: ({ actor, params, query }, context) =>
      previewSettlement(context, actor.accountId, {
        ...query,
        rosterEntryId: params.rosterEntryId,
      }),
  }),
];
