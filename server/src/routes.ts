import { healthRoutes } from "./features/health/routes.ts";
import type { Route } from "./http/defineRoute.ts";

const routesByFeature: Record<string, Route[]> = {
  healthRoutes,
};

export const routes = Object.values(routesByFeature).flat();
