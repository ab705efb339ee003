import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  createPointAtDistance,
  createScanningFamily,
} from "../../../../dev/factories/attendance.ts";
import { addGuardian } from "../../../../dev/factories/families.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { listPushes } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { purgeAttendanceDataJob } from "./jobs.ts";

const api = setUpTestApi();

function sendScan({ student, code }, { distanceM = 80, ...overrides } = {}) {
  const scan = { ...code, ...createPointAtDistance(distanceM), accuracyM: 10, ...overrides };
  return api.as(student).post("/attendance").send(scan);
}

function sendCorrection({ student }, eventId, kind) {
  return api.as(student).patch(`/me/attendance/${eventId}`).send({ kind });
}

async function listStoredEvents() {
  const statement = `
    SELECT kind, accepted, distance_m AS "distanceM", lat
    FROM attendance_events LEFT JOIN scan_positions ON event_id = id ORDER BY at`;
  return (await api.db.query(statement)).rows;
}

describe("after 12 rejected scans", () => {
  async function createRefusedStudent() {
    const family = await createScanningFamily(api);
    for (let index = 0; index < 12; index++) await sendScan(family, { distanceM: 400 });
    return family;
  }

  it("has stored 10 of them", async () => {
    await createRefusedStudent();

    expect(await listStoredEvents()).toHaveLength(10);
  });

  it("accepts a valid scan", async () => {
    expect((await sendScan(await createRefusedStudent())).status).toBe(200);
  });
});

describe("position", () => {
  it("accepts a scan when distanceM is 150", async () => {
    const { body } = await sendScan(await createScanningFamily(api), { distanceM: 150 });

    expect(body.event).toMatchObject({
      kind: "in",
      distanceM: 150,
      at: "2027-01-08T07:00:00.000Z",
    });
  });

  it.each([
    [{ distanceM: 151 }, "scanTooFar"],
    [{ distanceM: 80, accuracyM: 3000 }, "scanAccuracyPoor"],
    [{ distanceM: 400, accuracyM: 3000 }, "scanAccuracyPoor"],
    [{ distanceM: 9000, accuracyM: 3000 }, "scanTooFar"],
    [{ isMocked: true }, "scanPositionMocked"],
  ])("rejects %j with %s", async (overrides, code) => {
    const response = await sendScan(await createScanningFamily(api), overrides);

    expect(response).toMatchObject({ status: 422, body: { code } });
  });

  it("saves a rejected scan with accepted false", async () => {
    await sendScan(await createScanningFamily(api), { distanceM: 400 });

    expect(await listStoredEvents()).toMatchObject([{ accepted: false, distanceM: 400 }]);
  });

  it.each([
    [23, expect.any(Number)],
    [25, null],
  ])("after %i hours has lat %o and keeps distanceM", async (hours, lat) => {
    await sendScan(await createScanningFamily(api));

    api.clock.advanceTime({ hours });
    await purgeAttendanceDataJob.execute({}, api);

    expect(await listStoredEvents()).toMatchObject([{ lat, distanceM: 80 }]);
  });
});

describe("entrance code", () => {
  it.each([{ signature: "A".repeat(22) }, { signature: "서명" }, { academyId: randomUUID() }])(
    "rejects the forged code %#",
    async (overrides) => {
      const { body } = await sendScan(await createScanningFamily(api), overrides);

      expect(body.code).toBe("invalidEntranceCode");
    },
  );

  it("rejects the previous code after a reissue", async () => {
    const family = await createScanningFamily(api);

    await api.as(family.director).post(`/academies/${family.academy.id}/entrance/code`).expect(204);

    expect((await sendScan(family)).body.code).toBe("invalidEntranceCode");
  });

  it("rejects the code after the ownership ends", async () => {
    const family = await createScanningFamily(api);

    await api.as(family.director).delete("/me").expect(204);

    expect((await sendScan(family)).body.code).toBe("invalidEntranceCode");
  });

  it.each([{ childId: null }, { status: "paused" }, { status: "withdrawn" }])(
    "rejects a student whose roster entry has %j",
    async (rosterEntry) => {
      const response = await sendScan(await createScanningFamily(api, { rosterEntry }));

      expect(response).toMatchObject({ status: 403, body: { code: "notOnRoster" } });
    },
  );
});

