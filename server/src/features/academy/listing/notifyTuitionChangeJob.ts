import { z } from "zod";
import { defineJob } from "../../../jobs/defineJob.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { listUnnotifiedUserIds } from "./courseQueries.ts";

const RECIPIENTS_PER_STATEMENT = 1000;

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
    for (let offset = 0; offset < userIds.length; offset += RECIPIENTS_PER_STATEMENT) {
      await enqueueNotification(context, {
        kind: "tuitionChange",
        recipients: userIds.slice(offset, offset + RECIPIENTS_PER_STATEMENT),
        academyId,
        recordId: changeId,
        title: {
          ko: `${academyName} 학원비가 바뀌었어요`,
          en: `Tuition changed at ${academyName}`,
        },
        body,
      });
    }
  },
});
