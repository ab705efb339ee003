import type { Route } from "../../http/defineRoute.ts";

export const gradeRoutes: Route[] = [];
