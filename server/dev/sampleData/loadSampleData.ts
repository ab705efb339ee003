import sql from "sql-template-tag";
import { queryOptionalRow } from "../../src/db/query.ts";
import { runInTransaction } from "../../src/db/transaction.ts";
import type { Dependencies } from "../../src/dependencies.ts";
import { loadSampleAccounts } from "./accounts.ts";
import { loadSampleAttendance } from "./attendance.ts";
import { loadSampleChangeRecord } from "./changeRecord.ts";
import { loadSampleBilling } from "./billing.ts";
import { loadSampleDevices } from "./devices.ts";
import { loadSampleDirectory } from "./directory.ts";
import { loadSampleEnrollments } from "./enrollments.ts";
import { loadSampleComparison, loadSampleFavorites } from "./favorites.ts";
import { loadSampleInbox } from "./inbox.ts";
import { loadSampleInquiries } from "./inquiries.ts";
import { loadSampleKiosk } from "./kiosks.ts";
import { loadSampleListingReports } from "./listingReports.ts";
import { loadSampleLocationShares } from "./locationShares.ts";
import { loadSampleMembers } from "./members.ts";
import { loadSampleNotifications } from "./notifications.ts";
import { loadSamplePosts } from "./posts.ts";
import { loadSampleRoster } from "./roster.ts";

/** Loads the fictional data, unless the database already has an academy. */
export async function loadSampleData(dependencies: Dependencies): Promise<void> {
  await runInTransaction(dependencies.pool, async (db) => {
    if (await queryOptionalRow(db, sql`SELECT 1 FROM academies LIMIT 1`)) return;

    const context = { ...dependencies, db };
    await loadSampleDirectory(context);
    await loadSampleAccounts(context);
    await loadSampleDevices(context);
    await loadSampleMembers(context);
    await loadSampleKiosk(context);
    await loadSampleLocationShares(context);
    await loadSampleFavorites(context);
    await loadSampleComparison(context);
    await loadSampleInquiries(context);
    await loadSampleEnrollments(context);
    await loadSampleRoster(context);
    await loadSampleBilling(context);
    await loadSampleAttendance(context);
    await loadSampleChangeRecord(context);
    await loadSamplePosts(context);
    await loadSampleListingReports(context);
    await loadSampleNotifications(context);
    await loadSampleInbox({ ...context, reportGenerator: null });
  });
}
