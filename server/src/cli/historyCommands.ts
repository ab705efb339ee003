import { Option, type Command } from "commander";
import { subDays } from "date-fns";
import type { Database } from "../db/query.ts";
import { listOperatorEvents } from "../features/identity/audit/queries.ts";
import { listFailedPushes } from "../features/notifications/failedPushQueries.ts";
import { listFailedJobs } from "../jobs/queries.ts";
import { runCommand } from "./commandContext.ts";

interface History {
  name: string;
  label: string;
  listRows: (db: Database, since: Date) => Promise<object[]>;
}

const HISTORIES: History[] = [
  { name: "list-failed-pushes", label: "Pushes given up", listRows: listFailedPushes },
  { name: "list-failed-jobs", label: "Failed jobs", listRows: listFailedJobs },
  { name: "list-operator-actions", label: "Operator actions", listRows: listOperatorEvents },
];

export function addHistoryCommands(program: Command): void {
  for (const { name, label, listRows } of HISTORIES) {
    program
      .command(name)
      .description(`list the ${label.toLowerCase()}, oldest first`)
      .addOption(
        new Option("--days <count>", "how far back")
          .choices(["1", "7", "30", "90", "365"])
          .default("7"),
      )
      .action(({ days }: { days: string }) =>
        runCommand(async ({ pool, clock }) => {
          const since = subDays(clock.now(), Number(days));
          const rows = await listRows(pool, since);
          for (const row of rows) console.log(JSON.stringify(row));
          console.log(`${label} since ${since.toISOString()}: ${rows.length}`);
        }),
      );
  }
}
