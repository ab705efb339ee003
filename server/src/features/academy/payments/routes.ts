import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAcademyMember } from "../../../http/access.ts";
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
    access: allowAcademyMember("manageBilling"),
    params: academyParamsSchema,
    body: invoiceStatusChangeSchema,
    handle: ({ actor, body }, context) => setInvoiceStatus(context, actor, body),
  }),
  defineRoute({
    operationId: "previewPaymentReminders",
    summary: "List the reminders that a send would deliver, and the students that it would skip",
    method: "post",
    path: "/academies/{academyId}/payment-reminders/preview",
    access: allowAcademyMember("manageBilling"),
    isTransactional: false,
    params: academyParamsSchema,
    body: reminderSelectionSchema,
    response: reminderPreviewSchema,
    handle: ({ actor, body, language }, context) =>
      previewReminders(context, actor.accountId, body.rosterEntryIds, language),
  }),
  defineRoute({
    operationId: "sendPaymentReminders",
    summary: "Remind guardians of unpaid invoices, at most once for each student and Seoul day",
    method: "post",
    path: "/academies/{academyId}/payment-reminders",
    access: allowAcademyMember("manageBilling"),
    params: academyParamsSchema,
    body: reminderSelectionSchema,
    response: reminderResultSchema,
    handle: ({ actor, body }, context) => sendReminders(context, actor, body.rosterEntryIds),
  }),
];
