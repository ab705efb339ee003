import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { buildFeeItem, createEnrollment } from "../../../../dev/factories/enrollments.ts";
import {
  createChild,
  createFamily,
  createTwoGuardianFamily,
} from "../../../../dev/factories/families.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { householdSchema } from "./schemas.ts";

const api = setUpTestApi();

const HOME = { sido: "서울특별시", sigungu: "강남구", dong: "대치동" };

const getHousehold = async (user) => (await api.as(user).get("/me/household")).body;

/** Creates an academy for each fee, with one middle-school math course. Returns the last one. */
async function createPricedAcademies(dong, fees) {
  let academy;
  for (const monthlyFeeKRW of fees) {
    academy = await createAcademy(api, { dong, grades: ["middle"], courses: [{ monthlyFeeKRW }] });
  }
  return academy;
}

async function getEnrollmentAverage({ home = HOME, grade = "middle1", ...enrollment } = {}) {
  const parent = await createUser(api, home);
  const child = await createChild(api, parent.id, { grade });
  await createEnrollment(api, child.id, enrollment);
  return (await getHousehold(parent)).children[0].enrollments[0].average;
}

describe("GET /me/household", () => {
  it("returns exactly the declared fields", async () => {
    await createPricedAcademies("대치동", [200_000, 300_000, 400_000]);
    const parent = await createUser(api, HOME);
    const child = await createChild(api, parent.id);
    const feeChanges = [{ month: "2027-01", items: [buildFeeItem(300_000)] }];
    await createEnrollment(api, child.id, { feeChanges });

    const household = await getHousehold(parent);

    expect(household).toEqual(householdSchema.parse(household));
  });

  it("omits another household's children", async () => {
    await createFamily(api);

    expect((await getHousehold(await createUser(api))).children).toEqual([]);
  });

  it("shows a second guardian the child's enrollments", async () => {
    const { child, guardian } = await createTwoGuardianFamily(api);
    const { id } = await createEnrollment(api, child.id);

    const { children } = await getHousehold(guardian);

    expect(children).toMatchObject([{ isPrimaryGuardian: false, enrollments: [{ id }] }]);
  });
});

describe("an enrollment's average", () => {
  it("uses the household's dong for free text", async () => {
    await createPricedAcademies("대치동", [200_000, 300_000, 400_000]);

    expect(await getEnrollmentAverage()).toEqual({
      level: "dong",
      areaName: "대치동",
      averageKRW: 300_000,
      sampleSize: 3,
    });
  });

  it("uses the academy's dong for a listed academy", async () => {
    await createPricedAcademies("대치동", [200_000, 300_000, 400_000]);
    const academy = await createPricedAcademies("역삼동", [100_000, 150_000, 200_000]);

    const average = await getEnrollmentAverage({ academyId: academy.id });

    expect(average).toMatchObject({ areaName: "역삼동", averageKRW: 150_000 });
  });

  it("uses the district when the dong has two academies", async () => {
    await createPricedAcademies("대치동", [200_000, 300_000]);
    await createPricedAcademies("역삼동", [100_000]);

    expect(await getEnrollmentAverage()).toMatchObject({ level: "sigungu", averageKRW: 200_000 });
  });

  it("uses the district for an academy without a dong", async () => {
    await createPricedAcademies("대치동", [200_000, 300_000, 400_000]);
    const academy = await createAcademy(api, { dong: null });

    expect(await getEnrollmentAverage({ academyId: academy.id })).toMatchObject({
      level: "sigungu",
    });
  });

  it.each([
    ["another subject", { subject: "english" }],
    ["another grade band", { grade: "elementary4" }],
    ["free text without a home neighborhood", { home: {} }],
  ])("is null for %s", async (_description, options) => {
    await createPricedAcademies("대치동", [200_000, 300_000, 400_000]);

    expect(await getEnrollmentAverage(options)).toBeNull();
  });
});
