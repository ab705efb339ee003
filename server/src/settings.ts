import { fileURLToPath } from "node:url";
import dotenv from "dotenv";
import { z } from "zod";
import { appVersionSchema } from "./domain/appVersion.ts";
import { OperatorError } from "./errors/OperatorError.ts";
import { appLinkSettingsSchema } from "./features/workflows/support/appLinkSettings.ts";
import { languageModelSettingsSchema } from "./integrations/languageModel/chatCompletionClient.ts";
import { neisSettingsSchema } from "./integrations/neis/settings.ts";

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
});

/** Settings that the API needs with any set of integrations, real or stand-in. */
export const serverSettingsSchema = databaseSettingsSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  /** Without it, the server listens on every interface. */
  LISTEN_ADDRESS: z.union([z.ipv4(), z.ipv6()], "must be an IP address").optional(),
  SECRET_KEY: z.string().min(32),
  SUPPORT_EMAIL: z.email(),
  MIN_APP_VERSION: appVersionSchema.optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  PUBLIC_READ_POOL_SIZE: z.coerce.number().int().min(1).default(3),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  ...appLinkSettingsSchema.shape,
  ...neisSettingsSchema.shape,
  ...languageModelSettingsSchema.shape,
});

export type ServerSettings = z.output<typeof serverSettingsSchema>;

type Environment = Record<string, string | undefined>;

/** Returns the non-empty variables of the process environment and server/.env. */
export function readEnvironment(): Environment {
  dotenv.config({ path: fileURLToPath(new URL("../.env", import.meta.url)), quiet: true });
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ""));
}

/** Throws an OperatorError that lists every missing or invalid variable, without its value. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const result = schema.safeParse(environment, {
    error: (issue) => (issue.input === undefined ? "is required" : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${issue.path.join(".")}: ${issue.message}`);
  throw new OperatorError(["Missing or invalid settings:", ...lines].join("\n"));
}
