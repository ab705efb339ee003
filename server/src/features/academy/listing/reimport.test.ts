import { describe, expect, it } from "vitest";
import { assignAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import {
  createDirectoryRow,
  createTuitionRow,
  setUpImporter,
} from "../../../../test/importer/fixtures.ts";
import { createListingClient } from "../../../../test/listingOwner.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();
const importer = setUpImporter(api);

async function createImportedOwner() {
  await importer.importDirectory([createDirectoryRow()], { sourceDate: "2026-12-01" });
  await importer.importTuition([createTuitionRow()], { sourceDate: "2026-12-01" });
  const [academy] = await importer.listAcademies();
  const director = await createUser(api, { role: "director" });
  await assignAcademyOwner(api, academy.id, director.id);
  return {
    ...createListingClient(api, director, academy.id),
    deleteAccount: () => api.as(director).delete("/me").expect(204),
  };
}

async function importNewerFiles() {
  await importer.importDirectory([
    createDirectoryRow({ 전화번호: "02-555-0202", 일시수용능력인원합계: "55" }),
  ]);
  await importer.importTuition([createTuitionRow({ 교습비: "480000" })]);
}

it("keeps every profile field that the owner edited", async () => {
  const owner = await createImportedOwner();
  const profile = {
    introduction: "소수 정예 수업",
    phone: "01000000001",
    subjects: ["coding"],
    grades: ["adult"],
    capacity: null,
  };
  await owner.saveProfile(profile).expect(204);

  await importNewerFiles();

  expect(await owner.getDetail()).toMatchObject(profile);
});

it("updates the fields that the owner saved without a change, and the courses", async () => {
  const owner = await createImportedOwner();
  await owner.saveProfile({ ...(await owner.getListing()), phone: "01000000001" }).expect(204);

  await importNewerFiles();

  expect(await owner.getDetail()).toMatchObject({
    phone: "01000000001",
    capacity: 55,
    courses: [{ monthlyFeeKRW: 480_000 }],
  });
});

it("keeps the owner's courses and updates the profile", async () => {
  const owner = await createImportedOwner();
  const [course] = (await owner.getDetail()).courses;
  await owner.saveCourses([{ ...course, monthlyFeeKRW: 420_000 }]).expect(204);
  const { courses } = await owner.getDetail();

  await importNewerFiles();

  expect(await owner.getDetail()).toMatchObject({
    courses,
    courseSource: "owner",
    phone: "025550202",
  });
});

it("removes the subject that an earlier release kept after the owner deleted its course", async () => {
  const owner = await createImportedOwner();
  await importer.importTuition([createTuitionRow(), createTuitionRow({ "교습과목(반)": "영어" })]);
  await api.db.query("UPDATE academies SET course_source = 'owner'");
  await api.db.query("DELETE FROM courses WHERE name = '영어'");

  await importer.importDirectory([createDirectoryRow()]);

  expect((await owner.getDetail()).subjects).toEqual(["math"]);
});

describe("after the owner deletes their account", () => {
  async function deleteOwnerWithEdits() {
    const owner = await createImportedOwner();
    const publicDetail = await owner.getDetail();
    await owner.saveProfile({ capacity: 7 }).expect(204);
    await owner.saveCourses([{ ...publicDetail.courses[0], monthlyFeeKRW: 420_000 }]).expect(204);
    await owner.deleteAccount();
    return { getDetail: owner.getDetail, publicDetail };
  }

  it("restores the public data without an import", async () => {
    const { getDetail, publicDetail } = await deleteOwnerWithEdits();
    const { name, capacity, courses } = publicDetail;

    await api.runJobs();

    expect(await getDetail()).toMatchObject({
      name,
      capacity,
      courses: [{ monthlyFeeKRW: courses[0].monthlyFeeKRW }],
    });
  });

  it("updates the fields and the courses that the owner had edited", async () => {
    const { getDetail } = await deleteOwnerWithEdits();

    await importNewerFiles();

    expect(await getDetail()).toMatchObject({
      capacity: 55,
      courses: [{ monthlyFeeKRW: 480_000 }],
    });
  });
});
