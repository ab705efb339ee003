import { Option, type Command } from "commander";
import { subDays } from "date-fns";
import { listFailedPushes } from "../features/notifications/failedPushQueries.ts";
import { runCommand } from "./commandContext.ts";

export function addNotificationCommands(program: Command): void {
  program
    .command("list-failed-pushes")
    .description("list the pushes that were given up, oldest first")
    .addOption(
      new Option("--days <count>", "how far back").choices(["1", "7", "30", "90"]).default("7"),
    )
    .action(({ days }: { days: string }) =>
      runCommand(async ({ pool, clock }) => {
        const since = subDays(clock.now(), Number(days));
        const pushes = await listFailedPushes(pool, since);
        for (const push of pushes) console.log(JSON.stringify(push));
        console.log(`Pushes given up since ${since.toISOString()}: ${pushes.length}`);
      }),
    );
}
