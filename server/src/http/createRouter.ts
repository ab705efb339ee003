import { Router } from "express";
import type { Dependencies } from "../dependencies.ts";
import type { Route } from "./defineRoute.ts";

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

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  const context = { ...dependencies, db: dependencies.pool };

  for (const route of routes.toSorted(compareRoutes)) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ":$1");
    router[route.method](expressPath, async (request, response) => {
      response.locals.operationId = route.operationId;
      // Public routes too: a phone's HTTP cache writes the URL to disk, and it can hold a position.
      response.setHeader("Cache-Control", "no-store");
      const responseBody = await route.execute(request, context);
      if (route.schemas.response) response.json(responseBody);
      else response.status(204).end();
    });
  }
  return router;
}
