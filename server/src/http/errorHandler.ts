import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";
import { isTransientDatabaseError } from "../db/transientError.ts";
import { ApiError } from "../errors/ApiError.ts";
import { errorCatalog } from "../errors/catalog.ts";
import { formatErrorMessage } from "../errors/formatErrorMessage.ts";
import { getRequestLanguage } from "./language.ts";

const TRANSIENT_ERROR_RETRY_AFTER_S = 5;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(errorCatalog).toSorted()).meta({ id: "ErrorCode" }),
    detail: z.string().describe("Technical English, for developers."),
    message: z.string().describe("For the user, in the language of Accept-Language."),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: "ErrorResponse" });

/** Express and its body parser report an unreadable request as an error with a 4xx status. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499), message: z.string() });

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isTransientDatabaseError(error)) {
    return new ApiError("serviceUnavailable", "PostgreSQL is busy or restarting", {
      retryAfterSeconds: TRANSIENT_ERROR_RETRY_AFTER_S,
    });
  }

  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) return new ApiError("internalError", "unexpected server error");
  const code = clientError.status === 413 ? "bodyTooLarge" : "malformedRequest";
  return new ApiError(code, clientError.message);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const apiError = convertToApiError(error);
    const { code, message: detail, options } = apiError;
    const definition = errorCatalog[code];
    if (definition.status >= 500) logger.error({ err: error }, "request failed");
    if (options.retryAfterSeconds) response.setHeader("Retry-After", options.retryAfterSeconds);

    const message = formatErrorMessage(apiError, getRequestLanguage(request));
    response.status(definition.status).json({ code, detail, message, fields: options.fields });
  };
}
