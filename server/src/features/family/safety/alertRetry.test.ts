import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createFamily } from "../../../../dev/factories/families.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

it("accepts a repeated alert whose elapsedSeconds has grown", async () => {
  const { student } = await createFamily(api);
  const id = randomUUID();
  const sendAlert = (elapsedSeconds) =>
    api
      .as(student)
      .post("/me/alarm-alerts")
      .set("Idempotency-Key", id)
      .send({ id, elapsedSeconds, hasLocationAccess: false });
  await sendAlert(5).expect(200);

  expect((await sendAlert(8)).status).toBe(200);
});
