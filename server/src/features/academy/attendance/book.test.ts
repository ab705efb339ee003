import { describe, expect, it } from "vitest";
import {
  createAttendanceEvent,
  createPointAtDistance,
  createScanningFamily,
  scheduleClass,
} from "../../../../dev/factories/attendance.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const TODAY = "2027-01-08";

async function createBook(rosterEntry = {}) {
  const family = await createScanningFamily(api, { rosterEntry });
  await scheduleClass(api, family.entryKey, { weekdays: [5] });
  const asDirector = api.as(family.director);
  const academyPath = `/academies/${family.academy.id}`;
  const studentPath = `${academyPath}/roster/${family.rosterEntry.id}/attendance`;
  return {
    ...family,
    listEntries: async (date = TODAY) =>
      (await asDirector.get(`${academyPath}/attendance/${date}`).expect(200)).body.entries,
    addEvent: (body, date = TODAY) => asDirector.post(`${studentPath}/${date}/events`).send(body),
    correctEvent: ({ id }, body) =>
      asDirector.put(`${academyPath}/attendance-events/${id}`).send(body),
    deleteEvent: ({ id }) => asDirector.delete(`${academyPath}/attendance-events/${id}`),
    sendScan: (distanceM) =>
      api
        .as(family.student)
        .post("/attendance")
        .send({ ...family.code, ...createPointAtDistance(distanceM) }),
  };
}

describe("the attendance book", () => {
  it("lists a student with the day's class", async () => {
    const book = await createBook();

    expect(await book.listEntries()).toMatchObject([
      { classSessions: [{ className: "중1 정규반", start: "16:00", end: "18:00" }] },
    ]);
  });

  it("lists a student as not scheduled on another weekday", async () => {
    const book = await createBook();

    expect(await book.listEntries("2027-01-07")).toMatchObject([{ classSessions: [] }]);
  });

  it.each([{ status: "withdrawn" }, { enrolledOn: "2027-01-09" }])(
    "omits a student with %j",
    async (rosterEntry) => {
      const book = await createBook(rosterEntry);

      expect(await book.listEntries()).toEqual([]);
    },
  );

  it("lists an accepted scan without coordinates, and no rejected scan", async () => {
    const book = await createBook();

    await book.sendScan(400);
    await book.sendScan(80);

    const [{ events }] = await book.listEntries();
    expect(events).toEqual([
      {
        id: expect.any(String),
        kind: "in",
        at: "2027-01-08T07:00:00.000Z",
        source: "scan",
        distanceM: 80,
        isCorrected: false,
      },
    ]);
  });
});

describe("a manual event", () => {
  it("is stored for a student with no linked child", async () => {
    const book = await createBook({ childId: null });

    await book.addEvent({ kind: "in", time: "15:50" }).expect(204);

    expect(await book.listEntries()).toMatchObject([{ events: [{ kind: "in", distanceM: null }] }]);
  });

  it("is pushed once, with its own time, for two concurrent requests", async () => {
    const book = await createBook();

    await Promise.all([1, 2].map(() => book.addEvent({ kind: "in", time: "15:50" }).expect(204)));

    expect(await listPushBodies(api, book.parent)).toEqual([expect.stringContaining("오후 3:50")]);
  });

  it("is not pushed for an earlier day", async () => {
    const book = await createBook();

    await book.addEvent({ kind: "in", time: "15:50" }, "2027-01-07").expect(204);

    expect(await listPushBodies(api, book.parent)).toEqual([]);
  });

  it("is rejected for a time in the future", async () => {
    const book = await createBook();

    const { body } = await book.addEvent({ kind: "in", time: "16:05" });

    expect(body.code).toBe("attendanceInFuture");
  });

  it("records one arrival with a scan three minutes later", async () => {
    const book = await createBook();
    await book.addEvent({ kind: "in", time: "15:57" });

    await book.sendScan(80).expect(200);

    expect(await listPushBodies(api, book.parent)).toEqual([expect.stringContaining("도착했어요")]);
  });

  it.each([
    [1, { isDuplicate: true, event: { kind: "in" } }],
    [3, { isDuplicate: false, event: { kind: "out" } }],
  ])("for a scan %i minutes after its confirmation, returns %j", async (minutes, expected) => {
    const book = await createBook();
    await book.addEvent({ kind: "in", time: "15:50" });
    await book.sendScan(80);

    api.clock.advanceTime({ minutes });

    expect((await book.sendScan(80)).body).toMatchObject(expected);
  });

  it("classifies the student's next scan as Out", async () => {
    const book = await createBook();

    await book.addEvent({ kind: "in", time: "14:00" });

    expect((await book.sendScan(80)).body.event.kind).toBe("out");
  });
});

