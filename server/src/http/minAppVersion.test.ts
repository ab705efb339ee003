import { beforeEach, describe, expect, it } from "vitest";
import { createFamily } from "../../dev/factories/families.ts";
import { createUser } from "../../dev/factories/users.ts";
import { setUpTestApi } from "../../test/testApi.ts";
import { safetyRoutes } from "../features/family/safety/routes.ts";
import { healthRoutes } from "../features/workflows/health/routes.ts";
import { routes } from "../routes.ts";
import { VERSION_EXEMPT_OPERATION_IDS } from "./minAppVersion.ts";

const api = setUpTestApi();
const PLAY_STORE_URL = "https://store.example.com/hakwongil";

beforeEach(() => {
  Object.assign(api.settings, { MIN_APP_VERSION: "1.3.0", PLAY_STORE_URL });
});

const listSessions = async (headers) =>
  api
    .as(await createUser(api))
    .get("/me/sessions")
    .set(headers);
const listOperationIds = (routeList) => routeList.map(({ operationId }) => operationId);

it("accepts App-Version equal to MIN_APP_VERSION", async () => {
  expect((await listSessions({ "App-Version": "1.3.0" })).status).toBe(200);
});

it("accepts a request without App-Version while MIN_APP_VERSION is unset", async () => {
  api.settings.MIN_APP_VERSION = undefined;

  expect((await listSessions({})).status).toBe(200);
});

it.each([{ "App-Version": "1.2.9" }, { "App-Version": "latest" }, {}])(
  "rejects the headers %o with a status that every released edit queue retries",
  async (headers) => {
    expect(await listSessions(headers)).toMatchObject({
      status: 429,
      body: { code: "appUpdateRequired" },
    });
  },
);

describe("an app without App-Version", () => {
  it("sends an alarm that the guardian can read", async () => {
    const { student, parent, child } = await createFamily(api);

    await api.as(student).post("/me/alarm-alerts").send({ hasLocationAccess: false }).expect(200);

    const { body } = await api.as(parent).get(`/children/${child.id}/alarm`);
    expect(body.alarm).toMatchObject({ id: expect.any(String) });
  });

  it("reads the store links", async () => {
    const { body } = await api.guest.get("/store-links");

    expect(body).toEqual({ appStoreUrl: null, playStoreUrl: PLAY_STORE_URL });
  });

  it("reads the public pages", async () => {
    expect((await api.guest.get("/privacy-policy")).status).toBe(200);
  });
});

describe("VERSION_EXEMPT_OPERATION_IDS", () => {
  it("contains every safety route and health check", () => {
    expect([...VERSION_EXEMPT_OPERATION_IDS]).toEqual(
      expect.arrayContaining(listOperationIds([...safetyRoutes, ...healthRoutes])),
    );
  });

  it("contains only existing operations", () => {
    expect(listOperationIds(routes)).toEqual(
      expect.arrayContaining([...VERSION_EXEMPT_OPERATION_IDS]),
    );
  });
});
