import { describe, expect, it } from "vitest";
import { createFamily } from "../../../../dev/factories/families.ts";
import { createSharingFamily, SHARED_POSITION } from "../../../../dev/factories/locationShares.ts";
import { isPositionStored, readLocation } from "../../../../test/locationSharing.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { createSession } from "../../identity/sessions/service.ts";
import { endLocationSharesJob } from "./jobs.ts";

const api = setUpTestApi();

const NEXT_POSITION = { lat: 37.5011, lng: 127.0633, accuracyM: null };

const startShare = ({ student }) => api.as(student).post("/me/location-shares");
const endShare = ({ student, share }) => api.as(student).delete(`/me/location-shares/${share.id}`);
const sendPosition = ({ student, share }, position = NEXT_POSITION) =>
  api.as(student).put(`/me/location-shares/${share.id}/position`).send(position);

describe("starting", () => {
  it("is rejected without the student's consent", async () => {
    const response = await startShare(await createFamily(api));

    expect(response.body.code).toBe("locationConsentRequired");
  });

  it("pushes the time to the guardian", async () => {
    const family = await createFamily(api);
    await api.as(family.student).put("/me/location-consent");

    await startShare(family);

    expect(await listPushBodies(api, family.parent)).toEqual([
      expect.stringContaining("오후 4:00에 위치 공유를 켰어요"),
    ]);
  });

  it("pushes once when the request is repeated", async () => {
    const family = await createFamily(api);
    await api.as(family.student).put("/me/location-consent");

    await startShare(family);
    await startShare(family).expect(200);

    expect(await listPushBodies(api, family.parent)).toHaveLength(1);
  });

  it("creates one share for concurrent requests", async () => {
    const family = await createFamily(api);
    await api.as(family.student).put("/me/location-consent");

    const [first, second] = await Promise.all([startShare(family), startShare(family)]);

    expect(second.body).toEqual({ id: first.body.id, remainingSeconds: 7200 });
  });

  it("ends the share of the student's other phone", async () => {
    const family = await createSharingFamily(api);

    await startShare({ student: { token: await createSession(api, family.student.id) } });

    expect((await sendPosition(family)).body.code).toBe("locationShareEnded");
  });
});

describe("a position", () => {
  it("reaches the guardian with its time and age", async () => {
    const family = await createSharingFamily(api);
    await sendPosition(family).expect(204);

    api.clock.advanceTime({ seconds: 40 });

    expect(await readLocation(api, family)).toMatchObject({
      remainingSeconds: 7160,
      position: { ...NEXT_POSITION, at: "2027-01-08T07:00:00.000Z", ageSeconds: 40 },
    });
  });

  it("replaces the previous one", async () => {
    const family = await createSharingFamily(api);

    await sendPosition(family);

    expect(await isPositionStored(api)).toBe(false);
  });

  it("moves the marker after one from a phone whose clock is a year ahead", async () => {
    const family = await createSharingFamily(api);
    await sendPosition(family, { ...SHARED_POSITION, at: "2028-01-08T07:00:00.000Z" }).expect(204);
    api.clock.advanceTime({ minutes: 1 });

    await sendPosition(family);

    const { position } = await readLocation(api, family);
    expect(position).toMatchObject({ ...NEXT_POSITION, at: "2027-01-08T07:01:00.000Z" });
  });

  it("cannot restart an ended share", async () => {
    const family = await createSharingFamily(api);
    await endShare(family);

    await sendPosition(family).expect(404);

    expect(await readLocation(api, family)).toMatchObject({
      remainingSeconds: null,
      position: null,
    });
  });

  it("cannot enter a later share", async () => {
    const family = await createSharingFamily(api);
    await endShare(family);
    await startShare(family);

    await sendPosition(family).expect(404);

    expect(await readLocation(api, family)).toMatchObject({
      remainingSeconds: 7200,
      position: null,
    });
  });

  it("is not stored when it is concurrent with the end", async () => {
    const family = await createSharingFamily(api);
    const updates = Array.from({ length: 20 }, () => sendPosition(family, SHARED_POSITION));

    await Promise.all([endShare(family), ...updates]);

    expect(await isPositionStored(api)).toBe(false);
  });
});

describe("ending", () => {
  it("pushes once when the request is repeated", async () => {
    const family = await createSharingFamily(api);

    await endShare(family);
    await endShare(family).expect(204);

    expect(await listPushBodies(api, family.parent)).toEqual([
      "민준 학생의 위치 공유가 오후 4:00에 꺼졌어요.",
    ]);
  });

  it("does not affect a later share", async () => {
    const family = await createSharingFamily(api);
    await endShare(family);
    await startShare(family);

    await endShare(family);

    expect((await readLocation(api, family)).remainingSeconds).toBe(7200);
  });

  it("does not affect another student's share", async () => {
    const family = await createSharingFamily(api);
    const { student } = await createFamily(api);

    await endShare({ student, share: family.share });

    expect(await isPositionStored(api)).toBe(true);
  });

  it("is pushed after the student signs out", async () => {
    const family = await createSharingFamily(api);
    await api.as(family.student).post("/auth/signout").expect(204);

    await endLocationSharesJob.execute({}, api);

    expect(await listPushBodies(api, family.parent)).toContainEqual(
      expect.stringContaining("꺼졌어요"),
    );
  });
});

describe("the two-hour limit", () => {
  it("keeps a share one second before it", async () => {
    const family = await createSharingFamily(api);
    api.clock.advanceTime({ seconds: 7199 });

    await endLocationSharesJob.execute({}, api);

    expect((await readLocation(api, family)).position).toMatchObject(SHARED_POSITION);
  });

  it("hides the position before the job runs", async () => {
    const family = await createSharingFamily(api);

    api.clock.advanceTime({ hours: 2 });

    expect(await readLocation(api, family)).toMatchObject({
      position: null,
      endedAt: "2027-01-08T09:00:00.000Z",
    });
  });

  it("rejects a position before the job runs", async () => {
    const family = await createSharingFamily(api);

    api.clock.advanceTime({ hours: 2 });

    expect((await sendPosition(family)).body.code).toBe("locationShareEnded");
  });

  it("erases the position with no call from the phone", async () => {
    await createSharingFamily(api);
    api.clock.advanceTime({ hours: 2 });

    await endLocationSharesJob.execute({}, api);

    expect(await isPositionStored(api)).toBe(false);
  });

  it("pushes the time of expiry once", async () => {
    const { parent } = await createSharingFamily(api);
    api.clock.advanceTime({ hours: 2, minutes: 5 });

    await endLocationSharesJob.execute({}, api);
    await endLocationSharesJob.execute({}, api);

    expect(await listPushBodies(api, parent)).toEqual([
      expect.stringContaining("시간이 다 되어 오후 6:00에"),
    ]);
  });
});
