import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAcademyOwner } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { unlinkAsDirector } from "../rosterLinks/service.ts";
import { deleteRosterEntry, getRoster } from "./queries.ts";
import { rosterEntryParamsSchema } from "../rosterEntries/schemas.ts";
import {
  newRosterEntriesSchema,
  rosterEntryBodySchema,
  rosterEntryDetailSchema,
  rosterSchema,
} from "./schemas.ts";
import { addRosterEntries, editRosterEntry, getRosterEntryDetail } from "./service.ts";

export const rosterRoutes: Route[] = [
  defineRoute({
    operationId: "getRoster",
    summary: "List an academy's classes and students, with their payment status",
    method: "get",
    path: "/academies/{academyId}/roster",
    access: allowAcademyOwner,
    params: academyParamsSchema,
    response: rosterSchema,
    handle: ({ params }, { db, clock }) => getRoster(db, params.academyId, clock.now()),
  }),
  defineRoute({
    operationId: "addRosterEntries",
    summary: "Add students to the roster",
    method: "post",
    path: "/academies/{academyId}/roster",
    access: allowAcademyOwner,
    params: academyParamsSchema,
    body: newRosterEntriesSchema,
    handle: ({ params, body }, context) =>
      addRosterEntries(context, params.academyId, body.entries),
  }),
  defineRoute({
    operationId: "getRosterEntry",
    summary: "Get a student's family link and invoices",
    method: "get",
    path: "/academies/{academyId}/roster/{rosterEntryId}",
    access: allowAcademyOwner,
    params: rosterEntryParamsSchema,
    response: rosterEntryDetailSchema,
    handle: ({ params }, context) => getRosterEntryDetail(context, params),
  }),
  defineRoute({
    operationId: "updateRosterEntry",
    summary: "Edit a student's details, status, classes and fee",
    method: "put",
    path: "/academies/{academyId}/roster/{rosterEntryId}",
    access: allowAcademyOwner,
    params: rosterEntryParamsSchema,
    body: rosterEntryBodySchema,
    handle: ({ params, body }, context) =>
      editRosterEntry(context, params.academyId, { ...body, id: params.rosterEntryId }),
  }),
  defineRoute({
    operationId: "deleteRosterEntry",
    summary: "Delete a student with all of their records",
    method: "delete",
    path: "/academies/{academyId}/roster/{rosterEntryId}",
    access: allowAcademyOwner,
    params: rosterEntryParamsSchema,
    async handle({ params }, context) {
      await unlinkAsDirector(context, params);
      await deleteRosterEntry(context.db, params);
    },
  }),
];