describe("the attendance day", () => {
  it.each([
    ["00:03", "out"],
    ["03:59", "out"],
    ["04:00", "in"],
  ])("after an arrival at 21:50 classifies a scan at %s as %s", async (time, kind) => {
    const book = await createBook();
    api.clock.setTime(`${TODAY}T21:50+09:00`);
    await book.sendScan(80);

    api.clock.setTime(`2027-01-09T${time}+09:00`);

    expect((await book.sendScan(80)).body.event.kind).toBe(kind);
  });

  it("lists a departure after midnight on the evening's date", async () => {
    const book = await createBook();

    await book.addEvent({ kind: "out", time: "00:03" }, "2027-01-07").expect(204);

    expect(await book.listEntries("2027-01-07")).toMatchObject([
      { events: [{ at: "2027-01-07T15:03:00.000Z" }] },
    ]);
  });
});

describe("a director's correction", () => {
  it("changes the kind and the time", async () => {
    const book = await createBook();
    const event = await createAttendanceEvent(api, book.entryKey);

    await book.correctEvent(event, { kind: "out", time: "15:30" }).expect(204);

    expect(await book.listEntries()).toMatchObject([
      { events: [{ kind: "out", at: "2027-01-08T06:30:00.000Z", isCorrected: true }] },
    ]);
  });

  it("is pushed", async () => {
    const book = await createBook();

    await book.correctEvent(await createAttendanceEvent(api, book.entryKey), {
      kind: "out",
      time: "15:30",
    });

    expect(await listPushBodies(api, book.parent)).toEqual([
      expect.stringContaining("1월 8일 오후 3:30 하원"),
    ]);
  });

  it("is not pushed when it changes nothing", async () => {
    const book = await createBook();

    await book
      .correctEvent(await createAttendanceEvent(api, book.entryKey), { kind: "in", time: "16:00" })
      .expect(204);

    expect(await listPushBodies(api, book.parent)).toEqual([]);
  });

  it("is not pushed for an event before readableFrom", async () => {
    const book = await createBook({ readableFrom: api.clock.now() });
    const event = await createAttendanceEvent(api, book.entryKey, { at: new Date("2027-01-05") });

    await book.correctEvent(event, { kind: "out", time: "15:30" }).expect(204);

    expect(await listPushBodies(api, book.parent)).toEqual([]);
  });

  it("is pushed for a deleted event", async () => {
    const book = await createBook();

    await book.deleteEvent(await createAttendanceEvent(api, book.entryKey)).expect(204);

    expect(await listPushBodies(api, book.parent)).toEqual([
      expect.stringContaining("등원 기록을 취소했어요"),
    ]);
  });
});

describe("GET /me/attendance", () => {
  it.each(["parent", "student"])("returns today's class and scan to the %s", async (role) => {
    const book = await createBook();
    await book.sendScan(80);

    const { body } = await api.as(book[role]).get("/me/attendance");

    expect(body.items).toMatchObject([
      { childName: "민준", classSessions: [{ start: "16:00" }], events: [{ kind: "in" }] },
    ]);
  });

  it("omits a rejected scan", async () => {
    const book = await createBook();
    await book.sendScan(400);

    const { body } = await api.as(book.parent).get("/me/attendance");

    expect(body.items).toMatchObject([{ events: [] }]);
  });
});
