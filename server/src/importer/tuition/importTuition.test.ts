import { beforeEach, describe, expect, it } from "vitest";
import { dumpTables } from "../../../test/dumpTables.ts";
import {
  createDirectoryRow,
  createTuitionRow,
  setUpImporter,
} from "../../../test/importer/fixtures.ts";
import { setUpTestApi } from "../../../test/testApi.ts";

const api = setUpTestApi();
const importer = setUpImporter(api);

describe("importTuition", () => {
  beforeEach(async () => {
    await importer.importDirectory([createDirectoryRow()]);
  });

  it("replaces the NEIS courses with the office's", async () => {
    await importer.importTuition([createTuitionRow()]);

    expect(await importer.listCourses()).toMatchObject([
      {
        name: "고등수학",
        grade_bands: ["high"],
        monthly_fee_krw: 400_000,
        monthly_minutes: 1200,
        is_regular: true,
      },
    ]);
  });

  it("matches a name that is spaced differently", async () => {
    await importer.importTuition([createTuitionRow({ 학원명: "바른 수학 학원" })]);

    expect(await importer.listAcademies()).toMatchObject([{ course_source: "office" }]);
  });

  it("reports the same name in another building as unmatched", async () => {
    const report = await importer.importTuition([
      createTuitionRow({ 학원주소: "서울특별시 강남구 배움로 120" }),
    ]);

    expect(report.formatSummary("Schedules")).toContain(
      "1 of 1 tuition schedules in 서울특별시 match no academy",
    );
  });

  it("lists itemized extras and the remainder of their total", async () => {
    await importer.importTuition([
      createTuitionRow({ 재료비: "20,000", 차량비: "0", 기타경비합계: "35000" }),
    ]);

    const [{ extras }] = await importer.listCourses();
    expect(extras).toEqual([
      { label: "재료비", amountKRW: 20_000 },
      { label: "기타 경비", amountKRW: 15_000 },
    ]);
  });

  it("marks a course of several months as not regular", async () => {
    await importer.importTuition([createTuitionRow({ 교습기간: "3개월0일" })]);

    expect(await importer.listCourses()).toMatchObject([
      { name: "고등수학 (3개월)", is_regular: false },
    ]);
  });

  it("treats minutes that produce an absurd hourly rate as unknown", async () => {
    await importer.importTuition([createTuitionRow({ "총교습시간(분)": "1" })]);

    expect(await importer.listCourses()).toMatchObject([{ monthly_minutes: null }]);
  });

  it("assigns a row under merged cells to the academy above", async () => {
    const continuationRow = createTuitionRow({ 학원명: "", 학원주소: "", "교습과목(반)": "기하" });

    await importer.importTuition([createTuitionRow(), continuationRow]);

    expect(await importer.listCourses()).toMatchObject([{ name: "고등수학" }, { name: "기하" }]);
  });

  it("overwrites nothing from an older file", async () => {
    await importer.importTuition([createTuitionRow()], { sourceDate: "2026-08-01" });

    await importer.importTuition([createTuitionRow({ 교습비: "350000" })], {
      sourceDate: "2025-08-01",
    });

    expect(await importer.listCourses()).toMatchObject([{ monthly_fee_krw: 400_000 }]);
  });

  it("publishes the instructor count", async () => {
    await importer.importTuition([createTuitionRow({ 강사수: "7" })]);

    expect(await importer.listAcademies()).toMatchObject([{ instructor_count: 7 }]);
  });

  it("keeps the instructor count when a newer file has no such column", async () => {
    await importer.importTuition([createTuitionRow({ 강사수: "7" })], { sourceDate: "2026-08-01" });

    await importer.importTuition([createTuitionRow()]);

    expect(await importer.listAcademies()).toMatchObject([{ instructor_count: 7 }]);
  });

  it("stores no founder's name", async () => {
    await importer.importTuition([createTuitionRow({ "설립자-성명": "홍길동" })]);

    expect(JSON.stringify(await dumpTables(api.db))).not.toContain("홍길동");
  });
});
