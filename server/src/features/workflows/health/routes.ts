import { z } from "zod";
import { ApiError } from "../../../errors/ApiError.ts";
import { allowAnyone } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { isDatabaseReachable } from "./queries.ts";

const statusSchema = z.object({ status: z.literal("ok") });
const OK_STATUS = { status: "ok" } as const;

export const healthRoutes = [
  defineRoute({
    operationId: "getHealth",
    summary: "Report that the process is running",
    method: "get",
    path: "/health",
    trafficClass: "healthCheck",
    access: allowAnyone,
    response: statusSchema,
    handle: () => Promise.resolve(OK_STATUS),
  }),

  defineRoute({
    operationId: "getReadiness",
    summary: "Report whether the process can reach PostgreSQL",
    method: "get",
    path: "/ready",
    trafficClass: "healthCheck",
    access: allowAnyone,
    response: statusSchema,
    async handle(_input, { db }) {
      if (await isDatabaseReachable(db)) return OK_STATUS;
      throw new ApiError("serviceUnavailable", "PostgreSQL is unreachable");
    },
  }),
];
