import {
  alertNotArrivedJob,
  purgeAttendanceDataJob,
  recordWeeklySchedulesJob,
} from "../features/attendance/jobs.ts";
import { purgeExpiredCodesJob } from "../features/codes/purgeExpiredCodesJob.ts";
import { notifyTuitionChangeJob } from "../features/listing/notifyTuitionChangeJob.ts";
import { restorePublicDataJob } from "../features/listing/restorePublicDataJob.ts";
import {
  deliverPushesJob,
  deliverUrgentPushesJob,
} from "../features/notifications/deliveryJobs.ts";
import { rewriteDraftsJob } from "../features/reports/model/rewriteDraftsJob.ts";
import { purgeExpiredRowsJob } from "../features/retention/purgeJob.ts";
import { endLocationSharesJob, purgeLocationAuditJob } from "../features/safety/jobs.ts";
import { retryRegistryChecksJob } from "../features/verification/retryRegistryChecksJob.ts";
import { syncDirectoryJob } from "../importer/directory/syncDirectoryJob.ts";
import type { Job } from "./defineJob.ts";

export const jobs: Job[] = [
  alertNotArrivedJob,
  deliverPushesJob,
  deliverUrgentPushesJob,
  endLocationSharesJob,
  notifyTuitionChangeJob,
  purgeAttendanceDataJob,
  purgeExpiredCodesJob,
  purgeExpiredRowsJob,
  purgeLocationAuditJob,
  recordWeeklySchedulesJob,
  restorePublicDataJob,
  retryRegistryChecksJob,
  rewriteDraftsJob,
  syncDirectoryJob,
];
