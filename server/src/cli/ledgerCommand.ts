import { writeFile } from "node:fs/promises";
import type { Command } from "commander";
import { exportClosedLedger } from "../features/academy/workbook/service.ts";
import { runCommand } from "./commandContext.ts";
import { parseId } from "./parseId.ts";

export function addLedgerCommand(program: Command): void {
  program
    .command("export-ledger")
    .description("write a closed academy account's invoices and payments to a workbook")
    .argument("<accountId>", "from list-accounts", parseId)
    .argument("<file>", "the .xlsx file to create; it must not exist")
    .action((accountId: string, filePath: string) =>
      runCommand(async ({ pool, clock }) => {
        const workbook = await exportClosedLedger({ pool, db: pool, clock }, accountId);
        await writeFile(filePath, workbook, { flag: "wx", mode: 0o600 });
        console.log(`Wrote ${filePath}.`);
      }),
    );
}
