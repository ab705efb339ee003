import { createPrivateKey, KeyObject } from "node:crypto";
import { z } from "zod";
import { parseSettings } from "../../settings.ts";
import type { Clock } from "../../time/clock.ts";
import { createApnsClient } from "./apnsClient.ts";
import { addCircuitBreaker } from "./circuitBreaker.ts";
import { createFcmClient } from "./fcmClient.ts";
import type { PushClients } from "./PushClient.ts";

const REQUEST_TIMEOUT_MS = 5000;

/** Accepts line breaks written as \n, as in a service account's JSON file. */
function parsePrivateKey(pem: string): KeyObject | null {
  try {
    return createPrivateKey(pem.replaceAll("\\n", "\n"));
  } catch {
    return null;
  }
}

function createPrivateKeySchema(keyType: "rsa" | "ec") {
  const keySchema = z.custom<KeyObject>(
    (key) => key instanceof KeyObject && key.asymmetricKeyType === keyType,
    `must be an ${keyType.toUpperCase()} private key in PEM format`,
  );
  return z.string().transform(parsePrivateKey).pipe(keySchema);
}

const fcmSettingsSchema = z.object({
  FCM_PROJECT_ID: z.string(),
  FCM_CLIENT_EMAIL: z.email(),
  FCM_PRIVATE_KEY: createPrivateKeySchema("rsa"),
});

const apnsSettingsSchema = z.object({
  APNS_TEAM_ID: z.string(),
  APNS_KEY_ID: z.string(),
  APNS_BUNDLE_ID: z.string(),
  APNS_PRIVATE_KEY: createPrivateKeySchema("ec"),
});

/** Returns null when no variable of the group is set. Setting one makes the others required. */
function parseSettingsGroup<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.Dict<string>,
) {
  const isConfigured = Object.keys(schema.shape).some((name) => name in environment);
  return isConfigured ? parseSettings(schema, environment) : null;
}

function configureFcm(environment: NodeJS.Dict<string>, clock: Clock): PushClients {
  const settings = parseSettingsGroup(fcmSettingsSchema, environment);
  if (!settings) return {};

  const client = createFcmClient({
    origin: "https://fcm.googleapis.com",
    tokenUrl: "https://oauth2.googleapis.com/token",
    projectId: settings.FCM_PROJECT_ID,
    clientEmail: settings.FCM_CLIENT_EMAIL,
    privateKey: settings.FCM_PRIVATE_KEY,
    timeoutMs: REQUEST_TIMEOUT_MS,
    clock,
  });
  return { fcm: addCircuitBreaker(client) };
}

function configureApns(environment: NodeJS.Dict<string>, clock: Clock): PushClients {
  const settings = parseSettingsGroup(apnsSettingsSchema, environment);
  if (!settings) return {};

  const createClient = (origin: string) =>
    createApnsClient({
      origin,
      teamId: settings.APNS_TEAM_ID,
      keyId: settings.APNS_KEY_ID,
      bundleId: settings.APNS_BUNDLE_ID,
      privateKey: settings.APNS_PRIVATE_KEY,
      timeoutMs: REQUEST_TIMEOUT_MS,
      clock,
    });
  return {
    apns: addCircuitBreaker(createClient("https://api.push.apple.com")),
    apnsSandbox: addCircuitBreaker(createClient("https://api.sandbox.push.apple.com")),
  };
}

/** Returns a client for each configured service. No client connects before its first push. */
export function createPushClients(environment: NodeJS.Dict<string>, clock: Clock): PushClients {
  return { ...configureFcm(environment, clock), ...configureApns(environment, clock) };
}
