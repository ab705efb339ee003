import { promisify } from "node:util";
import express, { Router, type Request, type Response } from "express";
import { createPoolContext, type Pools } from "../db/pools.ts";
import type { Dependencies } from "../dependencies.ts";
import { ACCESS_VERSION_HEADER, authenticateRequest } from "./authenticate.ts";
import type { Route, TrafficClass } from "./defineRoute.ts";
import { assertSupportedAppVersion } from "./minAppVersion.ts";
import type { RateLimit } from "./rateLimit.ts";

type BodyParser = (request: Request, response: Response) => Promise<void>;

const TRAFFIC_CLASSES: Record<TrafficClass, { poolName: keyof Pools; isRateLimited: boolean }> = {
  standard: { poolName: "pool", isRateLimited: true },
  publicRead: { poolName: "publicReadPool", isRateLimited: true },
  alarm: { poolName: "alarmPool", isRateLimited: false },
  healthCheck: { poolName: "pool", isRateLimited: false },
};

function countPathParameters(route: Route): number {
  return route.path.split("{").length - 1;
}

/**
 * As in OpenAPI, /academies/markers matches before /academies/{academyId}. Express tests the paths
 * in order whatever the method, so reads, which are the most frequent requests, come first.
 */
function compareRoutes(a: Route, b: Route): number {
  const methodOrder = Number(b.method === "get") - Number(a.method === "get");
  return methodOrder || countPathParameters(a) - countPathParameters(b);
}

export function createRouter(
  routes: Route[],
  dependencies: Dependencies,
  consumeRateLimit: RateLimit,
): Router {
  const router = Router();

  for (const route of routes.toSorted(compareRoutes)) {
    const { poolName, isRateLimited } = TRAFFIC_CLASSES[route.trafficClass];
    const context = createPoolContext(dependencies, poolName);
    const parseBody: BodyParser = promisify(express.json({ limit: route.maxBodySize }));
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ":$1");
    router[route.method](expressPath, async (request, response) => {
      response.locals.operationId = route.operationId;
      // Public routes too: a phone's HTTP cache writes the URL to disk, and it can hold a position.
      response.setHeader("Cache-Control", "no-store");
      assertSupportedAppVersion(request, route.operationId, context.settings.MIN_APP_VERSION);
      const caller = await authenticateRequest(context, request);
      if (caller.session) response.setHeader(ACCESS_VERSION_HEADER, caller.session.accessVersion);
      if (isRateLimited) await consumeRateLimit(caller);
      await parseBody(request, response);
      const responseBody = await route.execute(request, caller, context);
      if (route.schemas.response) response.json(responseBody);
      else response.status(204).end();
    });
  }
  return router;
}
