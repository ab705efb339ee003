import { t } from "i18next";
import type { Schemas } from "./types";

/** The server returned an error. `message` is written for the user. */
export class ApiError extends Error {
  override name = "ApiError";
  readonly status: number;
  readonly code: Schemas["ErrorCode"];
  readonly fields: Record<string, string>;
  /** The Retry-After header, or 0 without one. */
  readonly retryAfterSeconds: number;

  constructor(status: number, response: Schemas["ErrorResponse"], retryAfterSeconds = 0) {
    super(response.message, { cause: response.detail });
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
    this.code = response.code;
    this.fields = response.fields ?? {};
  }
}

/** The API sent no response: no connection, a timeout, or a response from a proxy. */
export class NetworkError extends Error {
  override name = "NetworkError";
}

export function hasErrorCode(error: unknown, code: Schemas["ErrorCode"]): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) return error.status === 429 || error.status >= 500;
  return error instanceof NetworkError;
}

/** Whether the same request can succeed later, or after the user signs in again. */
export function isRetryableError(error: unknown): boolean {
  return isTransientError(error) || hasErrorCode(error, "unauthenticated");
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  return t(error instanceof NetworkError ? "common.networkError" : "common.unexpectedError");
}
