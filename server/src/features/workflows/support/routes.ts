import { z } from "zod";
import { allowAnyone } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";

export const supportRoutes: Route[] = [
  defineRoute({
    operationId: "getSupportContact",
    summary: "Read the operator's address for questions and privacy requests",
    method: "get",
    path: "/support-contact",
    access: allowAnyone,
    response: z.object({ email: z.string() }),
    handle: (_input, { settings }) => Promise.resolve({ email: settings.SUPPORT_EMAIL }),
  }),
];
