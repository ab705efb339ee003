import { expect, it, onTestFinished, vi } from "vitest";
import { createFamily } from "../../dev/factories/families.ts";
import { createUser } from "../../dev/factories/users.ts";
import { DevicePushSender } from "../../src/features/notifications/DevicePushSender.ts";
import { routes } from "../../src/routes.ts";
import { setUpTestApi } from "../testApi.ts";

const api = setUpTestApi();

async function exhaustPool(pool) {
  const clients = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  onTestFinished(() => clients.forEach((client) => client.release()));
}

it("accepts and pushes an alarm while the other pools are exhausted", async () => {
  const send = vi.fn().mockResolvedValue({ status: "accepted" });
  api.pushSender = new DevicePushSender(api, { fcm: { send } });
  const { parent, student } = await createFamily(api);
  await api.as(parent).put("/me/push-token").send({ platform: "android", token: "phone" });
  await exhaustPool(api.pool);
  await exhaustPool(api.publicReadPool);

  await api.as(student).post("/me/alarm-alerts").send({ hasLocationAccess: false }).expect(200);
  await api.runJobs();

  expect(send).toHaveBeenCalledOnce();
});

it("runs a search without a connection of the general pool", async () => {
  const user = await createUser(api);
  await exhaustPool(api.pool);

  expect((await api.as(user).get("/academies")).status).toBe(200);
});

it("assigns each write of a student's alarm the alarm traffic class", () => {
  const alarmWrites = routes.filter(
    ({ method, path }) => method !== "get" && path.startsWith("/me/alarm-alerts"),
  );

  expect(new Set(alarmWrites.map((route) => route.trafficClass))).toEqual(new Set(["alarm"]));
});
