import type { Route } from "../../http/defineRoute.ts";

export const spendingRoutes: Route[] = [];
