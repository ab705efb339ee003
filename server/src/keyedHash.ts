import { createHmac } from "node:crypto";
import type { ServerSettings } from "./settings.ts";

export interface KeyContext {
  settings: Pick<ServerSettings, "SECRET_KEY">;
}

/** An HMAC with SECRET_KEY, so a copy of the database is not enough to search for `value`. */
export function createKeyedHash({ settings }: KeyContext, purpose: string, value: string): Buffer {
  return createHmac("sha256", settings.SECRET_KEY).update(`${purpose}:${value}`).digest();
}
