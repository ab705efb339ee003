import { academyParamsSchema, idSchema } from "../../../domain/fields.ts";
import { allowAcademyMember } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { addCharge, prorateInvoice, removeInvoiceItem, waiveInvoice } from "./itemService.ts";
import { recordPayments, reversePayments } from "./paymentService.ts";
import { getMemberInvoice } from "./readService.ts";
import {
  invoiceParamsSchema,
  newChargeSchema,
  newPaymentsSchema,
  newWaiverSchema,
  paymentIdsSchema,
  prorationAcceptanceSchema,
} from "./requestSchemas.ts";
import { memberInvoiceSchema } from "./schemas.ts";

const access = allowAcademyMember("manageBilling");

export const invoiceRoutes: Route[] = [
  defineRoute({
    operationId: "getInvoice",
    summary: "Get an invoice with its items, payments and receipts",
    method: "get",
    path: "/academies/{academyId}/invoices/{invoiceId}",
    access,
    params: invoiceParamsSchema,
    response: memberInvoiceSchema,
    handle: ({ actor, params }, { db }) => getMemberInvoice(db, actor.accountId, params.invoiceId),
  }),
  defineRoute({
    operationId: "recordPayments",
    summary: "Record payments or refunds, each for a different invoice",
    method: "post",
    path: "/academies/{academyId}/payments",
    access,
    params: academyParamsSchema,
    body: newPaymentsSchema,
    response: paymentIdsSchema,
    handle: ({ actor, body }, context) => recordPayments(context, actor, body.payments),
  }),
  defineRoute({
    operationId: "reversePayments",
    summary: "Undo payments or refunds by adding their reversals",
    method: "post",
    path: "/academies/{academyId}/payment-reversals",
    access,
    params: academyParamsSchema,
    body: paymentIdsSchema,
    handle: ({ actor, body }, context) => reversePayments(context, actor, body.paymentIds),
  }),
  defineRoute({
    operationId: "addCharge",
    summary: "Add a one-time charge or opening arrears to students' invoices",
    method: "post",
    path: "/academies/{academyId}/charges",
    access,
    params: academyParamsSchema,
    body: newChargeSchema,
    handle: ({ actor, body }, context) => addCharge(context, actor, body),
  }),
  defineRoute({
    operationId: "waiveInvoice",
    summary: "Waive all or part of an invoice",
    method: "post",
    path: "/academies/{academyId}/invoices/{invoiceId}/waivers",
    access,
    params: invoiceParamsSchema,
    body: newWaiverSchema,
    handle: ({ actor, params, body }, context) =>
      waiveInvoice(context, actor, params.invoiceId, body),
  }),
  defineRoute({
    operationId: "prorateInvoice",
    summary: "Accept an invoice's proration offer",
    method: "post",
    path: "/academies/{academyId}/invoices/{invoiceId}/proration",
    access,
    params: invoiceParamsSchema,
    body: prorationAcceptanceSchema,
    handle: ({ actor, params, body }, context) =>
      prorateInvoice(context, actor, params.invoiceId, body.reductionKRW),
  }),
  defineRoute({
    operationId: "removeInvoiceItem",
    summary: "Remove a charge, arrears, a waiver or a proration from an invoice",
    method: "delete",
    path: "/academies/{academyId}/invoices/{invoiceId}/items/{itemId}",
    access,
    params: invoiceParamsSchema.extend({ itemId: idSchema }),
    handle: ({ actor, params }, context) =>
      removeInvoiceItem(context, actor, params.invoiceId, params.itemId),
  }),
];
