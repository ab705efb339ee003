import { z } from "zod";
import { childParamsSchema } from "../../../domain/fields.ts";
import { allowGuardian, allowPairedStudent } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import {
  alarmAlertSchema,
  alarmParamsSchema,
  alarmReceiptSchema,
  alarmStopSchema,
  childAlarmSchema,
} from "./alarmSchemas.ts";
import {
  getAlarmReceipt,
  getChildAlarm,
  openAlarm,
  sendAlarmAlert,
  stopAlarm,
} from "./alarmService.ts";
import { activeShareSchema } from "./schemas.ts";

export const alarmRoutes = [
  defineRoute({
    operationId: "sendAlarmAlert",
    summary: "Alert the guardians, and start a share if the student has consented",
    method: "post",
    path: "/me/alarm-alerts",
    trafficClass: "alarm",
    access: allowPairedStudent,
    body: alarmAlertSchema,
    selectStableFields: ({ id }) => ({ id }),
    response: z.object({ share: activeShareSchema.nullable() }),
    handle: ({ actor, body }, context) => sendAlarmAlert(context, actor, body),
  }),

  defineRoute({
    operationId: "getAlarmReceipt",
    summary: "Read whether the student's alarm was pushed to a guardian and opened",
    method: "get",
    path: "/me/alarm-alerts/{alarmId}",
    access: allowPairedStudent,
    params: alarmParamsSchema,
    response: alarmReceiptSchema,
    handle: ({ actor, params }, context) =>
      getAlarmReceipt(context, { ...params, childId: actor.linkedChildId }),
  }),

  defineRoute({
    operationId: "stopAlarm",
    summary: "Tell the guardians that the alarm has stopped, or that the student is safe",
    method: "put",
    path: "/me/alarm-alerts/{alarmId}/stop",
    trafficClass: "alarm",
    access: allowPairedStudent,
    params: alarmParamsSchema,
    body: alarmStopSchema,
    handle: ({ actor, params, body }, context) => stopAlarm(context, actor, { ...params, ...body }),
  }),

  defineRoute({
    operationId: "getChildAlarm",
    summary: "Read a child's latest alarm and phone number",
    method: "get",
    path: "/children/{childId}/alarm",
    access: allowGuardian,
    params: childParamsSchema,
    response: childAlarmSchema,
    handle: ({ params }, context) => getChildAlarm(context, params.childId),
  }),

  defineRoute({
    operationId: "markAlarmOpened",
    summary: "Record that a guardian has opened an alarm, which the student sees",
    method: "put",
    path: "/children/{childId}/alarms/{alarmId}/opened",
    access: allowGuardian,
    params: childParamsSchema.extend(alarmParamsSchema.shape),
    handle: ({ actor, params }, context) => openAlarm(context, params, actor.userId),
  }),
];
