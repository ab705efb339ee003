import { describe, expect, it } from "vitest";
import { setUpImporter } from "../../../test/importer/fixtures.ts";
import { createNeisRows, setUpNeisServer } from "../../../test/importer/neisServer.ts";
import { setUpTestApi } from "../../../test/testApi.ts";
import { syncDirectory } from "./syncDirectory.ts";
import { syncDirectoryJob } from "./syncDirectoryJob.ts";

const api = setUpTestApi();
const importer = setUpImporter(api);
const neis = setUpNeisServer();

function runSync() {
  return syncDirectory(importer.createContext(), neis.options);
}

function runJob(apiKey) {
  const settings = { ...api.settings, NEIS_API_URL: neis.options.apiUrl, NEIS_API_KEY: apiKey };
  return syncDirectoryJob.execute({}, { ...api, settings });
}

describe("syncDirectory", () => {
  it("creates academies from API rows", async () => {
    neis.rows = createNeisRows(1);

    await runSync();

    expect(await importer.listAcademies()).toMatchObject([
      {
        source_id: "B10-1001",
        type: "tutoring",
        capacity: 5,
        phone: null,
        source_date: "2026-11-01",
      },
    ]);
  });

  it("closes only the academy that left the API a week later", async () => {
    neis.rows = createNeisRows(10);
    await runSync();
    neis.rows.pop();
    api.clock.advanceTime({ weeks: 1 });

    const report = await runSync();

    expect(report.academies).toEqual({ addedCount: 0, changedCount: 0, closedCount: 1 });
  });

  it("closes nothing in an office that returns no data", async () => {
    neis.rows = createNeisRows(1);
    await runSync();
    neis.rows = [
      { ...neis.rows[0], ATPT_OFCDC_SC_CODE: "C10", FA_RDNMA: "부산광역시 남구 배움로 1" },
    ];

    const report = await runSync();

    expect(report.academies.closedCount).toBe(0);
  });
});

describe("syncDirectoryJob", () => {
  it("synchronizes when a key is set", async () => {
    neis.rows = createNeisRows(2);

    await runJob(neis.options.apiKey);

    expect(await importer.listAcademies()).toHaveLength(2);
  });

  it("sends no request without a key", async () => {
    await runJob(undefined);

    expect(neis.requestCount).toBe(0);
  });

  it("reports no retryable error when the key is rejected", async () => {
    await expect(runJob("wrong")).resolves.toBeUndefined();
  });
});
