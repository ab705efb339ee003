import type { ErrorCode } from "./catalog.ts";

interface ApiErrorOptions {
  /** Messages for the user, by the dotted path of the input field. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
  /** The count that the request exceeded. */
  limit?: number;
}

/** A refusal. The catalog maps `code` to the HTTP status and the message for the user. */
export class ApiError extends Error {
  override name = "ApiError";
  readonly code: ErrorCode;
  readonly options: ApiErrorOptions;

  /** @param detail Technical English that names the parameters and values. */
  constructor(code: ErrorCode, detail: string, options: ApiErrorOptions = {}) {
    super(detail);
    this.code = code;
    this.options = options;
  }
}
