import { resolve } from "node:path";
import { InvalidArgumentError, Option, type Command } from "commander";
import { dateSchema } from "../domain/fields.ts";
import { recordAuditEvent } from "../features/identity/audit/queries.ts";
import { importCoordinates } from "../importer/coordinates/importCoordinates.ts";
import { importDirectory } from "../importer/directory/importDirectory.ts";
import { syncDirectory } from "../importer/directory/syncDirectory.ts";
import type { ImportReport } from "../importer/ImportReport.ts";
import { importRegions } from "../importer/regions/importRegions.ts";
import type { ImportContext } from "../importer/runImport.ts";
import type { FileImportOptions } from "../importer/sourceDate.ts";
import { importTuition } from "../importer/tuition/importTuition.ts";
import { neisSettingsSchema } from "../integrations/neis/settings.ts";
import { parseSettings, readEnvironment } from "../settings.ts";
import { systemClock } from "../time/clock.ts";
import { formatSeoulDate } from "../time/seoulTime.ts";
import { runCommand } from "./commandContext.ts";

interface DirectoryFlags extends FileImportOptions {
  complete?: boolean;
  allowMassClosure?: boolean;
}

/** npm runs scripts in server/ and puts the directory that the operator was in into INIT_CWD. */
function resolvePaths(files: string[]): string[] {
  return files.map((file) => resolve(process.env.INIT_CWD ?? "", file));
}

/** A future date would make every later file look older, so it is refused. */
function parseSourceDate(text: string): string {
  if (dateSchema.safeParse(text).success && text <= formatSeoulDate(systemClock.now())) return text;
  throw new InvalidArgumentError("Expected YYYY-MM-DD, today or earlier.");
}

function runImportCommand(
  recordLabel: string,
  runImport: (context: ImportContext) => Promise<ImportReport>,
): Promise<void> {
  return runCommand(async (context) => {
    const report = await runImport({ ...context, showProgress: (text) => console.error(text) });
    const summary = report.formatSummary(recordLabel);
    await recordAuditEvent({ db: context.pool, clock: context.clock }, "operator", {
      action: "publicDataImported",
      details: { summary },
    });
    console.log(summary);
  });
}

export function addImportCommands(program: Command): void {
  const sourceDateOption = new Option(
    "--source-date <date>",
    "date (YYYY-MM-DD) of rows that have no update date; needed to change stored records",
  ).argParser(parseSourceDate);
  const massClosureOption = new Option(
    "--allow-mass-closure",
    "continue when the refresh closes more than 10% of an office's academies",
  );

  program
    .command("import-regions")
    .description("import the legal dong code table and, optionally, a file of dong points")
    .argument("<file...>")
    .action((files: string[]) =>
      runImportCommand("Regions", (context) => importRegions(context, resolvePaths(files))),
    );

  program
    .command("import-directory")
    .description("import NEIS academy files (CSV, gzipped CSV, workbook or JSON rows)")
    .argument("<file...>")
    .addOption(sourceDateOption)
    .option("--complete", "close the academies that the files omit, in the offices that they cover")
    .addOption(massClosureOption)
    .action((files: string[], flags: DirectoryFlags) =>
      runImportCommand("Directory records", (context) =>
        importDirectory(context, resolvePaths(files), {
          sourceDate: flags.sourceDate,
          isComplete: flags.complete,
          isMassClosureAllowed: flags.allowMassClosure,
        }),
      ),
    );

  program
    .command("sync-directory")
    .description("refresh every office from the NEIS API (needs NEIS_API_KEY)")
    .addOption(massClosureOption)
    .action((flags: DirectoryFlags) => {
      const schema = neisSettingsSchema.required({ NEIS_API_KEY: true });
      const settings = parseSettings(schema, readEnvironment());
      const neis = { apiUrl: settings.NEIS_API_URL, apiKey: settings.NEIS_API_KEY };
      return runImportCommand("Directory records", (context) =>
        syncDirectory(context, neis, { isMassClosureAllowed: flags.allowMassClosure }),
      );
    });

  program
    .command("import-tuition")
    .description(
      "import education office tuition files or the national service's export (workbook or CSV)",
    )
    .argument("<file...>")
    .addOption(sourceDateOption)
    .action((files: string[], flags: FileImportOptions) =>
      runImportCommand("Tuition schedules", (context) =>
        importTuition(context, resolvePaths(files), flags),
      ),
    );

  program
    .command("import-coordinates")
    .description("import building positions from files of road addresses with coordinates")
    .argument("<file...>")
    .addOption(sourceDateOption)
    .action((files: string[], flags: FileImportOptions) =>
      runImportCommand("Buildings", (context) =>
        importCoordinates(context, resolvePaths(files), flags),
      ),
    );
}
