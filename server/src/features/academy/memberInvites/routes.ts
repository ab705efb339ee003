import { z } from "zod";
import { academyParamsSchema, idSchema } from "../../../domain/fields.ts";
import { allowAcademyMember, allowAdult } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { codeBodySchema, issuedCodeSchema } from "../../identity/codes/singleUseCodes.ts";
import { memberFieldsSchema } from "../members/schemas.ts";
import { inviteParamsSchema, memberInvitePreviewSchema } from "./schemas.ts";
import {
  acceptMemberInvite,
  issueMemberInvite,
  previewMemberInvite,
  replaceMemberInviteCode,
  revokeMemberInvite,
} from "./service.ts";

// Routes that issue or read a code are not transactional: see generateCode and consumeThrottle.
export const memberInviteRoutes: Route[] = [
  defineRoute({
    operationId: "issueMemberInvite",
    summary: "Invite a manager or an instructor",
    method: "post",
    path: "/academies/{academyId}/member-invites",
    access: allowAcademyMember("manageMembers"),
    isTransactional: false,
    params: academyParamsSchema,
    body: memberFieldsSchema.extend({ id: idSchema.describe("A retry repeats it.") }),
    response: issuedCodeSchema,
    handle: ({ actor, body }, context) => issueMemberInvite(context, actor, body),
  }),
  defineRoute({
    operationId: "replaceMemberInviteCode",
    summary: "Replace the code of an unused member invite",
    method: "post",
    path: "/academies/{academyId}/member-invites/{inviteId}/code",
    access: allowAcademyMember("manageMembers"),
    isTransactional: false,
    params: inviteParamsSchema,
    response: issuedCodeSchema,
    handle: ({ actor, params }, context) =>
      replaceMemberInviteCode(context, actor, params.inviteId),
  }),
  defineRoute({
    operationId: "revokeMemberInvite",
    summary: "Revoke an unused member invite",
    method: "delete",
    path: "/academies/{academyId}/member-invites/{inviteId}",
    access: allowAcademyMember("manageMembers"),
    params: inviteParamsSchema,
    handle: ({ actor, params }, context) => revokeMemberInvite(context, actor, params.inviteId),
  }),
  defineRoute({
    operationId: "previewMemberInvite",
    summary: "Read the academy and role of a member invite code, without using it",
    method: "post",
    path: "/me/member-invite-preview",
    access: allowAdult,
    isTransactional: false,
    body: codeBodySchema,
    response: memberInvitePreviewSchema,
    handle: ({ actor, body }, context) => previewMemberInvite(context, actor.userId, body.code),
  }),
  defineRoute({
    operationId: "acceptMemberInvite",
    summary: "Join the academy of a member invite code",
    method: "post",
    path: "/me/memberships",
    access: allowAdult,
    isTransactional: false,
    body: codeBodySchema,
    response: z.object({ academyId: z.uuid() }),
    handle: ({ actor, body }, context) => acceptMemberInvite(context, actor.userId, body.code),
  }),
];
