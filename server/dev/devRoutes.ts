import express, { Router } from "express";
import type { Context } from "../src/dependencies.ts";
import type { StandIns } from "./createStandIns.ts";
import { addAttendanceRoutes } from "./routes/attendance.ts";
import { addBusinessRegistryRoutes } from "./routes/businessRegistry.ts";
import { addPushRoutes } from "./routes/pushes.ts";
import { addRosterRoutes } from "./routes/roster.ts";
import { addSampleMapRoutes } from "./routes/sampleMap.ts";
import { addConsentRoutes } from "./routes/consents.ts";
import { addSignInCodeRoutes } from "./routes/signInCodes.ts";
import { addTestLoginRoutes } from "./routes/testLogins.ts";

export type DevContext = Context & StandIns;

/** The routes under /dev that the dev panel and the end-to-end tests call. */
export function createDevRouter(context: DevContext): Router {
  const router = Router().use(express.json());
  addTestLoginRoutes(router, context);
  addPushRoutes(router, context);
  addSampleMapRoutes(router);
  addSignInCodeRoutes(router, context);
  addConsentRoutes(router, context);
  addBusinessRegistryRoutes(router, context);
  addRosterRoutes(router, context);
  addAttendanceRoutes(router, context);
  return router;
}
