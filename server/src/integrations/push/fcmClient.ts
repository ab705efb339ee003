import type { KeyObject } from "node:crypto";
import { addMinutes } from "date-fns";
import { SignJWT } from "jose";
import { z } from "zod";
import type { Clock } from "../../time/clock.ts";
import { CredentialCache } from "./CredentialCache.ts";
import { parseErrorBody } from "./parseErrorBody.ts";
import type { PushClient, PushMessage, PushResult } from "./PushClient.ts";
import { isRetryableStatus, PushError } from "./PushError.ts";

const OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging";
const ASSERTION_LIFETIME_MINUTES = 30;
const ACCESS_TOKEN_EXPIRY_MARGIN_SECONDS = 60;

interface FcmOptions {
  origin: string;
  tokenUrl: string;
  projectId: string;
  clientEmail: string;
  privateKey: KeyObject;
  timeoutMs: number;
  clock: Clock;
}

interface FcmResponse {
  status: number;
  retryAfter: string | null;
  text: string;
}

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const errorDetailSchema = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
});
const errorBodySchema = z.object({ error: z.object({ details: z.array(errorDetailSchema) }) });

async function requestAccessToken({
  tokenUrl,
  clientEmail,
  privateKey,
  timeoutMs,
  clock,
}: FcmOptions) {
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: "RS256", typ: "JWT" })
    .setIssuer(clientEmail)
    .setAudience(tokenUrl)
    .setIssuedAt(clock.now())
    .setExpirationTime(addMinutes(clock.now(), ASSERTION_LIFETIME_MINUTES))
    .sign(privateKey);
  const response = await fetch(tokenUrl, {
    method: "POST",
    body: new URLSearchParams({
      grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
      assertion,
    }),
    signal: AbortSignal.timeout(timeoutMs),
  });
  const text = await response.text();
  if (!response.ok) throw new PushError(`FCM token endpoint answered HTTP ${response.status}`);

  const token = tokenResponseSchema.parse(JSON.parse(text));
  return {
    value: token.access_token,
    lifetimeSeconds: token.expires_in - ACCESS_TOKEN_EXPIRY_MARGIN_SECONDS,
  };
}

/** A data-only message. expo-notifications shows `message` and parses `body` into `content.data`. */
function serializeMessage(token: string, { title, body, channelId, data }: PushMessage): string {
  return JSON.stringify({
    message: {
      token,
      android: { priority: "HIGH" },
      // The suffix is the version of the channels that the app creates.
      data: { title, message: body, channelId: `${channelId}-v2`, body: JSON.stringify(data) },
    },
  });
}

async function postMessage(
  options: FcmOptions,
  accessToken: string,
  body: string,
): Promise<FcmResponse> {
  const response = await fetch(`${options.origin}/v1/projects/${options.projectId}/messages:send`, {
    method: "POST",
    headers: { authorization: `Bearer ${accessToken}`, "content-type": "application/json" },
    body,
    signal: AbortSignal.timeout(options.timeoutMs),
  });
  return {
    status: response.status,
    retryAfter: response.headers.get("retry-after"),
    text: await response.text(),
  };
}

function interpretResponse({ status, retryAfter, text }: FcmResponse): PushResult {
  if (status === 200) return { status: "accepted" };
  if (isRetryableStatus(status)) throw new PushError(`FCM answered HTTP ${status}`, retryAfter);

  const details = parseErrorBody(text, errorBodySchema)?.error.details ?? [];
  const reason = details.find((detail) => detail.errorCode)?.errorCode ?? `HTTP ${status}`;
  // INVALID_ARGUMENT also reports an invalid payload, so only the field identifies an invalid token.
  const isTokenMalformed = details
    .flatMap((detail) => detail.fieldViolations)
    .some((violation) => violation.field === "message.token");
  return {
    status: reason === "UNREGISTERED" || isTokenMalformed ? "invalidToken" : "rejected",
    reason,
  };
}

/** Sends through FCM HTTP v1 as a service account. */
export function createFcmClient(options: FcmOptions): PushClient {
  const credentials = new CredentialCache(options.clock, () => requestAccessToken(options));
  return {
    async send(token, message) {
      const response = await credentials.sendAuthorized(
        (accessToken) => postMessage(options, accessToken, serializeMessage(token, message)),
        ({ status }) => status === 401,
      );
      return interpretResponse(response);
    },
  };
}
