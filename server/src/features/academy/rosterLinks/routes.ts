import { z } from "zod";
import { academyParamsSchema, childParamsSchema, idSchema } from "../../../domain/fields.ts";
import { allowAcademyMember, allowAdult, allowGuardian } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { codeBodySchema, issuedCodeSchema } from "../../identity/codes/singleUseCodes.ts";
import { rosterEntryParamsSchema } from "../rosterEntries/schemas.ts";
import { listPendingInvites } from "./inviteQueries.ts";
import { issueRosterInvites } from "./inviteService.ts";
import { listRosterLinks } from "./queries.ts";
import {
  inviteRequestSchema,
  issuedRosterInviteSchema,
  pendingRosterInviteSchema,
  rosterInviteSchema,
  rosterLinkSchema,
} from "./schemas.ts";
import {
  acceptRosterInvite,
  issueRosterInvite,
  previewRosterInvite,
  revokeRosterInvite,
} from "./service.ts";
import { unlinkAsGuardian, unlinkAsMember } from "./unlinkService.ts";

// Routes that issue or read a code are not transactional: a code must not be stored as an
// idempotent response, and a refused attempt must stay counted by its throttle.
export const rosterLinkRoutes: Route[] = [
  defineRoute({
    operationId: "listRosterInvites",
    summary: "List the roster entries that have a valid invite code, with its latest expiry",
    method: "get",
    path: "/academies/{academyId}/roster-invites",
    access: allowAcademyMember("manageRoster"),
    params: academyParamsSchema,
    response: z.object({ items: z.array(pendingRosterInviteSchema) }),
    handle: async ({ actor }, { db, clock }) => ({
      items: await listPendingInvites(db, actor.accountId, clock.now()),
    }),
  }),
  defineRoute({
    operationId: "issueRosterInvites",
    summary: "Issue an additional invite code for each of the entries that is not linked",
    method: "post",
    path: "/academies/{academyId}/roster-invites",
    access: allowAcademyMember("manageRoster"),
    isTransactional: false,
    params: academyParamsSchema,
    body: inviteRequestSchema,
    response: z.object({ items: z.array(issuedRosterInviteSchema) }),
    handle: async ({ actor, body }, context) => ({
      items: await issueRosterInvites(context, actor, body.rosterEntryIds),
    }),
  }),
  defineRoute({
    operationId: "issueRosterInvite",
    summary: "Issue a code that links a roster entry to a child",
    method: "post",
    path: "/academies/{academyId}/roster/{rosterEntryId}/invite",
    access: allowAcademyMember("manageRoster"),
    isTransactional: false,
    params: rosterEntryParamsSchema,
    response: issuedCodeSchema,
    handle: ({ actor, params }, context) => issueRosterInvite(context, { ...actor, ...params }),
  }),
  defineRoute({
    operationId: "revokeRosterInvite",
    summary: "Revoke a roster entry's unused invite codes",
    method: "delete",
    path: "/academies/{academyId}/roster/{rosterEntryId}/invite",
    access: allowAcademyMember("manageRoster"),
    params: rosterEntryParamsSchema,
    handle: ({ actor, params }, context) => revokeRosterInvite(context, { ...actor, ...params }),
  }),
  defineRoute({
    operationId: "unlinkRosterEntry",
    summary: "Unlink a roster entry from its family",
    method: "delete",
    path: "/academies/{academyId}/roster/{rosterEntryId}/link",
    access: allowAcademyMember("manageRoster"),
    params: rosterEntryParamsSchema,
    handle: ({ actor, params }, context) => unlinkAsMember(context, actor, params.rosterEntryId),
  }),
  defineRoute({
    operationId: "previewRosterInvite",
    summary: "Read the academy and student of an invite code, without using it",
    method: "post",
    path: "/me/roster-invite-preview",
    access: allowAdult,
    isTransactional: false,
    body: codeBodySchema,
    response: rosterInviteSchema,
    handle: ({ body, actor }, context) =>
      previewRosterInvite(context, { code: body.code, userId: actor.userId }),
  }),
  defineRoute({
    operationId: "acceptRosterInvite",
    summary: "Link a child to the roster entry of an invite code",
    method: "post",
    path: "/children/{childId}/roster-links",
    access: allowGuardian,
    isTransactional: false,
    params: childParamsSchema,
    body: codeBodySchema,
    handle: ({ params, body, actor }, context) =>
      acceptRosterInvite(context, params.childId, { code: body.code, userId: actor.userId }),
  }),
  defineRoute({
    operationId: "listRosterLinks",
    summary: "List the academies that the caller's children are linked to, with what is due",
    method: "get",
    path: "/me/roster-links",
    access: allowAdult,
    response: z.object({ items: z.array(rosterLinkSchema) }),
    handle: async ({ actor }, { db, clock }) => ({
      items: await listRosterLinks(db, actor.childIds, clock.now()),
    }),
  }),
  defineRoute({
    operationId: "deleteRosterLink",
    summary: "Unlink a child from an academy's roster entry",
    method: "delete",
    path: "/children/{childId}/roster-links/{rosterEntryId}",
    access: allowGuardian,
    params: childParamsSchema.extend({ rosterEntryId: idSchema }),
    handle: ({ actor, params }, context) => unlinkAsGuardian(context, actor, params),
  }),
];
