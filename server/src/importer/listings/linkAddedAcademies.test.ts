import { describe, expect, it } from "vitest";
import { createAcademyOwner } from "../../../dev/factories/academyOwners.ts";
import { createDirectoryRow, setUpImporter } from "../../../test/importer/fixtures.ts";
import { setUpTestApi } from "../../../test/testApi.ts";

const api = setUpTestApi();
const importer = setUpImporter(api);

async function createAddedAcademy(overrides = {}) {
  const { academy } = await createAcademyOwner(api, {
    sourceId: null,
    name: "바른수학학원",
    address: "서울특별시 강남구 배움로 12, 301호",
    ...overrides,
  });
  return academy;
}

describe("an academy that a director added", () => {
  it.each(["바른수학학원", "바른 수학"])(
    "is linked to its public record when named %s",
    async (name) => {
      const { id } = await createAddedAcademy({ name });

      await importer.importDirectory([createDirectoryRow()]);

      expect(await importer.listAcademies()).toMatchObject([
        { id, source_id: "B10-1001", name: "바른수학학원" },
      ]);
    },
  );

  it("keeps its entrance position", async () => {
    await createAddedAcademy({ lat: 37.5, lng: 127.06, positionPrecision: "entrance" });

    await importer.importDirectory([createDirectoryRow()]);

    expect(await importer.listAcademies()).toMatchObject([{ lat: 37.5, lng: 127.06 }]);
  });

  it.each([
    ["another name", { 학원명: "바른영어학원" }],
    ["another building", { 도로명주소: "서울특별시 강남구 배움로 14" }],
    ["a closed status", { 등록상태명: "폐원" }],
  ])("ignores a record with %s", async (_description, fields) => {
    await createAddedAcademy();

    await importer.importDirectory([createDirectoryRow(fields)]);

    expect(await importer.listAcademies()).toHaveLength(2);
  });

  it("ignores a record that already has a listing", async () => {
    await importer.importDirectory([createDirectoryRow()]);
    await createAddedAcademy();

    await importer.importDirectory([createDirectoryRow()]);

    expect(await importer.listAcademies()).toHaveLength(2);
  });
});
