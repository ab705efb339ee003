import { addMonths, subDays } from "date-fns";
import type { DatabaseContext } from "../../../dependencies.ts";
import {
  listOmittedAcademyIds,
  listStoppedSyncs,
} from "../../../importer/directory/syncStatusQueries.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import { hasHolidayData } from "../../academy/classes/holidays.ts";
import { listChangeRequestSummaries } from "../../academy/listingChanges/queries.ts";
import { listVerifications } from "../../academy/verification/queries.ts";
import { listUnsettledReports } from "../../community/listingReports/queries.ts";
import { isWaitingForOperator } from "../../community/listingReports/service.ts";
import { listModeratedPosts } from "../../community/moderation/reportQueries.ts";
import { listPostsDueSoon } from "../../community/moderation/rightsComplaints.ts";
import { summarizeFailedPushes } from "../../notifications/failedPushQueries.ts";

const CLI = "npm run start:cli --";
const HOLIDAY_NOTICE_MONTHS = 2;

/** One kind of work for the operator. Its text holds counts and no personal data. */
export interface OperatorTask {
  summary: string;
  command: string;
  /** One for each waiting item. */
  itemKeys: string[];
  /** Set when the operator may have nothing to change, so that no reminder follows. */
  isMailedOnce?: boolean;
}

function createCountedTask(label: string, command: string, ids: string[]): OperatorTask {
  const itemKeys = ids.map((id) => `${command} ${id}`);
  return { summary: `${label}: ${ids.length}`, command: `${CLI} ${command}`, itemKeys };
}

async function listRequestTasks({ db, clock }: DatabaseContext): Promise<OperatorTask[]> {
  const now = clock.now();
  const getId = ({ id }: { id: string }) => id;
  const claims = await listVerifications(db, "pending");
  const changes = await listChangeRequestSummaries(db, "pending");
  const reportedPosts = await listModeratedPosts(db, "reported");
  const duePosts = await listPostsDueSoon(db, now);
  const reports = (await listUnsettledReports(db)).filter((report) =>
    isWaitingForOperator(report, now),
  );
  return [
    createCountedTask("Claims of an academy", "list-claims", claims.map(getId)),
    createCountedTask("Requests for a new name or address", "list-claims", changes.map(getId)),
    createCountedTask(
      "Reported posts",
      "list-posts",
      // A post that is reported again after a dismissal is a new item.
      reportedPosts.map((post) => `${post.postId} ${post.firstReportedAt ?? ""}`),
    ),
    createCountedTask(
      "Hidden posts that need a final decision",
      "list-posts --status due",
      duePosts.map((post) => post.postId),
    ),
    createCountedTask("Listing reports", "list-listing-reports", reports.map(getId)),
  ];
}

async function listServiceTasks({ db, clock }: DatabaseContext): Promise<OperatorTask[]> {
  const now = clock.now();
  const omittedIds = await listOmittedAcademyIds(db);
  const { pushCount, lastFailedAt } = await summarizeFailedPushes(db, subDays(now, 1));
  const year = Number(formatSeoulDate(addMonths(now, HOLIDAY_NOTICE_MONTHS)).slice(0, 4));
  return [
    {
      summary: "The directory refresh stopped.",
      command: `${CLI} sync-directory`,
      itemKeys: (await listStoppedSyncs(db, now)).map(({ stoppedAt }) => `sync ${stoppedAt}`),
    },
    {
      ...createCountedTask(
        "Verified academies that the public data omits",
        "list-omitted-listings",
        omittedIds,
      ),
      isMailedOnce: true,
    },
    {
      summary: `Pushes given up in the last 24 hours: ${pushCount}`,
      command: `${CLI} list-failed-pushes --days 1`,
      itemKeys: lastFailedAt ? [`push ${lastFailedAt}`] : [],
      isMailedOnce: true,
    },
    {
      summary: `The public holidays of ${year} are missing. Update the package and deploy.`,
      command: "npm install @hyunbinseo/holidays-kr@latest",
      itemKeys: hasHolidayData(year) ? [] : [`holidays ${year}`],
    },
  ];
}

export async function listOperatorTasks(context: DatabaseContext): Promise<OperatorTask[]> {
  const tasks = [...(await listRequestTasks(context)), ...(await listServiceTasks(context))];
  return tasks.filter((task) => task.itemKeys.length > 0);
}
