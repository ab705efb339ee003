// Runs the dev entry on a new database and drops that database on exit, for the end-to-end tests.
import { fork } from "node:child_process";
import { once } from "node:events";
import { exitWithError } from "../src/errors/OperatorError.ts";
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from "./databases.ts";
import { readDevSettings } from "./settings.ts";

async function main(): Promise<void> {
  const databaseName = `hakwongil_e2e_${process.pid}`;
  const databaseUrl = replaceDatabaseName(readDevSettings().DATABASE_URL, databaseName);
  await createDatabaseIfMissing(databaseUrl);

  const server = fork(new URL("main.ts", import.meta.url), {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => server.kill("SIGKILL"));
  await once(server, "exit");
  await dropDatabase(databaseUrl);
}

main().catch(exitWithError);
