import { addSeconds } from "date-fns";
import type { Clock } from "../../time/clock.ts";

interface Credential {
  value: string;
  lifetimeSeconds: number;
}

/** Reuses a bearer credential until it expires. Concurrent callers share one refresh. */
export class CredentialCache {
  private readonly clock: Clock;
  private readonly createCredential: () => Promise<Credential>;
  private cached: { value: string; expiresAt: Date } | null = null;
  private pendingRefresh: Promise<string> | null = null;

  constructor(clock: Clock, createCredential: () => Promise<Credential>) {
    this.clock = clock;
    this.createCredential = createCredential;
  }

  /** Calls `sendRequest`, and once more with a new credential if the response reports an expired one. */
  async sendAuthorized<Response>(
    sendRequest: (credential: string) => Promise<Response>,
    isCredentialExpired: (response: Response) => boolean,
  ): Promise<Response> {
    const credential = await this.getCredential();
    const response = await sendRequest(credential);
    if (!isCredentialExpired(response)) return response;

    if (this.cached?.value === credential) this.cached = null;
    return sendRequest(await this.getCredential());
  }

  private async getCredential(): Promise<string> {
    if (this.cached && this.cached.expiresAt > this.clock.now()) return this.cached.value;
    this.pendingRefresh ??= this.refreshCredential().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async refreshCredential(): Promise<string> {
    const { value, lifetimeSeconds } = await this.createCredential();
    this.cached = { value, expiresAt: addSeconds(this.clock.now(), lifetimeSeconds) };
    return value;
  }
}
