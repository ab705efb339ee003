import { SEJONG } from "../../domain/geography.ts";

export interface Province {
  /** The current official name. */
  sido: string;
  officeCodes: string[];
  /** Former and abbreviated names that addresses still use. */
  aliases: string[];
}

export const PROVINCES: Province[] = [
  { sido: "서울특별시", officeCodes: ["B10"], aliases: ["서울시", "서울"] },
  { sido: "부산광역시", officeCodes: ["C10"], aliases: ["부산시", "부산"] },
  { sido: "대구광역시", officeCodes: ["D10"], aliases: ["대구시", "대구"] },
  { sido: "인천광역시", officeCodes: ["E10"], aliases: ["인천시", "인천"] },
  {
    sido: "전남광주통합특별시",
    officeCodes: ["F10", "Q10"],
    aliases: ["광주광역시", "전라남도", "광주", "전남"],
  },
  { sido: "대전광역시", officeCodes: ["G10"], aliases: ["대전시", "대전"] },
  { sido: "울산광역시", officeCodes: ["H10"], aliases: ["울산시", "울산"] },
  { sido: SEJONG, officeCodes: ["I10"], aliases: ["세종시", "세종"] },
  { sido: "경기도", officeCodes: ["J10"], aliases: ["경기"] },
  { sido: "강원특별자치도", officeCodes: ["K10"], aliases: ["강원도", "강원"] },
  { sido: "충청북도", officeCodes: ["M10"], aliases: ["충북"] },
  { sido: "충청남도", officeCodes: ["N10"], aliases: ["충남"] },
  { sido: "전북특별자치도", officeCodes: ["P10"], aliases: ["전라북도", "전북"] },
  { sido: "경상북도", officeCodes: ["R10"], aliases: ["경북"] },
  { sido: "경상남도", officeCodes: ["S10"], aliases: ["경남"] },
  { sido: "제주특별자치도", officeCodes: ["T10"], aliases: ["제주도", "제주"] },
];

export const OFFICE_CODES = PROVINCES.flatMap((province) => province.officeCodes);

const PROVINCES_BY_NAME = new Map(
  PROVINCES.flatMap((province) =>
    [province.sido, ...province.aliases].map((name) => [name, province] as const),
  ),
);

export function findProvinceByName(name: string): Province | undefined {
  return PROVINCES_BY_NAME.get(name);
}

/** In 전남광주통합특별시 the first office covers the 구 districts and the second the 시 and 군. */
export function findOfficeCode(province: Province, district: string): string | undefined {
  return province.officeCodes.at(district.endsWith("구") ? 0 : -1);
}
