import { convertCellToText } from "../../spreadsheets/cellText.ts";

/** Every header that names a column, in files and in the NEIS API. An earlier alias takes priority. */
export const COLUMN_ALIASES = {
  officeCode: ["시도교육청코드", "ATPT_OFCDC_SC_CODE"],
  registrationNumber: ["학원지정번호", "ACA_ASNUM"],
  type: ["학원교습소명", "학원/교습소", "학원교습소구분", "ACA_INSTI_SC_NM"],
  name: ["학원명", "교습소명", "학원(교습소)명칭", "학원명칭", "기관명", "ACA_NM"],
  status: ["등록상태명", "등록상태", "REG_STTUS_NM"],
  zone: ["행정구역명", "ADMST_ZONE_NM"],
  address: [
    "도로명주소",
    "소재지도로명주소",
    "정제도로명주소",
    "학원주소",
    "교습소주소",
    "주소",
    "소재지",
    "FA_RDNMA",
  ],
  addressDetail: ["도로명상세주소", "상세주소", "FA_RDNDA"],
  phone: ["전화번호", "FA_TELNO"],
  capacity: ["일시수용능력인원합계", "일시수용능력인원", "DTM_RCPTN_ABLTY_NMPR_SMTOT"],
  realm: ["분야명", "분야구분", "REALM_SC_NM"],
  category: ["교습과정명", "교습과정", "LE_CRSE_NM"],
  courseList: ["교습과정목록명", "LE_CRSE_LIST_NM"],
  tuitionText: ["인당수강료", "인당수강료내용", "PSNBY_THCC_CNTNT"],
  tuitionDisclosure: ["수강료공개여부", "THCC_OTHBC_YN"],
  openedOn: ["개설일자", "개원일자", "ESTBL_YMD"],
  updateDate: ["수정일자", "적재일시", "데이터기준일자", "기준일자", "LOAD_DTM"],

  serialNumber: ["순번"],
  instructorCount: ["강사수"],
  courseName: ["교습과목(반)", "교습과목", "교습과목명", "과목명", "과목"],
  period: ["교습기간"],
  periodMonths: ["교습기간(개월)"],
  periodDays: ["교습기간(일)"],
  minutes: ["총교습시간(분)", "총교습기간(분)", "총교습시간", "교습시간(분)", "월교습시간(분)"],
  fee: ["교습비", "교습비(A)", "월교습비", "수강료"],
  feeDate: ["적용일(최종교습비변경일)"],
  textbookFee: ["교재비"],
  mockExamFee: ["모의고사비"],
  materialFee: ["재료비"],
  mealFee: ["급식비"],
  snackFee: ["간식비"],
  dormitoryFee: ["기숙사비"],
  shuttleFee: ["차량비", "차량운행비"],
  uniformFee: ["피복비"],
  extrasTotal: ["기타경비합계", "기타경비", "기타경비(B)"],

  lat: ["위도", "WGS84위도", "정제WGS84위도"],
  lng: ["경도", "WGS84경도", "정제WGS84경도"],
  regionCode: ["법정동코드"],
  regionName: ["법정동명"],
  regionStatus: ["폐지여부", "폐지구분"],
} as const;

export type Column = keyof typeof COLUMN_ALIASES;

/** A row's cleaned text. A column that the source lacks is undefined; a blank cell is "". */
export type Row = Partial<Record<Column, string>>;

export type ColumnIndexes = Map<Column, number>;

function isColumn(name: string): name is Column {
  return name in COLUMN_ALIASES;
}

function normalizeHeader(header: string): string {
  return header.replaceAll(/\(원\)|[^\p{L}\d]/gu, "").toUpperCase();
}

const NORMALIZED_ALIASES = Object.keys(COLUMN_ALIASES)
  .filter(isColumn)
  .map((column) => ({ column, aliases: COLUMN_ALIASES[column].map(normalizeHeader) }));

export function findColumnIndexes(headerCells: unknown[]): ColumnIndexes {
  const headers = headerCells.map((cell) => normalizeHeader(convertCellToText(cell)));
  const indexes: ColumnIndexes = new Map();
  for (const { column, aliases } of NORMALIZED_ALIASES) {
    const alias = aliases.find((candidate) => headers.includes(candidate));
    if (alias) indexes.set(column, headers.indexOf(alias));
  }
  return indexes;
}

export function createRow(cells: unknown[], indexes: ColumnIndexes): Row {
  const row: Row = {};
  for (const [column, index] of indexes) {
    row[column] = convertCellToText(cells[index]);
  }
  return row;
}
