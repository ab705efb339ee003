import type { KeyObject } from "node:crypto";
import { SignJWT } from "jose";
import { z } from "zod";
import type { Clock } from "../../time/clock.ts";
import { CredentialCache } from "./CredentialCache.ts";
import { Http2Connection, type Http2Response } from "./Http2Connection.ts";
import { parseErrorBody } from "./parseErrorBody.ts";
import type { PushClient, PushMessage, PushResult } from "./PushClient.ts";
import { isRetryableStatus, PushError } from "./PushError.ts";

/** APNs requires a provider token to be reused for 20 to 60 minutes. */
const PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60;
const INVALID_TOKEN_REASONS = ["BadDeviceToken", "DeviceTokenNotForTopic"];

interface ApnsOptions {
  origin: string;
  teamId: string;
  keyId: string;
  bundleId: string;
  privateKey: KeyObject;
  timeoutMs: number;
  clock: Clock;
}

const errorBodySchema = z.object({ reason: z.string(), timestamp: z.coerce.date().optional() });

async function signProviderToken({ teamId, keyId, privateKey, clock }: ApnsOptions) {
  const value = await new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: keyId })
    .setIssuer(teamId)
    .setIssuedAt(clock.now())
    .sign(privateKey);
  return { value, lifetimeSeconds: PROVIDER_TOKEN_LIFETIME_SECONDS };
}

/** expo-notifications reads `content.data` from the top-level key `body`. */
function serializeMessage({ title, body, data }: PushMessage): string {
  return JSON.stringify({ aps: { alert: { title, body }, sound: "default" }, body: data });
}

function isProviderTokenExpired({ status, text }: Http2Response): boolean {
  return status === 403 && parseErrorBody(text, errorBodySchema)?.reason === "ExpiredProviderToken";
}

function interpretResponse({ status, headers, text }: Http2Response): PushResult {
  if (status === 200) return { status: "accepted" };

  const error = parseErrorBody(text, errorBodySchema);
  const reason = error?.reason ?? `HTTP ${status}`;
  if (isRetryableStatus(status))
    throw new PushError(`APNs answered ${reason}`, headers["retry-after"]);
  if (status === 410) return { status: "invalidToken", reason, invalidatedAt: error?.timestamp };
  return { status: INVALID_TOKEN_REASONS.includes(reason) ? "invalidToken" : "rejected", reason };
}

/** Sends to one APNs environment with token-based authentication. */
export function createApnsClient(options: ApnsOptions): PushClient {
  const connection = new Http2Connection(options.origin, options.timeoutMs);
  const credentials = new CredentialCache(options.clock, () => signProviderToken(options));
  return {
    async send(token, message) {
      const postMessage = (providerToken: string) =>
        connection.sendRequest(
          {
            ":method": "POST",
            ":path": `/3/device/${token}`,
            authorization: `bearer ${providerToken}`,
            "apns-topic": options.bundleId,
            "apns-push-type": "alert",
            "apns-priority": "10",
          },
          serializeMessage(message),
        );
      return interpretResponse(
        await credentials.sendAuthorized(postMessage, isProviderTokenExpired),
      );
    },
  };
}
