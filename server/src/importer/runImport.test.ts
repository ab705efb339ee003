import { describe, expect, it } from "vitest";
import { createAcademyOwner } from "../../dev/factories/academyOwners.ts";
import { dumpTables } from "../../test/dumpTables.ts";
import {
  createCoordinateRow,
  createDirectoryRow,
  createDirectoryRows,
  createTuitionRow,
  REGION_ROWS,
  setUpImporter,
} from "../../test/importer/fixtures.ts";
import { setUpTestApi } from "../../test/testApi.ts";
import { waitForBlockedProcess } from "../../test/waitForBlockedProcess.ts";
import { runInTransaction } from "../db/transaction.ts";
import { refreshSearchIndex } from "../features/directory/searchIndex/refreshSearchIndex.ts";

const api = setUpTestApi();
const importer = setUpImporter(api);

const IMPORTS = {
  regions: () => importer.importRegions(REGION_ROWS),
  directory: () => importer.importDirectory([createDirectoryRow()]),
  tuition: () => importer.importTuition([createTuitionRow()]),
  coordinates: () => importer.importCoordinates([createCoordinateRow()]),
};

async function runImports(names = Object.keys(IMPORTS)) {
  for (const name of names) await IMPORTS[name]();
}

/**
 * Starts an import that adds one academy and then waits for a row lock on another, runs `callback`
 * in the transaction that holds the lock, and returns the import's report or error.
 */
async function runDuringImport(callback) {
  await importer.importDirectory([createDirectoryRow()]);
  const changedRows = createDirectoryRows(2).map((row) => ({ ...row, 학원명: "새빛학원" }));
  let outcome;
  await runInTransaction(api.pool, async (db) => {
    await db.query(
      "SELECT FROM academies WHERE id NOT IN (SELECT academy_id FROM academy_accounts) FOR UPDATE",
    );
    outcome = importer.importDirectory(changedRows).catch((error) => error);
    const importProcessId = await waitForBlockedProcess(api.db);
    await callback({ db, importProcessId });
  });
  return outcome;
}

function saveCapacity({ director, academy }) {
  return api.as(director).patch(`/academies/${academy.id}`).send({ capacity: 30 });
}

describe("imports", () => {
  it.each([
    "regions directory tuition coordinates",
    "coordinates tuition directory regions",
    "directory coordinates regions tuition",
    "tuition regions coordinates directory",
  ])("produce the same listing in the order %s", async (order) => {
    await runImports(order.split(" "));

    expect(await importer.listAcademies()).toMatchObject([
      { dong: "대치동", lat: 37.5, course_source: "office", subjects: ["math"], grades: ["high"] },
    ]);
  });

  it("change no row when they are repeated", async () => {
    await runImports();
    const tablesBefore = await dumpTables(api.db);
    api.clock.advanceTime({ hours: 1 });

    await runImports();

    expect(await dumpTables(api.db)).toEqual(tablesBefore);
  });
});

describe("an import in progress", () => {
  it("serves searches from the previous directory", async () => {
    let response;

    await runDuringImport(async () => {
      response = await api.guest.get("/academies");
    });

    expect(response.body.items).toMatchObject([{ name: "바른수학학원" }]);
  });

  it("allows a director to save an academy that it does not change", async () => {
    const owner = await createAcademyOwner(api);
    let response;

    await runDuringImport(async () => {
      response = await saveCapacity(owner);
    });

    expect(response.status).toBe(204);
  });

  it("makes a save of an academy that it has locked fail with a retryable 503", async () => {
    const owner = await createAcademyOwner(api);

    const response = await runInTransaction(api.pool, async (db) => {
      await refreshSearchIndex(db, [owner.academy.id]);
      return saveCapacity(owner);
    });

    expect(response).toMatchObject({ status: 503, headers: { "retry-after": "5" } });
  });

  it("leaves the directory as it was when it is killed", async () => {
    await runDuringImport(({ db, importProcessId }) =>
      db.query("SELECT pg_terminate_backend($1)", [importProcessId]),
    );

    expect(await importer.listAcademies()).toMatchObject([{ name: "바른수학학원" }]);
  });

  it("keeps an edit that the owner commits concurrently", async () => {
    await runDuringImport(({ db }) =>
      db.query("UPDATE academies SET name = '바른', owner_edited_fields = '{name}'"),
    );

    expect(await importer.listAcademies()).toMatchObject([{ name: "바른" }, { name: "새빛학원" }]);
  });
});
