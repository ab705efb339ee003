import type { Route } from "../../http/defineRoute.ts";

export const inquiryRoutes: Route[] = [];
