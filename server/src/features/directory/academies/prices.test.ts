import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

function createPricedAcademy(monthlyFeeKRW, overrides = {}) {
  return createAcademy(api, { courses: [{ monthlyFeeKRW }], ...overrides });
}

async function getPrice(academy, selection = {}) {
  return (await api.guest.get(`/academies/${academy.id}`).query(selection).expect(200)).body.price;
}

describe("representative course", () => {
  it("is the lower median by monthly total", async () => {
    const academy = await createAcademy(api, {
      courses: [
        { name: "A", monthlyFeeKRW: 100_000, extras: [{ label: "교재비", amountKRW: 250_000 }] },
        { name: "B", monthlyFeeKRW: 200_000 },
        { name: "C", monthlyFeeKRW: 300_000 },
        { name: "D", monthlyFeeKRW: 400_000 },
      ],
    });

    expect((await getPrice(academy)).course.name).toBe("C");
  });

  it("is absent when no course is regular", async () => {
    const academy = await createAcademy(api, { courses: [{ isRegular: false }] });

    expect(await getPrice(academy)).toBeNull();
  });

  it("follows the selected subject and grade band", async () => {
    const academy = await createAcademy(api, {
      courses: [
        { name: "중등 수학", gradeBands: ["middle"], monthlyFeeKRW: 200_000 },
        { name: "고등 영어", subjects: ["english"], gradeBands: ["high"], monthlyFeeKRW: 300_000 },
        { name: "고등 수학", gradeBands: ["high"], monthlyFeeKRW: 400_000 },
      ],
    });

    const price = await getPrice(academy, { subject: "math", grade: "high" });

    expect(price).toMatchObject({
      subject: "math",
      gradeBand: "high",
      course: { name: "고등 수학" },
    });
  });

  it("never prices a grade band with another band's course", async () => {
    const academy = await createAcademy(api, {
      grades: ["middle", "high"],
      courses: [{ gradeBands: ["middle"] }],
    });

    expect(await getPrice(academy, { grade: "high" })).toBeNull();
  });

  it("keeps the price of an academy that states no grade band", async () => {
    const academy = await createAcademy(api, { courses: [{ name: "심화", gradeBands: [] }] });

    const price = await getPrice(academy, { grade: "high" });

    expect(price).toMatchObject({ gradeBand: null, course: { name: "심화" } });
  });

  it.each([
    { grade: "middle", expectedName: "중등 피아노" },
    { grade: "elementary", expectedName: "바이엘" },
  ])(
    "is $expectedName for $grade beside a course with no band",
    async ({ grade, expectedName }) => {
      const academy = await createAcademy(api, {
        courses: [
          { name: "중등 피아노", gradeBands: ["middle"] },
          { name: "바이엘", gradeBands: [], monthlyFeeKRW: 150_000 },
        ],
      });

      expect((await getPrice(academy, { grade })).course.name).toBe(expectedName);
    },
  );

  it("prices a card with the selected subject that is inside the tuition range", async () => {
    await createAcademy(api, {
      courses: [
        { subjects: ["math"], monthlyFeeKRW: 100_000 },
        { subjects: ["english"], monthlyFeeKRW: 300_000 },
      ],
    });

    const { body } = await api.guest
      .get("/academies")
      .query({ subject: ["math", "english"], min: 200_000 });

    expect(body.items[0].price.subject).toBe("english");
  });
});

describe("average", () => {
  it("counts each open, priced academy of the dong once", async () => {
    const academy = await createPricedAcademy(100_000);
    await createPricedAcademy(200_000);
    await createAcademy(api, { courses: [{ monthlyFeeKRW: 600_000 }, { monthlyFeeKRW: 900_000 }] });
    await createPricedAcademy(900_000, { status: "closed" });
    await createPricedAcademy(900_000, { dong: "역삼동" });
    await createAcademy(api);

    const { average } = await getPrice(academy, { subject: "math" });

    expect(average).toEqual({
      level: "dong",
      areaName: "대치동",
      averageKRW: 300_000,
      sampleSize: 3,
    });
  });

  it("includes courses with no band in the average of a band", async () => {
    const academy = await createAcademy(api, { courses: [{ gradeBands: ["elementary"] }] });
    await createAcademy(api, { courses: [{ gradeBands: [] }] });
    await createAcademy(api, { courses: [{ gradeBands: [] }] });

    const { average } = await getPrice(academy, { grade: "elementary" });

    expect(average).toMatchObject({ level: "dong", sampleSize: 3 });
  });

  it("uses the course's own subject when none is selected", async () => {
    const academy = await createPricedAcademy(100_000, { subjects: ["art"] });
    await createPricedAcademy(120_000, { subjects: ["art"] });
    await createPricedAcademy(140_000, { subjects: ["art"] });
    await createPricedAcademy(900_000, { subjects: ["math"] });

    expect(await getPrice(academy)).toMatchObject({
      subject: "art",
      average: { averageKRW: 120_000 },
    });
  });

  it("uses the district when the dong has fewer than 3", async () => {
    const academy = await createPricedAcademy(100_000);
    await createPricedAcademy(200_000);
    await createPricedAcademy(300_000, { dong: "역삼동" });

    const { average } = await getPrice(academy);

    expect(average).toEqual({
      level: "sigungu",
      areaName: "강남구",
      averageKRW: 200_000,
      sampleSize: 3,
    });
  });

  it("uses the whole of 세종 for an academy there with no dong", async () => {
    const sejong = { sido: "세종특별자치시", sigungu: "", dong: null };
    const academy = await createPricedAcademy(100_000, sejong);
    await createPricedAcademy(200_000, sejong);
    await createPricedAcademy(300_000, sejong);

    const { average } = await getPrice(academy);

    expect(average).toMatchObject({ level: "sigungu", areaName: "세종특별자치시" });
  });

  it("is absent when the district has fewer than 3 in the selected grade band", async () => {
    const academy = await createPricedAcademy(100_000);
    await createPricedAcademy(200_000);
    await createAcademy(api, { courses: [{ gradeBands: ["high"] }] });

    expect((await getPrice(academy, { grade: "middle" })).average).toBeNull();
  });
});
