import express, { type Express } from "express";
import helmet from "helmet";
import type { Dependencies } from "./dependencies.ts";
import { ApiError } from "./errors/ApiError.ts";
import { createPageRouter } from "./features/workflows/support/createPageRouter.ts";
import { createAppLinkRouter } from "./features/workflows/support/appLinkRouter.ts";
import { normalizeClientAddress } from "./http/clientAddress.ts";
import { createRouter } from "./http/createRouter.ts";
import { createErrorHandler } from "./http/errorHandler.ts";
import { createRateLimit } from "./http/rateLimit.ts";
import { createRequestLog } from "./http/requestLog.ts";
import { routes as allRoutes } from "./routes.ts";

export function createApp(dependencies: Dependencies, routes = allRoutes): Express {
  const { settings, logger } = dependencies;
  const rateLimit = createRateLimit(dependencies);
  const app = express();
  app.set("trust proxy", settings.TRUSTED_PROXY_COUNT);
  app.disable("x-powered-by");
  // The app keeps its own cache and sends no conditional requests.
  app.set("etag", false);

  app.use(createRequestLog(logger));
  // Helmet's other headers apply only to documents.
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions(), helmet.xFrameOptions());
  app.use(createRouter(routes, dependencies, rateLimit));
  // Web pages and unknown paths read no session.
  app.use(async (request, _response, next) => {
    await rateLimit.consumeAddressAllowance(normalizeClientAddress(request.ip));
    next();
  });
  app.use(createAppLinkRouter(settings));
  app.use(createPageRouter(settings.SUPPORT_EMAIL));
  app.use((request) => {
    throw new ApiError("notFound", `no route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
