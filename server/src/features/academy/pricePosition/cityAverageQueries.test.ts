import { expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { queryRows } from "../../../db/query.ts";
import { selectCityAverage } from "./cityAverageQueries.ts";

const api = setUpTestApi();

it.each([
  { sigungu: "순천시", areaName: "순천시", sampleSize: 3 },
  { sigungu: "남구", areaName: "전남광주통합특별시", sampleSize: 4 },
])("averages $sigungu of 전남광주통합특별시 over $areaName", async ({ sigungu, ...expected }) => {
  const sido = "전남광주통합특별시";
  for (const district of ["순천시", "순천시", "순천시", "남구"]) {
    await createAcademy(api, { sido, sigungu: district, courses: [{}] });
  }

  const group = { sido, sigungu, dong: null, subject: "math", gradeBand: null };

  expect(await queryRows(api.db, selectCityAverage(group))).toMatchObject([expected]);
});
