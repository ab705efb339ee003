import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createFamily } from "../../../../dev/factories/families.ts";
import { createSharingFamily, SHARED_POSITION } from "../../../../dev/factories/locationShares.ts";
import { readLocation } from "../../../../test/locationSharing.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { SHARE_REQUEST_THROTTLE } from "./guardianService.ts";

const api = setUpTestApi();

const sendAlert = ({ student }, hasLocationAccess = true) =>
  api.as(student).post("/me/alarm-alerts").send({ hasLocationAccess });
const requestShare = ({ parent, child }) =>
  api.as(parent).post(`/children/${child.id}/location-requests`);

describe("an alarm alert", () => {
  it("pushes once when the phone retries it", async () => {
    const family = await createFamily(api);
    const idempotencyKey = randomUUID();

    await sendAlert(family).set("Idempotency-Key", idempotencyKey);
    await sendAlert(family).set("Idempotency-Key", idempotencyKey);

    expect(await listPushBodies(api, family.parent)).toEqual([
      "민준 학생이 오후 4:00에 경보음을 울렸어요. 바로 연락해 주세요.",
    ]);
  });

  it.each([
    { hasConsent: true, hasLocationAccess: true, expected: 7200 },
    { hasConsent: true, hasLocationAccess: false, expected: null },
    { hasConsent: false, hasLocationAccess: true, expected: null },
  ])(
    "gives remainingSeconds $expected with hasConsent $hasConsent and hasLocationAccess $hasLocationAccess",
    async ({ hasConsent, hasLocationAccess, expected }) => {
      const family = await createFamily(api);
      if (hasConsent) await api.as(family.student).put("/me/location-consent");

      await sendAlert(family, hasLocationAccess).expect(200);

      expect((await readLocation(api, family)).remainingSeconds).toBe(expected);
    },
  );

  it("renews an active share and keeps its position", async () => {
    const family = await createSharingFamily(api);
    api.clock.advanceTime({ minutes: 119 });

    await sendAlert(family);

    expect(await readLocation(api, family)).toMatchObject({
      remainingSeconds: 7200,
      position: SHARED_POSITION,
    });
  });

  it.each([
    { minutes: 119, expected: "2027-01-08T07:00:00.000Z" },
    { minutes: 120, expected: null },
  ])("sets alarmAt to $expected after $minutes minutes", async ({ minutes, expected }) => {
    const family = await createFamily(api);
    await sendAlert(family);

    api.clock.advanceTime({ minutes });

    expect((await readLocation(api, family)).alarmAt).toBe(expected);
  });
});

describe("a request to share", () => {
  it("pushes the guardian's name to the student", async () => {
    const family = await createFamily(api);

    await requestShare(family);

    expect(await listPushBodies(api, family.student)).toEqual([
      "김하늘 님이 오후 4:00에 위치 공유를 부탁했어요.",
    ]);
  });

  it("does not start a share", async () => {
    const family = await createFamily(api);
    await api.as(family.student).put("/me/location-consent");

    await requestShare(family).expect(204);

    expect((await readLocation(api, family)).remainingSeconds).toBeNull();
  });

  it("is throttled", async () => {
    const family = await createFamily(api);
    for (let count = 0; count < SHARE_REQUEST_THROTTLE.maxUseCount; count++) {
      await requestShare(family).expect(204);
    }

    expect((await requestShare(family)).body.code).toBe("rateLimited");
  });

  it("is rejected when the student is signed out", async () => {
    const family = await createFamily(api);
    await api.as(family.student).post("/auth/signout");

    expect((await requestShare(family)).body.code).toBe("childPhoneNotPaired");
  });
});
