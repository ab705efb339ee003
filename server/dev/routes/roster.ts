import type { Router } from "express";
import type { Context } from "../../src/dependencies.ts";
import { createRosterFamily } from "../factories/roster.ts";
import { academyBodySchema } from "./schemas.ts";

export function addRosterRoutes(router: Router, context: Context): void {
  router.post("/roster-families", async (request, response) => {
    const academy = academyBodySchema.parse(request.body);
    response.json(await createRosterFamily(context, { academy }));
  });
}
