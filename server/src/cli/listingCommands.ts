import type { Command } from "commander";
import { groupItems } from "../collections.ts";
import type { OperatorContext } from "../dependencies.ts";
import { listCourses } from "../features/academy/listing/courseQueries.ts";
import { listUnsettledReports } from "../features/community/listingReports/queries.ts";
import { isWaitingForOperator } from "../features/community/listingReports/service.ts";
import {
  MAX_FOUND_LISTING_COUNT,
  listListingsById,
  searchListings,
  type ListingSummary,
} from "../features/workflows/listingCorrection/queries.ts";
import {
  dismissListingReport,
  removeCorrections,
} from "../features/workflows/listingCorrection/service.ts";
import { listOmittedAcademyIds } from "../importer/directory/syncStatusQueries.ts";
import { runCommand } from "./commandContext.ts";
import { parseId } from "./parseId.ts";
import { parseReason } from "./parseReason.ts";

async function describeListing({ pool }: OperatorContext, listing: ListingSummary) {
  const courses = await listCourses(pool, listing.academyId);
  return {
    ...listing,
    courses: courses.map(({ id, name, monthlyFeeKRW }) => `${name}=${monthlyFeeKRW} (${id})`),
  };
}

async function printListingReports(context: OperatorContext): Promise<void> {
  const allReports = await listUnsettledReports(context.pool);
  const reportsByAcademyId = groupItems(allReports, (report) => report.academyId);
  for (const listing of await listListingsById(context.pool, [...reportsByAcademyId.keys()])) {
    const reports = reportsByAcademyId.get(listing.academyId)?.map((report) => ({
      reportId: report.id,
      topic: report.topic,
      details: report.details,
      reporter: report.reporterEmail,
      reportedAt: report.createdAt,
      waitsFor: isWaitingForOperator(report, context.clock.now()) ? "operator" : "owner",
    }));
    // console.log escapes the control characters in an object's strings.
    console.log({ ...(await describeListing(context, listing)), reports });
  }
  console.log(`Unsettled listing reports: ${allReports.length}`);
}

async function printListings(context: OperatorContext, listings: ListingSummary[]): Promise<void> {
  for (const listing of listings) console.log(await describeListing(context, listing));
  console.log(`Listings: ${listings.length}`);
}

export function addListingCommands(program: Command): void {
  program
    .command("list-listing-reports")
    .description("list the unsettled reports of wrong information, with their listings")
    .action(() => runCommand(printListingReports));

  program
    .command("dismiss-listing-report")
    .description("settle a report without a correction")
    .argument("<reportId>", "from list-listing-reports", parseId)
    .requiredOption("--reason <text>", "shown to the reporter", parseReason)
    .action((reportId: string, { reason }: { reason: string }) =>
      runCommand(async (context) => {
        await dismissListingReport(context, reportId, reason);
        console.log("The report is dismissed.");
      }),
    );

  program
    .command("remove-corrections")
    .description("return a corrected listing to its public data")
    .argument("<academyId>", "from find-listings", parseId)
    .action((academyId: string) =>
      runCommand(async (context) => {
        await removeCorrections(context, academyId);
        console.log("The corrections are removed. A running server restores the public data.");
      }),
    );

  program
    .command("find-listings")
    .description(`list up to ${MAX_FOUND_LISTING_COUNT} listings, open or closed`)
    .argument("<word...>", "parts of the name or the address")
    .action((words: string[]) =>
      runCommand(async (context) =>
        printListings(context, await searchListings(context.pool, words)),
      ),
    );

  program
    .command("list-omitted-listings")
    .description("list the verified academies that the public data no longer has")
    .action(() =>
      runCommand(async (context) => {
        const academyIds = await listOmittedAcademyIds(context.pool);
        await printListings(context, await listListingsById(context.pool, academyIds));
      }),
    );
}
