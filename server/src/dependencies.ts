import type { Logger } from "pino";
import type { Pools } from "./db/pools.ts";
import type { Database } from "./db/query.ts";
import type { ReportGenerator } from "./features/academy/reports/model/reportGenerator.ts";
import type { BusinessRegistry } from "./integrations/businessRegistry/BusinessRegistry.ts";
import type { Mailer } from "./integrations/mail/Mailer.ts";
import type { PushSender } from "./integrations/push/PushSender.ts";
import type { ServerSettings } from "./settings.ts";
import type { Clock } from "./time/clock.ts";

/** What an entry point passes to the API and the job runner. */
export interface Dependencies extends Pools {
  settings: ServerSettings;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  businessRegistry: BusinessRegistry;
  /** The language model that rewrites built-in report drafts, if one is configured. */
  reportGenerator: ReportGenerator | null;
}

/** What a route handler, job or service receives. `db` is the open transaction, if there is one. */
export interface Context extends Dependencies {
  db: Database;
}

/** The part of a Context that reading and writing records needs. */
export type DatabaseContext = Pick<Context, "db" | "clock">;

/** What an operator's command receives. It opens its own transaction. */
export type OperatorContext = Pick<Dependencies, "pool" | "clock">;
