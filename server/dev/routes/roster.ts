import type { Router } from "express";
import type { Context } from "../../src/dependencies.ts";
import { createRosterFamily } from "../factories/roster.ts";
import { academyBodySchema } from "./schemas.ts";

export function addRosterRoutes(router: Router, context: Context): void {
  router.post("/roster-families", async (request, response) => {
    const academy = academyBodySchema.parse(request.body);
    response.json(await createRosterFamily(context, { academy }));
  });

  router.post("/overdue-families", async (request, response) => {
    const academy = academyBodySchema.parse(request.body);
    const rosterEntry = { enrolledOn: "2026-01-01", nextInvoiceMonth: "2026-01-01" };
    response.json(await createRosterFamily(context, { academy, rosterEntry }));
  });
}
