import type { Router } from "express";
import type { Context } from "../../src/dependencies.ts";
import { formatSeoulMonth, shiftMonth } from "../../src/time/seoulTime.ts";
import { createRosterFamily } from "../factories/roster.ts";
import { academyBodySchema } from "./schemas.ts";

/** The unpaid months before the current one. */
const OVERDUE_MONTH_COUNT = 2;

export function addRosterRoutes(router: Router, context: Context): void {
  router.post("/roster-families", async (request, response) => {
    const academy = academyBodySchema.parse(request.body);
    response.json(await createRosterFamily(context, { academy }));
  });

  router.post("/overdue-families", async (request, response) => {
    const academy = academyBodySchema.parse(request.body);
    const enrolledOn = `${shiftMonth(formatSeoulMonth(context.clock.now()), -OVERDUE_MONTH_COUNT)}-01`;
    const rosterEntry = { enrolledOn, nextInvoiceMonth: enrolledOn };
    response.json(await createRosterFamily(context, { academy, rosterEntry }));
  });
}
