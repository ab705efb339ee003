import { z } from "zod";
import { childParamsSchema } from "../../../domain/fields.ts";
import { allowGuardian } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { deleteEnrollment, deleteFeeChange } from "./queries.ts";
import {
  enrollmentChangesSchema,
  enrollmentParamsSchema,
  feeChangeParamsSchema,
  feeItemsSchema,
  newEnrollmentSchema,
} from "./schemas.ts";
import { addEnrollment, editEnrollment, saveFeeChange } from "./service.ts";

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
    summary: "Change an enrollment's academy, subject, or first and last month",
    method: "patch",
    path: "/children/{childId}/enrollments/{enrollmentId}",
    access: allowGuardian,
    params: enrollmentParamsSchema,
    body: enrollmentChangesSchema,
    handle: ({ params, body }, { db }) => editEnrollment(db, params, body),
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
    params: feeChangeParamsSchema,
    body: z.object({ items: feeItemsSchema }),
    handle: ({ params, body }, { db }) =>
      saveFeeChange(db, params, { month: params.month, items: body.items }),
  }),

  defineRoute({
    operationId: "deleteFeeChange",
    summary: "Remove a fee change, so that the earlier fees continue",
    method: "delete",
    path: "/children/{childId}/enrollments/{enrollmentId}/fee-changes/{month}",
    access: allowGuardian,
    params: feeChangeParamsSchema,
    handle: ({ params }, { db }) => deleteFeeChange(db, params, params.month),
  }),
];
