import { beforeEach, describe, expect, it } from "vitest";
import {
  createCoordinateRow,
  createDirectoryRow,
  createTuitionRow,
  REGION_ROWS,
  setUpImporter,
} from "../../../test/importer/fixtures.ts";
import { setUpTestApi } from "../../../test/testApi.ts";

const api = setUpTestApi();
const importer = setUpImporter(api);

const CHANGED_ROW = createDirectoryRow({
  학원명: "새빛영어학원",
  전화번호: "02-555-0202",
  일시수용능력인원합계: "70",
  인당수강료: "고등영어:450000",
  도로명주소: "서울특별시 강남구 샘터로 3",
  도로명상세주소: "(역삼동)",
});

describe("an owner's edits", () => {
  beforeEach(async () => {
    await importer.importRegions(REGION_ROWS);
    await importer.importDirectory([createDirectoryRow()]);
  });

  it.each(["name", "phone", "subjects", "grades", "capacity", "address"])(
    "keeps an edited %s",
    async (column) => {
      await api.db.query("UPDATE academies SET owner_edited_fields = $1", [[column]]);
      const [academyBefore] = await importer.listAcademies();

      await importer.importDirectory([CHANGED_ROW]);

      expect(await importer.listAcademies()).toMatchObject([{ [column]: academyBefore[column] }]);
    },
  );

  it("still updates the fields that the owner did not edit", async () => {
    await api.db.query("UPDATE academies SET owner_edited_fields = '{name}'");

    await importer.importDirectory([CHANGED_ROW]);

    expect(await importer.listAcademies()).toMatchObject([
      { phone: "025550202", capacity: 70, subjects: ["english"], grades: ["high"], dong: "역삼동" },
    ]);
  });

  it("keeps the dong of an edited address", async () => {
    await api.db.query("UPDATE academies SET owner_edited_fields = '{address}'");

    await importer.importDirectory([CHANGED_ROW]);

    expect(await importer.listAcademies()).toMatchObject([{ dong: "대치동" }]);
  });

  it("keeps the owner's courses", async () => {
    await api.db.query("UPDATE academies SET course_source = 'owner'");
    const coursesBefore = await importer.listCourses();

    await importer.importTuition([createTuitionRow()]);
    await importer.importDirectory([CHANGED_ROW]);

    expect(await importer.listCourses()).toEqual(coursesBefore);
  });

  it("keeps an entrance position", async () => {
    await api.db.query(
      "UPDATE academies SET lat = 37.4, lng = 127, position_precision = 'entrance'",
    );

    await importer.importCoordinates([createCoordinateRow()]);

    expect(await importer.listAcademies()).toMatchObject([
      { lat: 37.4, position_precision: "entrance" },
    ]);
  });

  it("does not count a difference that the owner made as a change", async () => {
    await api.db.query(
      "UPDATE academies SET name = '바른', owner_edited_fields = '{name}', course_source = 'owner'",
    );
    await api.db.query("UPDATE courses SET monthly_fee_krw = 250000");

    const report = await importer.importDirectory([createDirectoryRow()]);

    expect(report.academies.changedCount).toBe(0);
  });
});

describe("course ids", () => {
  async function importCourses(tuitionText) {
    await importer.importDirectory([createDirectoryRow({ 인당수강료: tuitionText })]);
    return importer.listCourses();
  }

  it("keeps the id of a course whose fee changes", async () => {
    const [{ id }] = await importCourses("기하:200000");

    expect(await importCourses("기하:220000")).toMatchObject([{ id, monthly_fee_krw: 220_000 }]);
  });

  it("keeps the id of an unchanged course when another of the same name is removed", async () => {
    const [, { id }] = await importCourses("기하:200000, 기하:300000");

    expect(await importCourses("기하:300000")).toMatchObject([{ id }]);
  });
});
