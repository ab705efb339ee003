import { z } from "zod";
import { childParamsSchema, idSchema } from "../../../domain/fields.ts";
import { allowGuardian } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { listFamilyInvoices } from "./readQueries.ts";
import { getFamilyInvoice } from "./readService.ts";
import { familyInvoiceSchema, invoiceDetailSchema } from "./schemas.ts";

export const familyRoutes: Route[] = [
  defineRoute({
    operationId: "listFamilyInvoices",
    summary: "List a child's invoices from linked academies, newest first",
    method: "get",
    path: "/children/{childId}/invoices",
    access: allowGuardian,
    params: childParamsSchema,
    response: z.object({ items: z.array(familyInvoiceSchema) }),
    handle: async ({ params }, { db }) => ({ items: await listFamilyInvoices(db, params.childId) }),
  }),
  defineRoute({
    operationId: "getFamilyInvoice",
    summary: "Get a child's invoice with its items, payments and receipts",
    method: "get",
    path: "/children/{childId}/invoices/{invoiceId}",
    access: allowGuardian,
    params: childParamsSchema.extend({ invoiceId: idSchema }),
    response: invoiceDetailSchema,
    handle: ({ params }, { db }) => getFamilyInvoice(db, params.childId, params.invoiceId),
  }),
];
