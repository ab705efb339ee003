import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const regions: Translation<typeof ko.regions> = {
  title: "Choose an area",
  nationwide: "Nationwide",
  wholeArea: "All of {{area}}",
  academyCount: "{{amount}}",
  change: "Change {{area}}",
  level: {
    sido: "Province",
    sigungu: "District",
    dong: "Neighborhood",
  },
  sido: {
    서울특별시: "Seoul",
    경기도: "Gyeonggi",
    인천광역시: "Incheon",
    부산광역시: "Busan",
    대구광역시: "Daegu",
    대전광역시: "Daejeon",
    울산광역시: "Ulsan",
    세종특별자치시: "Sejong",
    강원특별자치도: "Gangwon",
    충청북도: "Chungbuk",
    충청남도: "Chungnam",
    전북특별자치도: "Jeonbuk",
    전남광주통합특별시: "Jeonnam-Gwangju",
    광주광역시: "Gwangju",
    전라남도: "Jeonnam",
    경상북도: "Gyeongbuk",
    경상남도: "Gyeongnam",
    제주특별자치도: "Jeju",
  },
};
