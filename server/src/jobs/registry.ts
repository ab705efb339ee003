import {
  alertNotArrivedJob,
  purgeAttendanceDataJob,
  recordWeeklySchedulesJob,
} from "../features/attendance/jobs.ts";
import { purgeExpiredCodesJob } from "../features/codes/purgeExpiredCodesJob.ts";
import {
  deliverPushesJob,
  deliverUrgentPushesJob,
} from "../features/notifications/deliveryJobs.ts";
import { rewriteDraftsJob } from "../features/reports/model/rewriteDraftsJob.ts";
import { purgeExpiredRowsJob } from "../features/retention/purgeJob.ts";
import { notifyTuitionChangeJob } from "../features/listing/notifyTuitionChangeJob.ts";
import { endLocationSharesJob, purgeLocationAuditJob } from "../features/safety/jobs.ts";
import { restorePublicDataJob } from "../features/listing/resetListing.ts";
import { retryRegistryChecksJob } from "../features/verification/registryCheck.ts";
import { syncDirectoryJob } from "../importer/directory/syncDirectoryJob.ts";
import type { Job } from "./defineJob.ts";

const jobsByName: Record<string, Job> = {
  // One line for each job.
  deliverPushesJob,
  deliverUrgentPushesJob,
  purgeExpiredRowsJob,
  purgeExpiredCodesJob,
  rewriteDraftsJob,
  syncDirectoryJob,
  endLocationSharesJob,
  purgeLocationAuditJob,
  restorePublicDataJob,
  alertNotArrivedJob,
  purgeAttendanceDataJob,
  recordWeeklySchedulesJob,
  retryRegistryChecksJob,
  notifyTuitionChangeJob,
};

export const jobs = Object.values(jobsByName);
