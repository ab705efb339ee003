const HEADER_ROWS = [
  "순번|학원명|연락처|주소|설립·운영자|교습과정|정원|교습기간(일)|총교습시간(분)|교습비세부내역|||적용일\n(최종교습비 \n변경일)",
  "|||||||||교습비등(C=A+B)|교습비(A)|기타경비(B)|",
  "|||||교습계열||||기타경비 세부내역|||",
  "|||||교습과정||||모의고사비|재료비|급식비|",
  "|||||교습과목||||기숙사비|피복비|차량비|",
];

export interface ExportCourse {
  serialNumber?: number;
  name: string;
  period?: string;
  minutes?: string;
  feeDate?: string;
}

/** Returns the cells of a 나이스 학원민원서비스 export with courses of one academy. */
export function createExportRows(courses: ExportCourse[]): string[][] {
  const courseRows = courses.flatMap(
    ({ serialNumber = "", name, period = "1개월0일", minutes = "1200", feeDate = "20260301" }) => [
      `${serialNumber}|바른수학학원||서울특별시 강남구 배움로 12 3층(대치동)|4|보통교과|20|${period}|${minutes}|430,000|400,000|30,000|${feeDate}`,
      "|||||보습||||0|10,000|0|",
      `|||||${name}||||0|0|20,000|`,
    ],
  );
  return [...HEADER_ROWS, ...courseRows].map((row) => row.split("|"));
}
