import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAcademyMember } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { rosterEntryParamsSchema } from "../rosterEntries/schemas.ts";
import {
  newRosterEntriesSchema,
  rosterEntryChangesSchema,
  rosterEntryDetailSchema,
  rosterSchema,
} from "./schemas.ts";
import {
  addRosterEntries,
  editRosterEntry,
  getMemberRoster,
  getRosterEntryDetail,
  removeRosterEntry,
} from "./service.ts";

export const rosterRoutes: Route[] = [
  defineRoute({
    operationId: "getRoster",
    summary: "List an academy's classes and students, with their payment status",
    method: "get",
    path: "/academies/{academyId}/roster",
    access: allowAcademyMember("readRoster"),
    params: academyParamsSchema,
    response: rosterSchema,
    handle: ({ actor }, context) => getMemberRoster(context, actor),
  }),
  defineRoute({
    operationId: "addRosterEntries",
    summary: "Add students to the roster",
    method: "post",
    path: "/academies/{academyId}/roster",
    access: allowAcademyMember("manageRoster"),
    params: academyParamsSchema,
    body: newRosterEntriesSchema,
    handle: ({ actor, body }, context) => addRosterEntries(context, actor, body.entries),
  }),
  defineRoute({
    operationId: "getRosterEntry",
    summary: "Get a student's family link and invoices",
    method: "get",
    path: "/academies/{academyId}/roster/{rosterEntryId}",
    access: allowAcademyMember("readRoster"),
    params: rosterEntryParamsSchema,
    response: rosterEntryDetailSchema,
    handle: ({ actor, params }, context) =>
      getRosterEntryDetail(context, actor, params.rosterEntryId),
  }),
  defineRoute({
    operationId: "updateRosterEntry",
    summary: "Edit a student's details, status, classes and fee",
    method: "patch",
    path: "/academies/{academyId}/roster/{rosterEntryId}",
    access: allowAcademyMember("manageRoster"),
    params: rosterEntryParamsSchema,
    body: rosterEntryChangesSchema,
    handle: ({ actor, params, body }, context) =>
      editRosterEntry(context, actor, { ...body, id: params.rosterEntryId }),
  }),
  defineRoute({
    operationId: "deleteRosterEntry",
    summary: "Delete a student with all of their records",
    method: "delete",
    path: "/academies/{academyId}/roster/{rosterEntryId}",
    access: allowAcademyMember("manageRoster"),
    params: rosterEntryParamsSchema,
    handle: ({ actor, params }, context) => removeRosterEntry(context, actor, params.rosterEntryId),
  }),
];
