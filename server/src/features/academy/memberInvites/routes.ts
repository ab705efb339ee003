import { z } from "zod";
import { allowAcademyMember, allowAdult } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { codeBodySchema, issuedCodeSchema } from "../../identity/codes/singleUseCodes.ts";
import { memberFieldsSchema } from "../members/schemas.ts";
import { inviteParamsSchema, memberInvitePreviewSchema } from "./schemas.ts";
import {
  acceptMemberInvite,
  issueMemberInvite,
  previewMemberInvite,
  revokeMemberInvite,
} from "./service.ts";

// Routes that issue or read a code are not transactional: see generateCode and consumeThrottle.
export const memberInviteRoutes: Route[] = [
  defineRoute({
    operationId: "issueMemberInvite",
    summary: "Invite a manager or an instructor, or replace that invite's code",
    method: "put",
    path: "/academies/{academyId}/member-invites/{inviteId}",
    access: allowAcademyMember("manageMembers"),
    isTransactional: false,
    params: inviteParamsSchema,
    body: memberFieldsSchema,
    response: issuedCodeSchema,
    handle: ({ actor, params, body }, context) =>
      issueMemberInvite(context, actor, { ...body, id: params.inviteId }),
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
