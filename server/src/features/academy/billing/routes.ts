import { z } from "zod";
import { academyParamsSchema, monthSchema } from "../../../domain/fields.ts";
import { allowAcademyMember } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { familyRoutes } from "./familyRoutes.ts";
import { invoiceRoutes } from "./invoiceRoutes.ts";
import { getBillingMonth } from "./readService.ts";
import {
  reminderPreviewSchema,
  reminderResultSchema,
  reminderSelectionSchema,
} from "./reminderSchemas.ts";
import { previewReminders, sendReminders } from "./reminderService.ts";
import { billingMonthSchema, billingSettingsSchema } from "./schemas.ts";
import { getBillingSettings } from "./settingsQueries.ts";
import { editBillingSettings } from "./settingsService.ts";
import { studentRoutes } from "./studentRoutes.ts";

const access = allowAcademyMember("manageBilling");

export const billingRoutes: Route[] = [
  ...familyRoutes,
  ...invoiceRoutes,
  ...studentRoutes,
  defineRoute({
    operationId: "getBillingMonth",
    summary: "Get a month's billed students, and the totals of six months",
    method: "get",
    path: "/academies/{academyId}/billing",
    access,
    params: academyParamsSchema,
    query: z.object({ month: monthSchema }),
    response: billingMonthSchema,
    handle: ({ actor, query }, context) => getBillingMonth(context, actor.accountId, query.month),
  }),
  defineRoute({
    operationId: "getBillingSettings",
    summary: "Get the bank account, the teaching period and the automatic reminder",
    method: "get",
    path: "/academies/{academyId}/billing/settings",
    access,
    params: academyParamsSchema,
    response: billingSettingsSchema,
    handle: ({ actor }, { db }) => getBillingSettings(db, actor.accountId),
  }),
  defineRoute({
    operationId: "updateBillingSettings",
    summary: "Edit the billing settings",
    method: "patch",
    path: "/academies/{academyId}/billing/settings",
    access,
    params: academyParamsSchema,
    body: billingSettingsSchema.partial(),
    handle: ({ actor, body }, context) => editBillingSettings(context, actor, body),
  }),
  defineRoute({
    operationId: "previewPaymentReminders",
    summary: "List the reminders that a send would deliver, and the students that it would skip",
    method: "post",
    path: "/academies/{academyId}/payment-reminders/preview",
    access,
    isTransactional: false,
    params: academyParamsSchema,
    body: reminderSelectionSchema,
    response: reminderPreviewSchema,
    handle: ({ actor, body, language }, context) =>
      previewReminders(context, actor.accountId, body, language),
  }),
  defineRoute({
    operationId: "sendPaymentReminders",
    summary: "Remind guardians of unpaid invoices, at most once for each student and Seoul day",
    method: "post",
    path: "/academies/{academyId}/payment-reminders",
    access,
    params: academyParamsSchema,
    body: reminderSelectionSchema,
    response: reminderResultSchema,
    handle: ({ actor, body }, context) => sendReminders(context, actor, body),
  }),
];
