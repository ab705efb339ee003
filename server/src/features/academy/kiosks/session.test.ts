import { expect, it } from "vitest";
import { closeAccount } from "../../../../dev/factories/academyOwners.ts";
import { createKioskFamily } from "../../../../dev/factories/kiosks.ts";
import { listAuditEvents } from "../../../../test/auditEvents.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { routes } from "../../../routes.ts";
import { deleteUserSessions } from "../../identity/sessions/queries.ts";
import { listKiosks } from "./queries.ts";

const api = setUpTestApi();

const getSessionStatus = async (kiosk) => (await api.as(kiosk).get("/kiosk/session")).status;

it("rejects a kiosk's token on every route that reads a user's session", async () => {
  const { kiosk, academy } = await createKioskFamily(api);
  const userRoutes = routes.filter(({ token }) => token === "required" || token === "optional");

  for (const { method, path, operationId } of userRoutes) {
    const { status } = await api.as(kiosk)[method](path.replaceAll(/\{\w+\}/g, academy.id));
    expect({ operationId, status }).toEqual({ operationId, status: 403 });
  }
});

it("ends when the owner revokes the kiosk", async () => {
  const { kiosk, director, academy } = await createKioskFamily(api);

  await api.as(director).delete(`/academies/${academy.id}/kiosks/${kiosk.id}`).expect(204);

  expect(await getSessionStatus(kiosk)).toBe(401);
});

it("adds no second kiosk when a setup is retried with the same id", async () => {
  const { kiosk, director, academy, owner } = await createKioskFamily(api);
  const body = { id: kiosk.id, name: "입구 태블릿" };

  await api.as(director).post(`/academies/${academy.id}/kiosks`).send(body).expect(200);

  expect(await listKiosks(api.db, owner.accountId)).toHaveLength(1);
});

it("records a retried setup once", async () => {
  const { kiosk, director, academy } = await createKioskFamily(api);
  const body = { id: kiosk.id, name: "입구 태블릿" };

  await api.as(director).post(`/academies/${academy.id}/kiosks`).send(body).expect(200);

  expect(await listAuditEvents(api, "kioskAdded")).toHaveLength(1);
});

it("remains valid when another account sends its id", async () => {
  const { kiosk } = await createKioskFamily(api);
  const { director, academy } = await createKioskFamily(api);
  const body = { id: kiosk.id, name: "입구 태블릿" };

  await api.as(director).post(`/academies/${academy.id}/kiosks`).send(body).expect(404);

  expect(await getSessionStatus(kiosk)).toBe(200);
});

it("deletes the kiosks of an account that closes", async () => {
  const { owner } = await createKioskFamily(api);

  await closeAccount(api, owner);

  expect(await listKiosks(api.db, owner.accountId)).toEqual([]);
});

it("remains valid after the owner's sessions end", async () => {
  const { kiosk, director } = await createKioskFamily(api);

  await deleteUserSessions(api.db, director.id);

  expect(await getSessionStatus(kiosk)).toBe(200);
});

it("notifies the owner when it is ended on the device", async () => {
  const { kiosk, director } = await createKioskFamily(api);

  await api.as(kiosk).delete("/kiosk/session").expect(204);

  expect(await listPushBodies(api, director)).toEqual([
    expect.stringContaining("그 기기에서 해제했어요"),
  ]);
});

it("adds to the change record when it is ended on the device", async () => {
  const { kiosk, director, academy, owner } = await createKioskFamily(api);
  const [{ name }] = await listKiosks(api.db, owner.accountId);

  await api.as(kiosk).delete("/kiosk/session").expect(204);

  const { body } = await api.as(director).get(`/academies/${academy.id}/changes`).expect(200);
  expect(body.items[0]).toMatchObject({ actorName: name, title: expect.stringContaining(name) });
});
