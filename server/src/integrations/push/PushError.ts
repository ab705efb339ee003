/** A push failure that a later attempt can overcome. */
export class PushError extends Error {
  override readonly name = "PushError";
  /** The minimum delay that the provider's Retry-After header asks for. */
  readonly retryAfterMs: number;

  constructor(message: string, retryAfterMs = 0) {
    super(message);
    this.retryAfterMs = retryAfterMs;
  }
}
