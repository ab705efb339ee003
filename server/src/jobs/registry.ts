import { alertNotArrivedJob, purgeAttendanceDataJob } from "../features/academy/attendance/jobs.ts";
import { eraseClosedAccountsJob } from "../features/academy/closing/eraseClosedAccountsJob.ts";
import { purgeExpiredCodesJob } from "../features/workflows/retention/purgeExpiredCodesJob.ts";
import { flushTuitionChangesJob } from "../features/academy/listing/flushTuitionChangesJob.ts";
import { notifyTuitionChangeJob } from "../features/academy/listing/notifyTuitionChangeJob.ts";
import { restorePublicDataJob } from "../features/academy/listing/restorePublicDataJob.ts";
import {
  deliverAlarmPushesJob,
  deliverPushesJob,
  deliverUrgentPushesJob,
} from "../features/notifications/deliveryJobs.ts";
import {
  issueInvoicesJob,
  purgeExpiredLedgersJob,
  sendDueRemindersJob,
} from "../features/academy/billing/jobs.ts";
import { mailAlarmJob } from "../features/notifications/mailAlarmJob.ts";
import { rewriteDraftsJob } from "../features/academy/reports/model/rewriteDraftsJob.ts";
import { notifyStatusChangesJob } from "../features/academy/roster/notifyStatusChangesJob.ts";
import { revokeClassAccessJob } from "../features/academy/roster/revokeClassAccessJob.ts";
import { remindTuitionDueJob } from "../features/workflows/familyTuition/remindTuitionDueJob.ts";
import { mailOperatorJob } from "../features/workflows/operatorMail/mailOperatorJob.ts";
import { purgeExpiredRowsJob } from "../features/workflows/retention/purgeJob.ts";
import {
  endLocationSharesJob,
  purgeAlarmsJob,
  purgeLocationAuditJob,
} from "../features/family/safety/jobs.ts";
import { markAutomaticPaymentsJob } from "../features/family/enrollments/markAutomaticPaymentsJob.ts";
import { retryRegistryChecksJob } from "../features/academy/verification/retryRegistryChecksJob.ts";
import { syncDirectoryJob } from "../importer/directory/syncDirectoryJob.ts";
import type { Job } from "./defineJob.ts";

export const jobs: Job[] = [
  alertNotArrivedJob,
  deliverAlarmPushesJob,
  deliverPushesJob,
  deliverUrgentPushesJob,
  endLocationSharesJob,
  eraseClosedAccountsJob,
  issueInvoicesJob,
  flushTuitionChangesJob,
  mailAlarmJob,
  mailOperatorJob,
  markAutomaticPaymentsJob,
  notifyStatusChangesJob,
  notifyTuitionChangeJob,
  purgeAttendanceDataJob,
  purgeExpiredCodesJob,
  purgeExpiredLedgersJob,
  purgeExpiredRowsJob,
  purgeAlarmsJob,
  purgeLocationAuditJob,
  remindTuitionDueJob,
  restorePublicDataJob,
  retryRegistryChecksJob,
  revokeClassAccessJob,
  rewriteDraftsJob,
  sendDueRemindersJob,
  syncDirectoryJob,
];
