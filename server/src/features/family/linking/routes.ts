import { z } from "zod";
import { childParamsSchema, idSchema } from "../../../domain/fields.ts";
import {
  allowAdult,
  allowAnyone,
  allowGuardian,
  allowPairedStudent,
  allowStudent,
} from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { codeBodySchema, issuedCodeSchema } from "../../identity/codes/singleUseCodes.ts";
import { issuedSessionSchema } from "../../identity/signIn/schemas.ts";
import { getChildLinks } from "./childLinkQueries.ts";
import { acceptGuardianInvite, issueGuardianInvite, removeGuardian } from "./guardianService.ts";
import { deleteLinkCode } from "./linkCodeQueries.ts";
import { issuePairingCode, pairSignedInStudent, signInWithPairingCode } from "./pairingService.ts";
import { childLinksSchema } from "./schemas.ts";
import { endOwnPairing, revokeStudentSession, unpairStudent } from "./unpairingService.ts";

// Routes that issue or redeem a code are not transactional: a code must not be stored as an
// idempotent response, and a refused attempt must stay counted by its throttle.
export const linkingRoutes: Route[] = [
  defineRoute({
    operationId: "getChildLinks",
    summary: "List a child's guardians and paired phone",
    method: "get",
    path: "/children/{childId}/links",
    access: allowGuardian,
    params: childParamsSchema,
    response: childLinksSchema,
    handle: ({ params, actor }, { db, clock }) =>
      getChildLinks(db, params.childId, actor.userId, clock.now()),
  }),
  defineRoute({
    operationId: "issuePairingCode",
    summary: "Issue a pairing code, as a guardian who has confirmed consent",
    method: "post",
    path: "/children/{childId}/pairing-code",
    access: allowGuardian,
    isTransactional: false,
    params: childParamsSchema,
    response: issuedCodeSchema,
    handle: ({ params, actor }, context) => issuePairingCode(context, params.childId, actor.userId),
  }),
  defineRoute({
    operationId: "signInWithPairingCode",
    summary: "Exchange a pairing code for a student's session",
    method: "post",
    path: "/auth/pair",
    access: allowAnyone,
    isTransactional: false,
    body: codeBodySchema,
    response: issuedSessionSchema,
    handle: (input, context) => signInWithPairingCode(context, input.body.code, input),
  }),
  defineRoute({
    operationId: "pairStudent",
    summary: "Pair a student who signed in by mail",
    method: "post",
    path: "/me/pairing",
    access: allowStudent,
    isTransactional: false,
    body: codeBodySchema,
    handle: ({ body, actor }, context) => pairSignedInStudent(context, body.code, actor),
  }),
  defineRoute({
    operationId: "endOwnPairing",
    summary: "End the student's own pairing",
    method: "delete",
    path: "/me/pairing",
    access: allowPairedStudent,
    handle: ({ actor }, context) => endOwnPairing(context, actor.linkedChildId, actor.userId),
  }),
  defineRoute({
    operationId: "unpairStudent",
    summary: "Withdraw consent and unpair the child's student",
    method: "delete",
    path: "/children/{childId}/student",
    access: allowGuardian,
    params: childParamsSchema,
    handle: ({ params }, context) => unpairStudent(context, params.childId),
  }),
  defineRoute({
    operationId: "revokeStudentSession",
    summary: "Sign the child's phone out",
    method: "delete",
    path: "/children/{childId}/student/sessions/{sessionId}",
    access: allowGuardian,
    params: childParamsSchema.extend({ sessionId: idSchema }),
    handle: ({ params }, context) =>
      revokeStudentSession(context, params.childId, params.sessionId),
  }),
  defineRoute({
    operationId: "issueGuardianInvite",
    summary: "Issue a code that adds a guardian, as the primary guardian",
    method: "post",
    path: "/children/{childId}/guardian-invite",
    access: allowGuardian,
    isTransactional: false,
    params: childParamsSchema,
    response: issuedCodeSchema,
    handle: ({ params, actor }, context) =>
      issueGuardianInvite(context, params.childId, actor.userId),
  }),
  defineRoute({
    operationId: "revokeGuardianInvite",
    summary: "Revoke the caller's unused guardian invite",
    method: "delete",
    path: "/children/{childId}/guardian-invite",
    access: allowGuardian,
    params: childParamsSchema,
    handle: ({ params, actor }, { db }) =>
      deleteLinkCode(db, { ...params, kind: "guardianInvite", issuedByUserId: actor.userId }),
  }),
  defineRoute({
    operationId: "acceptGuardianInvite",
    summary: "Become a guardian with an invite code",
    method: "post",
    path: "/me/guardianships",
    access: allowAdult,
    isTransactional: false,
    body: codeBodySchema,
    response: z.object({ childId: z.uuid(), childName: z.string() }),
    handle: ({ body, actor }, context) => acceptGuardianInvite(context, body.code, actor.userId),
  }),
  defineRoute({
    operationId: "removeGuardian",
    summary: "Remove a guardian with the codes and sessions that they issued",
    method: "delete",
    path: "/children/{childId}/guardians/{guardianId}",
    access: allowGuardian,
    params: childParamsSchema.extend({ guardianId: idSchema }),
    handle: ({ params, actor }, context) => removeGuardian(context, actor.userId, params),
  }),
];
