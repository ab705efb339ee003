import { z } from "zod";
import { childParamsSchema, dateSchema, idSchema } from "../../../domain/fields.ts";
import { allowGuardian } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { deletePaidMonth } from "./feeQueries.ts";
import {
  markMonthPaid,
  removeFeeChange,
  removeOneTimeCost,
  saveFeeChange,
  saveOneTimeCost,
} from "./feeService.ts";
import { deleteEnrollment } from "./queries.ts";
import {
  enrollmentChangesSchema,
  enrollmentMonthParamsSchema,
  enrollmentParamsSchema,
  feeChangeBodySchema,
  newEnrollmentSchema,
  oneTimeCostSchema,
} from "./schemas.ts";
import { addEnrollment, editEnrollment } from "./service.ts";

export const enrollmentRoutes = [
  defineRoute({
    operationId: "createEnrollment",
    summary: "Record an academy that a child attends, with its fees",
    method: "post",
    path: "/children/{childId}/enrollments",
    access: allowGuardian,
    params: childParamsSchema,
    body: newEnrollmentSchema,
    handle: ({ params, body }, context) => addEnrollment(context, params.childId, body),
  }),

  defineRoute({
    operationId: "updateEnrollment",
    summary: "Change an enrollment's academy, subject, months, weekly times or payment day",
    method: "patch",
    path: "/children/{childId}/enrollments/{enrollmentId}",
    access: allowGuardian,
    params: enrollmentParamsSchema,
    body: enrollmentChangesSchema,
    handle: ({ params, body }, context) => editEnrollment(context, params, body),
  }),

  defineRoute({
    operationId: "deleteEnrollment",
    summary: "Delete an enrollment and its fee history",
    method: "delete",
    path: "/children/{childId}/enrollments/{enrollmentId}",
    access: allowGuardian,
    params: enrollmentParamsSchema,
    handle: ({ params }, { db }) => deleteEnrollment(db, params),
  }),

  defineRoute({
    operationId: "saveFeeChange",
    summary: "Set an enrollment's fees from a month until its next change",
    method: "put",
    path: "/children/{childId}/enrollments/{enrollmentId}/fee-changes/{month}",
    access: allowGuardian,
    params: enrollmentMonthParamsSchema,
    body: feeChangeBodySchema,
    handle: ({ params, body }, { db }) => saveFeeChange(db, params, body),
  }),

  defineRoute({
    operationId: "deleteFeeChange",
    summary: "Remove a fee change, so that the earlier fees continue",
    method: "delete",
    path: "/children/{childId}/enrollments/{enrollmentId}/fee-changes/{month}",
    access: allowGuardian,
    params: enrollmentMonthParamsSchema,
    query: z.object({
      oneTimeCosts: z
        .enum(["keep", "delete"])
        .optional()
        .describe("Those of the same month. Kept by default."),
    }),
    handle: ({ params, query }, { db }) =>
      removeFeeChange(db, params, { includesOneTimeCosts: query.oneTimeCosts === "delete" }),
  }),

  defineRoute({
    operationId: "saveOneTimeCost",
    summary: "Add a cost of one month, or replace the one with the same id",
    method: "post",
    path: "/children/{childId}/enrollments/{enrollmentId}/one-time-costs",
    access: allowGuardian,
    params: enrollmentParamsSchema,
    body: oneTimeCostSchema,
    handle: ({ params, body }, { db }) => saveOneTimeCost(db, params, body),
  }),

  defineRoute({
    operationId: "deleteOneTimeCost",
    summary: "Delete a one-time cost",
    method: "delete",
    path: "/children/{childId}/enrollments/{enrollmentId}/one-time-costs/{costId}",
    access: allowGuardian,
    params: enrollmentParamsSchema.extend({ costId: idSchema }),
    handle: ({ params }, { db }) => removeOneTimeCost(db, params, params.costId),
  }),

  defineRoute({
    operationId: "markMonthPaid",
    summary: "Mark an enrollment's fees of one month as paid",
    method: "put",
    path: "/children/{childId}/enrollments/{enrollmentId}/paid-months/{month}",
    access: allowGuardian,
    params: enrollmentMonthParamsSchema,
    body: z.object({ paidOn: dateSchema }),
    handle: ({ actor, params, body }, { db }) =>
      markMonthPaid(db, params, { paidOn: body.paidOn, userId: actor.userId }),
  }),

  defineRoute({
    operationId: "unmarkMonthPaid",
    summary: "Mark an enrollment's fees of one month as due again",
    method: "delete",
    path: "/children/{childId}/enrollments/{enrollmentId}/paid-months/{month}",
    access: allowGuardian,
    params: enrollmentMonthParamsSchema,
    handle: ({ params }, { db }) => deletePaidMonth(db, params),
  }),
];
