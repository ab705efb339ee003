import { allowPairedStudent } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { createPageSchema, pageQuerySchema } from "../../../http/pagination.ts";
import { listShareRecords } from "./auditQueries.ts";
import {
  activeShareSchema,
  positionUpdateSchema,
  shareParamsSchema,
  shareRecordSchema,
  sharingStatusSchema,
} from "./schemas.ts";
import { getSharingStatus, markSharePaused } from "./shareQueries.ts";
import {
  endShare,
  giveLocationConsent,
  savePosition,
  startShare,
  withdrawLocationConsent,
} from "./studentService.ts";

export const studentRoutes = [
  defineRoute({
    operationId: "getLocationSharingStatus",
    summary: "Read the student's location consent and active share",
    method: "get",
    path: "/me/location-sharing",
    access: allowPairedStudent,
    response: sharingStatusSchema,
    handle: ({ actor }, { db, clock }) => getSharingStatus(db, actor.linkedChildId, clock.now()),
  }),

  defineRoute({
    operationId: "giveLocationConsent",
    summary: "Record the student's own consent to location sharing",
    method: "put",
    path: "/me/location-consent",
    access: allowPairedStudent,
    handle: ({ actor }, context) => giveLocationConsent(context, actor),
  }),

  defineRoute({
    operationId: "withdrawLocationConsent",
    summary: "Withdraw the consent, and erase the position and the audit records",
    method: "delete",
    path: "/me/location-consent",
    access: allowPairedStudent,
    handle: ({ actor }, context) => withdrawLocationConsent(context, actor),
  }),

  defineRoute({
    operationId: "listLocationShares",
    summary: "List the student's shares and their viewers, newest first",
    method: "get",
    path: "/me/location-shares",
    access: allowPairedStudent,
    query: pageQuerySchema,
    response: createPageSchema(shareRecordSchema),
    handle: ({ actor, query }, { db }) => listShareRecords(db, actor.linkedChildId, query),
  }),

  defineRoute({
    operationId: "startLocationShare",
    summary: "Share this phone's location with the guardians for two hours",
    method: "post",
    path: "/me/location-shares",
    access: allowPairedStudent,
    response: activeShareSchema,
    handle: ({ actor }, context) => startShare(context, actor),
  }),

  defineRoute({
    operationId: "updateSharedPosition",
    summary: "Replace the position of an active share",
    method: "put",
    path: "/me/location-shares/{shareId}/position",
    access: allowPairedStudent,
    isTransactional: false,
    params: shareParamsSchema,
    body: positionUpdateSchema,
    handle: ({ actor, params, body }, context) =>
      savePosition(context, { ...params, sessionId: actor.sessionId }, body),
  }),

  defineRoute({
    operationId: "pauseLocationShare",
    summary: "Report that this phone has lost its location access, until its next position",
    method: "put",
    path: "/me/location-shares/{shareId}/pause",
    access: allowPairedStudent,
    params: shareParamsSchema,
    handle: ({ actor, params }, { db }) =>
      markSharePaused(db, { ...params, sessionId: actor.sessionId }),
  }),

  defineRoute({
    operationId: "endLocationShare",
    summary: "End a share and erase its position",
    method: "delete",
    path: "/me/location-shares/{shareId}",
    access: allowPairedStudent,
    params: shareParamsSchema,
    handle: ({ actor, params }, context) => endShare(context, actor, params.shareId),
  }),
];
