import { allowUser } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { getFamilyChildIds } from "../../identity/sessions/service.ts";
import { familyScheduleSchema } from "./schemas.ts";
import { getFamilySchedule } from "./service.ts";

export const familyScheduleRoutes = [
  // The app dates the weekly times, so that the week includes its edits that are still queued.
  defineRoute({
    operationId: "getFamilySchedule",
    summary: "Read the class times of a student, or of a guardian's children, for two weeks",
    method: "get",
    path: "/me/schedule",
    access: allowUser,
    response: familyScheduleSchema,
    handle: ({ actor }, context) => getFamilySchedule(context, getFamilyChildIds(actor)),
  }),
];
