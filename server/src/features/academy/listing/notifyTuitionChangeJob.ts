import { z } from "zod";
import { splitIntoBatches } from "../../../collections.ts";
import { runWithTransactionContext } from "../../../db/transaction.ts";
import { defineJob } from "../../../jobs/defineJob.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { listUnnotifiedUserIds } from "./courseQueries.ts";

/** Each notification stores `changeId`, so a retry skips the users whom an earlier attempt notified. */
export const notifyTuitionChangeJob = defineJob({
  name: "notifyTuitionChange",
  workerPool: "push",
  maxAttempts: 10,
  payload: z.object({
    changeId: z.uuid(),
    academyId: z.uuid(),
    academyName: z.string(),
    body: z.object({ ko: z.string(), en: z.string() }),
  }),
  async run({ changeId, academyId, academyName, body }, context) {
    const userIds = await listUnnotifiedUserIds(context.db, academyId, changeId);
    for (const recipients of splitIntoBatches(userIds)) {
      await runWithTransactionContext(context, (transactionContext) =>
        enqueueNotification(transactionContext, {
          kind: "tuitionChange",
          recipients,
          academyId,
          recordId: changeId,
          title: {
            ko: `${academyName} 학원비가 바뀌었어요`,
            en: `Tuition changed at ${academyName}`,
          },
          body,
        }),
      );
    }
  },
});