describe("alternation", () => {
  it("returns the first event for a rescan at 119 s", async () => {
    const family = await createScanningFamily(api);
    const { event } = (await sendScan(family)).body;

    api.clock.advanceTime({ seconds: 119 });

    expect((await sendScan(family)).body).toMatchObject({ event, isDuplicate: true });
  });

  it("records Out for a rescan at 121 s", async () => {
    const family = await createScanningFamily(api);
    await sendScan(family);

    api.clock.advanceTime({ seconds: 121 });

    expect((await sendScan(family)).body).toMatchObject({
      event: { kind: "out" },
      isDuplicate: false,
    });
  });

  it("records In 15 s after a rejected scan", async () => {
    const family = await createScanningFamily(api);
    await sendScan(family, { distanceM: 400 });

    api.clock.advanceTime({ seconds: 15 });

    expect((await sendScan(family)).body).toMatchObject({
      event: { kind: "in" },
      isDuplicate: false,
    });
  });

  it.each([
    ["2027-01-09T08:50", "2027-01-09T12:00", "out"],
    ["2027-01-09T23:00", "2027-01-10T08:00", "in"],
  ])("after %s in Seoul records %s as %s", async (firstTime, secondTime, kind) => {
    const family = await createScanningFamily(api);
    api.clock.setTime(`${firstTime}+09:00`);
    await sendScan(family);

    api.clock.setTime(`${secondTime}+09:00`);

    expect((await sendScan(family)).body.event.kind).toBe(kind);
  });

  it("stores one event for ten concurrent scans", async () => {
    const family = await createScanningFamily(api);

    await Promise.all(Array.from({ length: 10 }, () => sendScan(family).expect(200)));

    expect(await listStoredEvents()).toHaveLength(1);
  });
});

describe("push", () => {
  it("includes the event's time when it is sent later", async () => {
    const family = await createScanningFamily(api);
    await sendScan(family);

    api.clock.advanceTime({ minutes: 30 });

    expect(await listPushes(api, family.parent)).toMatchObject([
      { title: "등원 알림", body: "민준 학생이 오후 4:00에 바른수학학원에 도착했어요." },
    ]);
  });

  it("is sent once to each guardian for ten concurrent scans", async () => {
    const family = await createScanningFamily(api);
    const secondGuardian = await createUser(api);
    await addGuardian(api, family.child.id, secondGuardian.id);

    await Promise.all(Array.from({ length: 10 }, () => sendScan(family)));

    expect(await listPushes(api, family.parent)).toHaveLength(1);
    expect(await listPushes(api, secondGuardian)).toHaveLength(1);
  });

  it("is not sent for a rejected scan", async () => {
    const family = await createScanningFamily(api);

    await sendScan(family, { distanceM: 400 });

    expect(await listPushes(api, family.parent)).toEqual([]);
  });
});

describe("a student's correction", () => {
  it("changes the event's kind", async () => {
    const family = await createScanningFamily(api);
    const { event } = (await sendScan(family)).body;

    await sendCorrection(family, event.id, "out").expect(204);

    expect(await listStoredEvents()).toMatchObject([{ kind: "out" }]);
  });

  it("is pushed once when the request is repeated", async () => {
    const family = await createScanningFamily(api);
    const { event } = (await sendScan(family)).body;

    await sendCorrection(family, event.id, "out").expect(204);
    await sendCorrection(family, event.id, "out").expect(204);

    const titles = (await listPushes(api, family.parent)).map(({ title }) => title);
    expect(titles.toSorted()).toEqual(["등원 알림", "출결 정정"]);
  });

  it("is rejected after ten minutes", async () => {
    const family = await createScanningFamily(api);
    const { event } = (await sendScan(family)).body;

    api.clock.advanceTime({ minutes: 11 });

    expect((await sendCorrection(family, event.id, "out")).body.code).toBe("scanNotCorrectable");
  });

  it("is rejected for an event that is already corrected", async () => {
    const family = await createScanningFamily(api);
    const { event } = (await sendScan(family)).body;
    await sendCorrection(family, event.id, "out");

    expect((await sendCorrection(family, event.id, "in")).body.code).toBe("scanNotCorrectable");
  });
});
