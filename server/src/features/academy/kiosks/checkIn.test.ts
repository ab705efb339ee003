import { describe, expect, it } from "vitest";
import { ATTENDANCE_NUMBER, createKioskFamily } from "../../../../dev/factories/kiosks.ts";
import { listPushes } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const previewNumber = (kiosk, attendanceNumber = ATTENDANCE_NUMBER) =>
  api.as(kiosk).post("/kiosk/check-in-preview").send({ attendanceNumber });
const checkIn = (kiosk) =>
  api.as(kiosk).post("/kiosk/check-ins").send({ attendanceNumber: ATTENDANCE_NUMBER });

describe("previewKioskCheckIn", () => {
  it("returns only the given name", async () => {
    const { kiosk } = await createKioskFamily(api, { name: "강하린" });

    expect((await previewNumber(kiosk)).body).toEqual({ givenName: "하린" });
  });

  it("rejects a number of another academy", async () => {
    const { kiosk } = await createKioskFamily(api);
    await createKioskFamily(api, { attendanceNumber: 5555 });

    expect((await previewNumber(kiosk, 5555)).body.code).toBe("unknownAttendanceNumber");
  });
});

describe("recordKioskCheckIn", () => {
  it("records a departure after an arrival", async () => {
    const { kiosk } = await createKioskFamily(api);
    await checkIn(kiosk).expect(200);
    api.clock.advanceTime({ hours: 1 });

    expect((await checkIn(kiosk)).body.kind).toBe("out");
  });

  it("returns the first result within two minutes", async () => {
    const { kiosk } = await createKioskFamily(api);
    const { body: firstResult } = await checkIn(kiosk);
    api.clock.advanceTime({ minutes: 1 });

    expect((await checkIn(kiosk)).body).toEqual({ ...firstResult, isDuplicate: true });
  });

  it("notifies the guardian", async () => {
    const { kiosk, parent } = await createKioskFamily(api);

    await checkIn(kiosk).expect(200);

    expect(await listPushes(api, parent)).toMatchObject([{ data: { kind: "attendance" } }]);
  });

  it("accepts a student without a linked family", async () => {
    const { kiosk } = await createKioskFamily(api, { childId: null });

    expect((await checkIn(kiosk)).body.kind).toBe("in");
  });

  it("rejects a withdrawn student", async () => {
    const { kiosk } = await createKioskFamily(api, { status: "withdrawn" });

    expect((await checkIn(kiosk)).body.code).toBe("unknownAttendanceNumber");
  });
});

describe("the wrong number throttle", () => {
  async function createKioskAfterAttempts(attendanceNumber) {
    const { kiosk } = await createKioskFamily(api);
    for (let index = 0; index < 5; index++) await previewNumber(kiosk, attendanceNumber);
    return kiosk;
  }

  it("rejects a correct number after five wrong ones", async () => {
    const kiosk = await createKioskAfterAttempts(1111);

    expect((await checkIn(kiosk)).headers["retry-after"]).toBe("30");
  });

  it("ends after 30 seconds", async () => {
    const kiosk = await createKioskAfterAttempts(1111);
    api.clock.advanceTime({ seconds: 30 });

    expect((await checkIn(kiosk)).status).toBe(200);
  });

  it("does not count correct numbers", async () => {
    const kiosk = await createKioskAfterAttempts(ATTENDANCE_NUMBER);

    expect((await checkIn(kiosk)).status).toBe(200);
  });
});
