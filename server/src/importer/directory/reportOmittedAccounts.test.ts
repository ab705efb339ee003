import { describe, expect, it } from "vitest";
import {
  assignAcademyOwner,
  closeAccount,
  getAcademyOwner,
} from "../../../dev/factories/academyOwners.ts";
import { createUser } from "../../../dev/factories/users.ts";
import { getAcademy, searchAcademyNames } from "../../../test/directory.ts";
import { createDirectoryRows, setUpImporter } from "../../../test/importer/fixtures.ts";
import { setUpTestApi } from "../../../test/testApi.ts";

const api = setUpTestApi();
const importer = setUpImporter(api);

const [OWNED_ROW, ...OTHER_ROWS] = createDirectoryRows(10);
const COMPLETE = { isComplete: true };

async function importOwnedAcademy() {
  await importer.importDirectory([OWNED_ROW, ...OTHER_ROWS], { sourceDate: "2026-12-01" });
  const [academy] = await importer.listAcademies();
  const director = await createUser(api, { role: "director" });
  await assignAcademyOwner(api, academy.id, director.id);
  return { academy, director };
}

describe("an academy with an account that a complete refresh omits", () => {
  it("remains in Search", async () => {
    const { academy } = await importOwnedAcademy();

    await importer.importDirectory(OTHER_ROWS, COMPLETE);

    expect(await searchAcademyNames(api, {})).toContain(academy.name);
  });

  it("notifies the owner once", async () => {
    const { director } = await importOwnedAcademy();

    await importer.importDirectory(OTHER_ROWS, COMPLETE);
    await importer.importDirectory(OTHER_ROWS, COMPLETE);

    const response = await api.as(director).get("/me/notifications").expect(200);
    expect(response.body.items).toMatchObject([
      { title: expect.stringContaining(OWNED_ROW.학원명) },
    ]);
  });

  it("warns the operator on every refresh", async () => {
    const { academy } = await importOwnedAcademy();
    await importer.importDirectory(OTHER_ROWS, COMPLETE);

    const report = await importer.importDirectory(OTHER_ROWS, COMPLETE);

    expect(report.formatSummary("Records")).toContain(`revoke-owner ${academy.id}`);
  });

  it("closes when its account does", async () => {
    const { academy } = await importOwnedAcademy();
    await importer.importDirectory(OTHER_ROWS, COMPLETE);

    await closeAccount(api, await getAcademyOwner(api, academy.id));
    await api.runJobs();

    expect(await searchAcademyNames(api, {})).not.toContain(academy.name);
  });
});

it("keeps an academy verified under a new registration number", async () => {
  const { academy } = await importOwnedAcademy();

  await importer.importDirectory([{ ...OWNED_ROW, 학원지정번호: "2001" }, ...OTHER_ROWS], COMPLETE);

  expect(await getAcademy(api, academy)).toMatchObject({ sourceId: "B10-2001", isVerified: true });
});
