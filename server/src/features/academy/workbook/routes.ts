import { z } from "zod";
import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAcademyMember } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { consumeThrottle, type Throttle } from "../../identity/throttles/service.ts";
import { exportRecords } from "./service.ts";

const EXPORT_THROTTLE: Throttle = { name: "exportRecords", maxUseCount: 3, window: { minutes: 5 } };

export const workbookRoutes: Route[] = [
  defineRoute({
    operationId: "exportRecords",
    summary: "Create a workbook of the students, attendance, grades, invoices and income",
    method: "post",
    path: "/academies/{academyId}/workbook",
    access: allowAcademyMember("exportRecords"),
    // The work takes seconds, and the response must not be stored for a retry.
    isTransactional: false,
    params: academyParamsSchema,
    response: z.object({ base64: z.string().describe("An .xlsx file.") }),
    async handle({ actor, language }, context) {
      await consumeThrottle(context, EXPORT_THROTTLE, actor.accountId);
      return { base64: (await exportRecords(context, actor, language)).toString("base64") };
    },
  }),
];
