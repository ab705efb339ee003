import { randomUUID } from "node:crypto";
import type { AuthoredReport } from "../../src/features/community/listingReports/queries.ts";
import { insertRow, type FactoryContext } from "./insertRow.ts";
import { createUser } from "./users.ts";

/** Without `reporterId`, a new parent is the reporter. */
export async function createListingReport(
  context: FactoryContext,
  academyId: string,
  overrides: Partial<AuthoredReport & { createdAt: Date }> = {},
) {
  const report = {
    id: randomUUID(),
    academyId,
    topic: "phone",
    details: "",
    createdAt: context.clock.now(),
    ...overrides,
    reporterId: overrides.reporterId ?? (await createUser(context)).id,
  };
  await insertRow(context.db, "listing_reports", report);
  return report;
}
