import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll } from "vitest";
import { importCoordinates } from "../../src/importer/coordinates/importCoordinates.ts";
import { importDirectory } from "../../src/importer/directory/importDirectory.ts";
import type { RefreshOptions } from "../../src/importer/directory/saveDirectory.ts";
import { importRegions } from "../../src/importer/regions/importRegions.ts";
import type { ImportContext } from "../../src/importer/runImport.ts";
import type { FileImportOptions } from "../../src/importer/sourceDate.ts";
import { importTuition } from "../../src/importer/tuition/importTuition.ts";
import { formatSeoulDate } from "../../src/time/seoulTime.ts";
import type { TestApi } from "../testApi.ts";

/** Cell text by header. An undefined value removes the column. */
export type FileRow = Record<string, string | undefined>;

export const UNDATED: FileImportOptions = { sourceDate: undefined };

export const REGION_ROWS: FileRow[] = [
  ["1168010600", "서울특별시 강남구 대치동"],
  ["1168010100", "서울특별시 강남구 역삼동"],
].map(([code, name]) => ({ 법정동코드: code, 법정동명: name, 폐지여부: "존재" }));

export function createDirectoryRow(overrides: FileRow = {}): FileRow {
  return {
    시도교육청코드: "B10",
    학원교습소명: "학원",
    학원지정번호: "1001",
    학원명: "바른수학학원",
    일시수용능력인원합계: "40",
    분야명: "입시.검정 및 보습",
    교습과정명: "보습",
    인당수강료: "초등수학:200000, 중등수학:300000",
    수강료공개여부: "Y",
    도로명주소: "서울특별시 강남구 배움로 12",
    도로명상세주소: ", 3층 (대치동)",
    전화번호: "02-555-0101",
    ...overrides,
  };
}

export function createDirectoryRows(rowCount: number): FileRow[] {
  return Array.from({ length: rowCount }, (_, index) =>
    createDirectoryRow({
      학원지정번호: String(1001 + index),
      학원명: `바른${index + 1}관수학학원`,
    }),
  );
}

export function createTuitionRow(overrides: FileRow = {}): FileRow {
  return {
    학원명: "바른수학학원",
    학원주소: "서울특별시 강남구 배움로 12 , 3층 (대치동)",
    "교습과목(반)": "고등수학",
    교습기간: "1개월0일",
    "총교습시간(분)": "1200",
    교습비: "400000",
    ...overrides,
  };
}

export function createCoordinateRow(overrides: FileRow = {}): FileRow {
  return {
    소재지도로명주소: "서울특별시 강남구 배움로 12, 5층",
    WGS84위도: "37.5",
    WGS84경도: "127.06",
    ...overrides,
  };
}

export function formatCsvCells(lines: string[][]): string {
  return lines
    .map((cells) => cells.map((text) => `"${text.replaceAll('"', '""')}"`).join())
    .join("\n");
}

function formatCsv(rows: FileRow[]): string {
  const headers = Object.entries(rows[0] ?? {})
    .filter(([, text]) => text !== undefined)
    .map(([header]) => header);
  const lines = [headers, ...rows.map((row) => headers.map((header) => row[header] ?? ""))];
  return formatCsvCells(lines);
}

/** Returns a function that writes a file, which is removed after the test file, and gives its path. */
export function setUpTemporaryFiles() {
  const directory = mkdtempSync(join(tmpdir(), "hakwongil-import-"));
  afterAll(() => rmSync(directory, { recursive: true }));

  return (content: string | Uint8Array, extension = "csv") => {
    const path = join(directory, `${randomUUID()}.${extension}`);
    writeFileSync(path, content);
    return path;
  };
}

/**
 * Runs the importers on rows, which it writes to CSV files, and reads back the results. A file is
 * dated today unless `options` has `sourceDate`.
 */
export function setUpImporter(api: TestApi) {
  const writeFile = setUpTemporaryFiles();
  const writeRows = (rows: FileRow[]) => [writeFile(formatCsv(rows))];
  const createContext = (): ImportContext => ({ ...api, showProgress: () => undefined });
  const addDefaultDate = (options?: FileImportOptions) => ({
    sourceDate: formatSeoulDate(api.clock.now()),
    ...options,
  });
  const selectRows = async (text: string) =>
    (await api.db.query<Record<string, unknown>>(text)).rows;

  return {
    createContext,
    writeRows,
    importRegions: (rows: FileRow[]) => importRegions(createContext(), writeRows(rows)),
    importDirectory: (rows: FileRow[], options?: FileImportOptions & RefreshOptions) =>
      importDirectory(createContext(), writeRows(rows), addDefaultDate(options)),
    importTuition: (rows: FileRow[], options?: FileImportOptions) =>
      importTuition(createContext(), writeRows(rows), addDefaultDate(options)),
    importCoordinates: (rows: FileRow[], options?: FileImportOptions) =>
      importCoordinates(createContext(), writeRows(rows), addDefaultDate(options)),
    listAcademies: () => selectRows("SELECT * FROM academies ORDER BY source_id"),
    listCourses: () => selectRows("SELECT * FROM courses ORDER BY sort_index"),
    listRegions: () => selectRows("SELECT * FROM regions ORDER BY code"),
  };
}
