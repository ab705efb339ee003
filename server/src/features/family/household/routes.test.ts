import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { buildFeeItem, createEnrollment } from "../../../../dev/factories/enrollments.ts";
import {
  addGuardian,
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

it("returns the primary guardian's average to a second guardian", async () => {
  await createPricedAcademies("대치동", [200_000, 300_000, 400_000]);
  const child = await createChild(api, (await createUser(api, HOME)).id);
  const guardian = await createUser(api, { ...HOME, dong: "역삼동" });
  await addGuardian(api, child.id, guardian.id);
  await createEnrollment(api, child.id);

  const { average } = (await getHousehold(guardian)).children[0].enrollments[0];

  expect(average.areaName).toBe("대치동");
});

describe("listedFee", () => {
  async function getListedFee(monthlyFees) {
    const courses = monthlyFees.map((monthlyFeeKRW) => ({ name: "중등 수학", monthlyFeeKRW }));
    const academy = await createAcademy(api, { courses });
    const { parent, child } = await createFamily(api);
    await createEnrollment(api, child.id, { academyId: academy.id, courseName: "중등 수학" });
    return (await getHousehold(parent)).children[0].enrollments[0].listedFee;
  }

  it("is the fee of the course with courseName", async () => {
    expect(await getListedFee([280_000])).toMatchObject({ monthlyFeeKRW: 280_000 });
  });

  it("is null when courseName is ambiguous and courseId matches no course", async () => {
    expect(await getListedFee([280_000, 340_000])).toBeNull();
  });
});

describe("on 1 March", () => {
  async function setUpNewSchoolYear(grade) {
    api.clock.setTime("2027-02-28T23:59:00+09:00");
    const parent = await createUser(api);
    const child = await createChild(api, parent.id, { grade });
    api.clock.advanceTime({ minutes: 1 });
    return { parent, child, getChild: async () => (await getHousehold(parent)).children[0] };
  }

  it("advances the grade", async () => {
    const { getChild } = await setUpNewSchoolYear("elementary6");

    expect(await getChild()).toMatchObject({ grade: "middle1", needsGradeConfirmation: false });
  });

  it("keeps the advanced grade when only the name is edited", async () => {
    const { parent, child, getChild } = await setUpNewSchoolYear("elementary6");

    await api.as(parent).patch(`/children/${child.id}`).send({ name: "하윤" });

    expect((await getChild()).grade).toBe("middle1");
  });

  it("requests confirmation of preschool until the grade is saved", async () => {
    const { parent, child, getChild } = await setUpNewSchoolYear("preschool");
    expect((await getChild()).needsGradeConfirmation).toBe(true);

    await api.as(parent).patch(`/children/${child.id}`).send({ grade: "preschool" });

    expect((await getChild()).needsGradeConfirmation).toBe(false);
  });
});
