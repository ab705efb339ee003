import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the operationId in place of the URL, headers and body, which hold tokens and positions. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on("finish", () => {
      const operationId: unknown = response.locals.operationId;
      const durationMs = Math.round(performance.now() - startTimeMs);
      logger.info(
        { method: request.method, operationId, status: response.statusCode, durationMs },
        "request",
      );
    });
    next();
  };
}
