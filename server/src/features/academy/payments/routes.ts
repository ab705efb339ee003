import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAcademyOwner } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import {
  invoiceStatusChangeSchema,
  reminderPreviewSchema,
  reminderResultSchema,
  reminderSelectionSchema,
} from "./schemas.ts";
import { previewReminders, sendReminders, setInvoiceStatus } from "./service.ts";

export const paymentRoutes: Route[] = [
  defineRoute({
    operationId: "setInvoiceStatus",
    summary: "Mark invoices paid, waived or unpaid",
    method: "put",
    path: "/academies/{academyId}/invoices/status",
    access: allowAcademyOwner,
    params: academyParamsSchema,
    body: invoiceStatusChangeSchema,
    handle: ({ params, body }, context) => setInvoiceStatus(context, params.academyId, body),
  }),
  defineRoute({
    operationId: "previewPaymentReminders",
    summary: "List the reminders that a send would deliver, and the students that it would skip",
    method: "post",
    path: "/academies/{academyId}/payment-reminders/preview",
    access: allowAcademyOwner,
    isTransactional: false,
    params: academyParamsSchema,
    body: reminderSelectionSchema,
    response: reminderPreviewSchema,
    handle: ({ params, body, language }, context) =>
      previewReminders(context, params.academyId, body.rosterEntryIds, language),
  }),
  defineRoute({
    operationId: "sendPaymentReminders",
    summary: "Remind guardians of unpaid invoices, at most once for each student and Seoul day",
    method: "post",
    path: "/academies/{academyId}/payment-reminders",
    access: allowAcademyOwner,
    params: academyParamsSchema,
    body: reminderSelectionSchema,
    response: reminderResultSchema,
    handle: ({ params, body }, context) =>
      sendReminders(context, params.academyId, body.rosterEntryIds),
  }),
];
