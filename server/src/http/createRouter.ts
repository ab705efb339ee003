import { promisify } from "node:util";
import express, { Router, type Request, type RequestHandler, type Response } from "express";
import { createPoolContext, type Pools } from "../db/pools.ts";
import type { Dependencies } from "../dependencies.ts";
import { admitCaller } from "./admitCaller.ts";
import { ACCESS_VERSION_HEADER, assertTokenAccepted, readCredentials } from "./authenticate.ts";
import type { Route, TrafficClass } from "./defineRoute.ts";
import { assertSupportedAppVersion } from "./minAppVersion.ts";
import type { RateLimit } from "./rateLimit.ts";

type BodyParser = (request: Request, response: Response) => Promise<void>;

const POOL_NAMES: Record<TrafficClass, keyof Pools> = {
  standard: "pool",
  publicRead: "publicReadPool",
  alarm: "alarmPool",
  healthCheck: "pool",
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

function createHandler(
  route: Route,
  dependencies: Dependencies,
  rateLimit: RateLimit,
): RequestHandler {
  const context = createPoolContext(dependencies, POOL_NAMES[route.trafficClass]);
  const parseBody: BodyParser = promisify(express.json({ limit: route.maxBodySize }));

  return async (request, response) => {
    response.locals.operationId = route.operationId;
    // Public routes too: a phone's HTTP cache writes the URL to disk, and it can hold a position.
    response.setHeader("Cache-Control", "no-store");
    assertSupportedAppVersion(request, route.operationId, context.settings.MIN_APP_VERSION);

    const credentials = readCredentials(request);
    const caller = await admitCaller(context, rateLimit, credentials, route.trafficClass);
    if (caller.session) response.setHeader(ACCESS_VERSION_HEADER, caller.session.accessVersion);
    await parseBody(request, response);
    await assertTokenAccepted(context, caller, route);

    const responseBody = await route.execute(request, caller, context);
    if (route.schemas.response) response.json(responseBody);
    else response.status(204).end();
  };
}

export function createRouter(
  routes: Route[],
  dependencies: Dependencies,
  rateLimit: RateLimit,
): Router {
  const router = Router();
  for (const route of routes.toSorted(compareRoutes)) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ":$1");
    router[route.method](expressPath, createHandler(route, dependencies, rateLimit));
  }
  return router;
}
