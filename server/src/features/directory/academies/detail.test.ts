import { expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createClass } from "../../../../dev/factories/academyMembers.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { insertRow } from "../../../../dev/factories/insertRow.ts";
import { getAcademy } from "../../../../test/directory.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { academySchema } from "./schemas.ts";

const api = setUpTestApi();

it("returns exactly the fields of the response schema", async () => {
  const academy = await createAcademy(api, { courses: [{}] });
  await insertRow(api.db, "instructors", {
    academyId: academy.id,
    sortIndex: 0,
    name: "정한결",
    subject: "수학",
  });

  const body = await getAcademy(api, academy);

  expect(academySchema.parse(body)).toEqual(body);
});

it("derives the hourly rate, hours and extras from the representative course", async () => {
  const extras = [{ label: "교재비", amountKRW: 50_000 }];
  const academy = await createAcademy(api, {
    courses: [{ monthlyFeeKRW: 320_000, monthlyMinutes: 960, extras }],
  });

  expect(await getAcademy(api, academy)).toMatchObject({
    hourlyRateKRW: 20_000,
    monthlyHours: 16,
    extras,
  });
});

it("has no hourly rate when the course states no minutes", async () => {
  const academy = await createAcademy(api, { courses: [{ monthlyMinutes: null }] });

  expect(await getAcademy(api, academy)).toMatchObject({ hourlyRateKRW: null, monthlyHours: null });
});

it("lists the timetable by weekday with HH:mm times", async () => {
  const { academy } = await createAcademyOwner(api);
  const { id: classId } = await createClass(api, academy.id);
  for (const weekday of [3, 1]) {
    await insertRow(api.db, "timetable_slots", {
      classId,
      weekday,
      startTime: "09:00",
      endTime: "13:30",
    });
  }

  const { timetable } = await getAcademy(api, academy);

  expect(timetable).toMatchObject([
    { weekday: 1, start: "09:00", end: "13:30", className: "중1 A반" },
    { weekday: 3 },
  ]);
});

it("locates an academy without a position at its dong's point", async () => {
  await createAcademy(api, { lat: 37.49, lng: 127.05, positionPrecision: "building" });
  await createAcademy(api, { lat: 37.51, lng: 127.07, positionPrecision: "building" });
  const academy = await createAcademy(api);

  expect(await getAcademy(api, academy)).toMatchObject({
    lat: 37.5,
    lng: 127.06,
    positionPrecision: "dong",
  });
});

it("returns a closed academy with its last price", async () => {
  const academy = await createAcademy(api, { status: "closed", courses: [{ name: "정규반" }] });

  expect(await getAcademy(api, academy)).toMatchObject({
    status: "closed",
    price: { course: { name: "정규반" } },
  });
});

it("returns 404 for an unpublished academy", async () => {
  const academy = await createAcademy(api, { status: "unpublished" });

  expect((await api.guest.get(`/academies/${academy.id}`)).status).toBe(404);
});

it("rejects a tuition range whose max is below its min", async () => {
  const academy = await createAcademy(api);

  const response = await api.guest.get(`/academies/${academy.id}`).query({ min: 2, max: 1 });

  expect(response.status).toBe(422);
});

it.each([
  ["서울특별시 서초구 방배로28길 53, 3층 (방배동)", "방배로28길 53"],
  ["서울특별시 종로구 화랑로 210-6", "화랑로 210-6"],
  ["서울특별시 강남구 대치동", null],
])("returns the road of %s", async (address, expectedRoad) => {
  const { id } = await createAcademy(api, { address });

  const { body } = await api.guest.get(`/academies/${id}`).expect(200);

  expect(body.road).toBe(expectedRoad);
});

it("returns the registered opening date, instructor count and building", async () => {
  const facts = { openedOn: "2018-03-02", instructorCount: 5, buildingName: "해오름타워" };
  const academy = await createAcademy(api, facts);

  expect(await getAcademy(api, academy)).toMatchObject(facts);
});
