import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAcademyMember } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { rosterEntryParamsSchema, statusChangeSchema } from "../rosterEntries/schemas.ts";
import { changeRosterClasses } from "./classService.ts";
import {
  classChangeSchema,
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
import { changeRosterStatus } from "./statusService.ts";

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
    operationId: "changeRosterStatus",
    summary: "Pause, withdraw or resume a student from a date, replacing any later change",
    method: "put",
    path: "/academies/{academyId}/roster/{rosterEntryId}/status",
    access: allowAcademyMember("manageRoster"),
    params: rosterEntryParamsSchema,
    body: statusChangeSchema,
    handle: ({ actor, params, body }, context) =>
      changeRosterStatus(context, actor, { ...body, rosterEntryId: params.rosterEntryId }),
  }),
  defineRoute({
    operationId: "changeRosterClasses",
    summary: "Add students to classes and remove them from others, from a date",
    method: "post",
    path: "/academies/{academyId}/class-changes",
    access: allowAcademyMember("manageRoster"),
    params: academyParamsSchema,
    body: classChangeSchema,
    handle: ({ actor, body }, context) => changeRosterClasses(context, actor, body),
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
