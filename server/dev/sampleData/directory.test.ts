import { expect, it } from "vitest";
import { setUpTestApi } from "../../test/testApi.ts";
import { loadSampleDirectory, SAMPLE_ACADEMY_ID } from "./directory.ts";
import { generateSampleAcademies } from "./directoryGenerator.ts";

const api = setUpTestApi();

it("generates the same academies on every run", () => {
  expect(generateSampleAcademies()).toEqual(generateSampleAcademies());
});

it("makes the sample director's academy searchable, with its neighborhood average", async () => {
  await loadSampleDirectory(api);

  const { body } = await api.guest.get("/academies").query({ searchText: "한걸음" });

  expect(body.items).toMatchObject([
    {
      id: SAMPLE_ACADEMY_ID,
      price: { course: { monthlyTotalKRW: 320_000 }, average: { areaName: "대치동" } },
    },
  ]);
});
