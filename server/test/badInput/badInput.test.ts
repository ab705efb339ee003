import { crc32 } from "node:zlib";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { resolveActor } from "../authorization/actors.ts";
import { createValidRequest, operations } from "../authorization/operations.ts";
import { setUpTestApi } from "../testApi.ts";
import { createRequestArbitrary } from "./requestArbitrary.ts";

const api = setUpTestApi();

// A request can delete its record or use up its code, so each seed starts with new records.
const REQUESTS_PER_SEED = 16;
const seedCount = Number(process.env.BAD_INPUT_SEED_COUNT ?? 1);
const seeds = Array.from({ length: seedCount }, (_value, index) => index + 1);

describe.each(seeds)("generated input with seed %i", (seed) => {
  it.each(operations)("causes no server error in $operationId", async (operation) => {
    const validRequest = await createValidRequest(api, operation);
    const actorName = operation.allowed.find((name) => name !== "guest");
    const { token } = await resolveActor(api, validRequest.scenario, actorName);
    const requests = fc.sample(createRequestArbitrary(operation, validRequest), {
      seed: crc32(operation.operationId, seed),
      numRuns: REQUESTS_PER_SEED,
      unbiased: true,
    });

    for (const request of requests) {
      const response = await api.guest[operation.method](request.url)
        .auth(token, { type: "bearer" })
        .type("json")
        .set(request.headers)
        .send(request.body);

      expect(response.status, `request: ${JSON.stringify(request)}`).toBeLessThan(500);
    }
  });
});
