import { describe, expect, it } from "vitest";
import { searchAcademyNames } from "../../../../test/directory.ts";
import { createListingOwner } from "../../../../test/listingOwner.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

function createOwner() {
  return createListingOwner(api, {
    subjects: ["english", "math"],
    grades: ["middle", "high"],
    courses: [
      { subjects: ["english"], gradeBands: ["high"], monthlyFeeKRW: 100_000 },
      { subjects: ["math"], gradeBands: ["middle"], monthlyFeeKRW: 300_000 },
    ],
  });
}

describe.each([
  { filter: { subject: "english" }, profile: { subjects: ["math"] } },
  { filter: { grade: "high" }, profile: { grades: ["middle"] } },
])("a search for $filter", ({ filter, profile }) => {
  it("omits an academy whose owner deleted its only such course", async () => {
    const owner = await createOwner();
    const [englishCourse] = (await owner.getDetail()).courses;

    await owner.saveCourses([], [englishCourse.id]).expect(204);

    expect(await searchAcademyNames(api, filter)).toEqual([]);
  });

  it("omits an academy whose owner removed the value from the profile", async () => {
    const owner = await createOwner();

    await owner.saveProfile(profile).expect(204);

    expect(await searchAcademyNames(api, filter)).toEqual([]);
  });
});

it("does not price an academy by the course of a removed subject", async () => {
  const owner = await createOwner();

  await owner.saveProfile({ subjects: ["math"] }).expect(204);

  expect((await owner.getDetail()).price.course.monthlyTotalKRW).toBe(300_000);
});
