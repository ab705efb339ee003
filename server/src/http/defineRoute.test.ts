import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { z } from "zod";
import { createChild } from "../../dev/factories/families.ts";
import { createUser } from "../../dev/factories/users.ts";
import { setUpTestApi } from "../../test/testApi.ts";
import { createTextSchema } from "../domain/fields.ts";
import { ApiError } from "../errors/ApiError.ts";
import { SESSION_LIFETIME_DAYS } from "../features/identity/sessions/service.ts";
import { allowAdult } from "./access.ts";
import { defineRoute } from "./defineRoute.ts";

const api = setUpTestApi([
  defineRoute({
    operationId: "createRecord",
    summary: "Insert a row, then refuse the request if shouldFail is set",
    method: "post",
    path: "/records",
    access: allowAdult,
    body: z.object({ name: createTextSchema(5), shouldFail: z.boolean().optional() }),
    response: z.object({ id: z.string() }),
    async handle({ actor, body }, context) {
      const { id } = await createChild(context, actor.userId, { name: body.name });
      if (body.shouldFail) throw new ApiError("forbidden", "shouldFail is true");
      return { id };
    },
  }),
]);

async function listRecordNames() {
  const { rows } = await api.db.query("SELECT name FROM children");
  return rows.map((row) => row.name);
}

function postRecord(user, body, idempotencyKey = randomUUID()) {
  return api.as(user).post("/records").set("Idempotency-Key", idempotencyKey).send(body);
}

describe("authentication", () => {
  it("rejects a guest before it validates the body", async () => {
    const response = await api.guest.post("/records").send({});

    expect(response.body.code).toBe("unauthenticated");
  });

  it("rejects an expired session", async () => {
    const user = await createUser(api);
    api.clock.advanceTime({ days: SESSION_LIFETIME_DAYS });

    const response = await postRecord(user, { name: "a" });

    expect(response.status).toBe(401);
  });
});

describe("validation", () => {
  it("reports a field in the language of Accept-Language", async () => {
    const response = await postRecord(await createUser(api), { name: "abcdef" }).set(
      "Accept-Language",
      "en-US",
    );

    expect(response.body.fields).toEqual({ name: "Use at most 5 characters." });
  });

  it("rejects text with a NUL byte", async () => {
    const response = await postRecord(await createUser(api), { name: "a\0b" });

    expect(response.status).toBe(422);
  });

  it("stores decomposed Hangul as NFC", async () => {
    await postRecord(await createUser(api), { name: "민준".normalize("NFD") });

    expect(await listRecordNames()).toEqual(["민준"]);
  });
});

describe("writes", () => {
  it("rolls back when the handler throws", async () => {
    await postRecord(await createUser(api), { name: "a", shouldFail: true });

    expect(await listRecordNames()).toEqual([]);
  });

  it("applies concurrent requests with one Idempotency-Key once", async () => {
    const user = await createUser(api);
    const key = randomUUID();

    await Promise.all([1, 2, 3].map(() => postRecord(user, { name: "a" }, key)));

    expect(await listRecordNames()).toEqual(["a"]);
  });

  it("returns the first response for a repeated Idempotency-Key", async () => {
    const user = await createUser(api);
    const key = randomUUID();
    const first = await postRecord(user, { name: "a" }, key);

    const second = await postRecord(user, { name: "a" }, key);

    expect(second.body).toEqual({ id: first.body.id });
  });

  it("rejects an Idempotency-Key that is reused with another body", async () => {
    const user = await createUser(api);
    const key = randomUUID();
    await postRecord(user, { name: "a" }, key);

    const response = await postRecord(user, { name: "b" }, key);

    expect(response.body.code).toBe("idempotencyKeyReused");
  });

  it("returns the first response for a key that was stored without input_hash", async () => {
    const user = await createUser(api);
    const key = randomUUID();
    const first = await postRecord(user, { name: "a" }, key);
    await api.db.query("UPDATE idempotency_keys SET input_hash = NULL");

    const second = await postRecord(user, { name: "a" }, key);

    expect(second.body).toEqual({ id: first.body.id });
  });

  it("releases the Idempotency-Key of a rejected request", async () => {
    const user = await createUser(api);
    const key = randomUUID();
    await postRecord(user, { name: "a", shouldFail: true }, key);

    await postRecord(user, { name: "b" }, key);

    expect(await listRecordNames()).toEqual(["b"]);
  });
});
