import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAcademyMember } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { memberFieldsSchema, memberListSchema, memberParamsSchema } from "./schemas.ts";
import { leaveAcademy, listMembers, removeStaffMember, updateStaffMember } from "./staffService.ts";

/** Every role has readRoster. */
const allowAnyMember = allowAcademyMember("readRoster");

export const memberRoutes: Route[] = [
  defineRoute({
    operationId: "listMembers",
    summary: "List an academy's members and unused invites",
    method: "get",
    path: "/academies/{academyId}/members",
    access: allowAnyMember,
    params: academyParamsSchema,
    response: memberListSchema,
    handle: ({ actor }, context) => listMembers(context, actor),
  }),
  defineRoute({
    operationId: "updateMember",
    summary: "Change a manager's or an instructor's name, role or classes",
    method: "patch",
    path: "/academies/{academyId}/members/{memberId}",
    access: allowAcademyMember("manageMembers"),
    params: memberParamsSchema,
    body: memberFieldsSchema.partial(),
    handle: ({ actor, params, body }, context) =>
      updateStaffMember(context, actor, params.memberId, body),
  }),
  defineRoute({
    operationId: "removeMember",
    summary: "End a manager's or an instructor's membership",
    method: "delete",
    path: "/academies/{academyId}/members/{memberId}",
    access: allowAcademyMember("manageMembers"),
    params: memberParamsSchema,
    handle: ({ actor, params }, context) => removeStaffMember(context, actor, params.memberId),
  }),
  defineRoute({
    operationId: "leaveAcademy",
    summary: "End the caller's own membership",
    method: "delete",
    path: "/academies/{academyId}/membership",
    access: allowAnyMember,
    params: academyParamsSchema,
    handle: ({ actor }, context) => leaveAcademy(context, actor),
  }),
];
