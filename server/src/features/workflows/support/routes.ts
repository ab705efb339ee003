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
  defineRoute({
    operationId: "getStoreLinks",
    summary: "Read the addresses of the app's store listings",
    method: "get",
    path: "/store-links",
    access: allowAnyone,
    response: z.object({ appStoreUrl: z.string().nullable(), playStoreUrl: z.string().nullable() }),
    handle: (_input, { settings }) =>
      Promise.resolve({
        appStoreUrl: settings.APP_STORE_URL ?? null,
        playStoreUrl: settings.PLAY_STORE_URL ?? null,
      }),
  }),
];
