import type { Command } from "commander";
import { rebuildSearchIndex } from "../features/directory/searchIndex/refreshSearchIndex.ts";
import { recordAuditEvent } from "../features/identity/audit/queries.ts";
import { runCommand } from "./commandContext.ts";

export function addSearchIndexCommand(program: Command): void {
  program
    .command("rebuild-search-index")
    .description("recompute the search entries, prices and area averages from the listings")
    .action(() =>
      runCommand(async ({ pool, clock }) => {
        console.log(`Indexed ${await rebuildSearchIndex(pool)} academies.`);
        await recordAuditEvent({ db: pool, clock }, "operator", { action: "searchIndexRebuilt" });
      }),
    );
}
