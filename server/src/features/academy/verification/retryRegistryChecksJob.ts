import { z } from "zod";
import { defineJob } from "../../../jobs/defineJob.ts";
import { listUncheckedVerifications } from "./queries.ts";
import { checkVerification } from "./registryCheck.ts";

const JOB_CALL_TIMEOUT_MS = 15_000;
const MAX_FAILURES_PER_RUN = 3;

export const retryRegistryChecksJob = defineJob({
  name: "retryRegistryChecks",
  schedule: "*/5 * * * *",
  payload: z.object({}),
  async run(_payload, context) {
    let failureCount = 0;
    for (const verification of await listUncheckedVerifications(context.db)) {
      if (!(await checkVerification(context, verification, JOB_CALL_TIMEOUT_MS))) failureCount += 1;
      if (failureCount === MAX_FAILURES_PER_RUN) return;
    }
  },
});
