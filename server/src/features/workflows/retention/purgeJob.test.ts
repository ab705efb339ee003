import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createNotification } from "../../../../dev/factories/notifications.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { claimIdempotencyKey } from "../../identity/idempotency/queries.ts";
import { purgeExpiredRowsJob } from "./purgeJob.ts";

const api = setUpTestApi();

describe("purgeExpiredRows", () => {
  it.each([
    { table: "notifications", ageDays: 89, expectedRowCount: 1 },
    { table: "notifications", ageDays: 91, expectedRowCount: 0 },
    { table: "idempotency_keys", ageDays: 179, expectedRowCount: 1 },
    { table: "idempotency_keys", ageDays: 181, expectedRowCount: 0 },
    { table: "sessions", ageDays: 179, expectedRowCount: 1 },
    { table: "sessions", ageDays: 181, expectedRowCount: 0 },
  ])(
    "leaves $expectedRowCount rows in $table after $ageDays days",
    async ({ table, ageDays, expectedRowCount }) => {
      const { id: userId } = await createUser(api);
      await createNotification(api, userId);
      await claimIdempotencyKey(
        api.db,
        { userId, key: randomUUID(), operationId: "createChild" },
        Buffer.from("input hash"),
        api.clock.now(),
      );
      api.clock.advanceTime({ days: ageDays });

      await purgeExpiredRowsJob.execute({}, api);

      expect((await api.pool.query(`SELECT FROM ${table}`)).rowCount).toBe(expectedRowCount);
    },
  );
});
