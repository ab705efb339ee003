import { z } from "zod";
import { runWithTransactionContext } from "../../../db/transaction.ts";
import { academyParamsSchema, idSchema } from "../../../domain/fields.ts";
import { allowAcademyMember, allowKiosk } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { rosterEntryParamsSchema } from "../rosterEntries/schemas.ts";
import { reissueAttendanceNumber } from "./attendanceNumberService.ts";
import { previewKioskCheckIn, recordKioskCheckIn } from "./checkInService.ts";
import { listKiosks } from "./queries.ts";
import { kioskCheckInSchema, kioskSchema, newKioskSchema, typedNumberSchema } from "./schemas.ts";
import { createKiosk, endKioskSession, revokeKiosk } from "./service.ts";

// A token must not be stored as an idempotent response, and a wrong number must stay counted by its
// throttle, so those routes are not transactional.
export const kioskRoutes: Route[] = [
  defineRoute({
    operationId: "listKiosks",
    summary: "List the academy's kiosks, oldest first",
    method: "get",
    path: "/academies/{academyId}/kiosks",
    access: allowAcademyMember("manageKiosks"),
    params: academyParamsSchema,
    response: z.object({ items: z.array(kioskSchema) }),
    handle: async ({ actor }, { db }) => ({ items: await listKiosks(db, actor.accountId) }),
  }),
  defineRoute({
    operationId: "createKiosk",
    summary: "Register a kiosk and return its bearer token",
    method: "post",
    path: "/academies/{academyId}/kiosks",
    access: allowAcademyMember("manageKiosks"),
    isTransactional: false,
    params: academyParamsSchema,
    body: newKioskSchema,
    response: z.object({ id: z.uuid(), token: z.string() }),
    handle: ({ actor, body }, context) =>
      runWithTransactionContext(context, (transactionContext) =>
        createKiosk(transactionContext, actor, body.name, body.id),
      ),
  }),
  defineRoute({
    operationId: "revokeKiosk",
    summary: "End a kiosk's session",
    method: "delete",
    path: "/academies/{academyId}/kiosks/{kioskId}",
    access: allowAcademyMember("manageKiosks"),
    params: academyParamsSchema.extend({ kioskId: idSchema }),
    handle: ({ actor, params }, context) => revokeKiosk(context, actor, params.kioskId),
  }),
  defineRoute({
    operationId: "reissueAttendanceNumber",
    summary: "Replace a student's attendance number with another random one",
    method: "post",
    path: "/academies/{academyId}/roster/{rosterEntryId}/attendance-number",
    access: allowAcademyMember("manageRoster"),
    params: rosterEntryParamsSchema,
    handle: ({ actor, params }, context) =>
      reissueAttendanceNumber(context, actor, params.rosterEntryId),
  }),
  defineRoute({
    operationId: "getKioskSession",
    summary: "Read the name of the calling kiosk's academy",
    method: "get",
    path: "/kiosk/session",
    access: allowKiosk,
    response: z.object({ academyName: z.string() }),
    handle: ({ actor }) => Promise.resolve({ academyName: actor.academyName }),
  }),
  defineRoute({
    operationId: "endKioskSession",
    summary: "End the calling kiosk's session",
    method: "delete",
    path: "/kiosk/session",
    access: allowKiosk,
    handle: ({ actor }, context) => endKioskSession(context, actor),
  }),
  defineRoute({
    operationId: "previewKioskCheckIn",
    summary: "Read the given name of the active student who has an attendance number",
    method: "post",
    path: "/kiosk/check-in-preview",
    access: allowKiosk,
    isTransactional: false,
    body: typedNumberSchema,
    response: z.object({ givenName: z.string() }),
    handle: ({ actor, body }, context) =>
      previewKioskCheckIn(context, actor, body.attendanceNumber),
  }),
  defineRoute({
    operationId: "recordKioskCheckIn",
    summary: "Record the arrival or departure of the student who has an attendance number",
    method: "post",
    path: "/kiosk/check-ins",
    access: allowKiosk,
    isTransactional: false,
    body: typedNumberSchema,
    response: kioskCheckInSchema,
    handle: ({ actor, body }, context) => recordKioskCheckIn(context, actor, body.attendanceNumber),
  }),
];
