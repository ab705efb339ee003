const MAX_RETRY_AFTER_MS = 3_600_000;

/** A response of FCM or APNs that requests a retry. */
export class PushError extends Error {
  override readonly name = "PushError";
  /** 0 unless the Retry-After header holds a number of seconds. */
  readonly retryAfterMs: number;

  constructor(message: string, retryAfterHeader?: string | null) {
    super(message);
    this.retryAfterMs = Math.min((Number(retryAfterHeader) || 0) * 1000, MAX_RETRY_AFTER_MS);
  }
}

export function isRetryableStatus(status: number): boolean {
  return status === 408 || status === 429 || status >= 500;
}
