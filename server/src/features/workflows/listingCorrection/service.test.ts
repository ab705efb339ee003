import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createListingReport } from "../../../../dev/factories/listingReports.ts";
import { listAuditEvents } from "../../../../test/auditEvents.ts";
import { getAcademy, searchAcademyNames } from "../../../../test/directory.ts";
import {
  REGION_ROWS,
  createCoordinateRow,
  createDirectoryRow,
  createTuitionRow,
  setUpImporter,
} from "../../../../test/importer/fixtures.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { listUnsettledReports } from "../../community/listingReports/queries.ts";
import { correctListing, dismissListingReport, removeCorrections } from "./service.ts";

const api = setUpTestApi();
const importer = setUpImporter(api);

const NEW_ADDRESS = { text: "서울특별시 강남구 새길로 5", dong: "역삼동" };
const FEE_CORRECTION = { courses: { fee: [{ course: "중등수학", monthlyFeeKRW: 320_000 }] } };

async function importAcademy() {
  const options = { sourceDate: "2026-12-01" };
  await importer.importRegions(REGION_ROWS);
  await importer.importDirectory([createDirectoryRow()], options);
  await importer.importCoordinates(
    [
      createCoordinateRow(),
      createCoordinateRow({ 소재지도로명주소: NEW_ADDRESS.text, WGS84위도: "37.51" }),
    ],
    options,
  );
  return (await importer.listAcademies())[0];
}

async function importNewerFiles() {
  await importer.importDirectory([createDirectoryRow({ 전화번호: "02-555-0909" })]);
  await importer.importTuition([createTuitionRow()]);
}

describe("correctListing", () => {
  it.each([
    [{ status: "closed" }, { status: "closed" }],
    [{ name: "새이름학원" }, { name: "새이름학원" }],
    [{ phone: null }, { phone: null }],
    [{ subjects: ["english"] }, { subjects: ["english"] }],
    [{ address: NEW_ADDRESS }, { address: NEW_ADDRESS.text, dong: "역삼동", lat: 37.51 }],
    [
      FEE_CORRECTION,
      {
        courseSource: "operator",
        courses: [{ monthlyFeeKRW: 200_000 }, { monthlyFeeKRW: 320_000 }],
      },
    ],
    [
      {
        courses: {
          removeCourse: ["초등수학"],
          addCourse: [{ course: "고등 수학", monthlyFeeKRW: 450_000 }],
        },
      },
      { courses: [{ name: "중등수학" }, { name: "고등 수학", gradeBands: ["high"] }] },
    ],
  ])("keeps %j through later imports", async (correction, expected) => {
    const academy = await importAcademy();

    await correctListing(api, academy.id, correction);
    await importNewerFiles();

    expect(await getAcademy(api, academy)).toMatchObject(expected);
  });

  it("allows an import to update the other fields", async () => {
    const academy = await importAcademy();

    await correctListing(api, academy.id, { name: "새이름학원" });
    await importNewerFiles();

    expect((await getAcademy(api, academy)).phone).toBe("025550909");
  });

  it("removes a closed listing from the search", async () => {
    const academy = await importAcademy();

    await correctListing(api, academy.id, { status: "closed" });

    expect(await searchAcademyNames(api, {})).toEqual([]);
  });

  it("settles only the reports about the corrected field", async () => {
    const academy = await createAcademy(api);
    await createListingReport(api, academy.id, { topic: "phone" });
    await createListingReport(api, academy.id, { topic: "fee" });

    await correctListing(api, academy.id, { phone: "025550202" });

    expect(await listUnsettledReports(api.db)).toMatchObject([{ topic: "fee" }]);
  });

  it("notifies the reporter", async () => {
    const { academyId, reporterId } = await createListingReport(api, (await createAcademy(api)).id);

    await correctListing(api, academyId, { phone: "025550202" });

    expect(await listPushBodies(api, { id: reporterId })).toEqual([
      expect.stringContaining("고쳤어요"),
    ]);
  });

  it("records the correction", async () => {
    const academy = await createAcademy(api);

    await correctListing(api, academy.id, { status: "closed" });

    expect(await listAuditEvents(api, "listingCorrected")).toMatchObject([
      { subjectId: academy.id, details: { status: "closed" } },
    ]);
  });

  it("rejects a verified listing", async () => {
    const { academy } = await createAcademyOwner(api);

    await expect(correctListing(api, academy.id, { phone: null })).rejects.toThrow(
      "only its owner",
    );
  });

  it.each([
    [{}, "Nothing to correct"],
    [{ address: { ...NEW_ADDRESS, dong: "없는동" } }, "has no legal dong"],
    [{ address: { ...NEW_ADDRESS, text: "새길로 5" } }, "lacks a province"],
    [{ courses: { removeCourse: ["영어"] } }, "has no course"],
  ])("rejects the correction %j", async (correction, expectedMessage) => {
    const academy = await importAcademy();

    await expect(correctListing(api, academy.id, correction)).rejects.toThrow(expectedMessage);
  });
});

it("restores the public data when the corrections are removed", async () => {
  const academy = await importAcademy();
  await correctListing(api, academy.id, { status: "closed", ...FEE_CORRECTION });

  await removeCorrections(api, academy.id);
  await api.runJobs();

  expect(await getAcademy(api, academy)).toMatchObject({
    status: "open",
    courseSource: "neis",
    courses: [{ monthlyFeeKRW: 200_000 }, { monthlyFeeKRW: 300_000 }],
  });
});

it("notifies the reporter of a dismissal's reason", async () => {
  const report = await createListingReport(api, (await createAcademy(api)).id);

  await dismissListingReport(api, report.id, "통화로 확인");

  expect(await listPushBodies(api, { id: report.reporterId })).toEqual([
    expect.stringContaining("사유: 통화로 확인"),
  ]);
});
