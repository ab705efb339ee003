import type { GradeBand, Subject } from "../../src/domain/enums.ts";

export const NAME_PREFIXES = `
  가온 가람 고운빛 곧은길 구름다리 글벗 꿈꾸는 꿈마루 나래 너른들 높은뜻 누리봄 늘푸른 다솜 다온 단비
  도담 도란도란 돋움 동그라미 두드림 든솔 디딤터 라온 마루 맑은샘 모두빛 물결 미르 미리내 반딧불 배움뜰
  버팀목 별무리 별하 보람 봄볕 북극성 빛나래 산들 샛별 소담 솔바람 슬기샘 시나브로 아람 아침해 어깨동무
  여울 열린창 오름길 온새미 으뜸별 은하수 이룸터 자람 작은숲 지름길 징검다리 차근차근 참빛 첫단추 초록별
  큰나무 키움터 튼튼 푸른솔 하늘담 한결 한울 해맑은 해오름 햇살 홀씨 황금열쇠 힘찬`
  .trim()
  .split(/\s+/);

export const FAMILY_NAMES = [
  "김",
  "이",
  "박",
  "최",
  "강",
  "조",
  "윤",
  "장",
  "임",
  "오",
  "서",
  "신",
];
export const GIVEN_NAMES = ["민서", "도윤", "수아", "현우", "예린", "태호", "소연", "준혁", "은채"];

export interface AcademyTemplate {
  subject: Subject;
  label: string;
  /** The subject's relative share of a neighborhood's academies. */
  weight: number;
  nameSuffixes: string[];
  hourlyRateKRW: number;
  extraLabel: string;
  courses: [name: string, gradeBand: GradeBand | null, monthlyHours: number][];
}

export const ACADEMY_TEMPLATES: AcademyTemplate[] = [
  {
    subject: "math",
    label: "수학",
    weight: 14,
    nameSuffixes: ["수학", "수학전문", "사고력수학", "매쓰", "개념수학", "수학교실"],
    hourlyRateKRW: 12_500,
    extraLabel: "교재비",
    courses: [
      ["초등 연산·사고력", "elementary", 12],
      ["중등 수학 내신반", "middle", 20],
      ["중등 수학 심화반", "middle", 24],
      ["고등 수학 정규반", "high", 28],
    ],
  },
  {
    subject: "english",
    label: "영어",
    weight: 12,
    nameSuffixes: ["영어", "잉글리시", "영어전문", "리딩영어", "영어교실"],
    hourlyRateKRW: 12_500,
    extraLabel: "교재비",
    courses: [
      ["파닉스", "preschool", 12],
      ["초등 리딩", "elementary", 16],
      ["중등 문법·독해", "middle", 20],
      ["고등 수능 영어", "high", 24],
    ],
  },
  {
    subject: "korean",
    label: "국어",
    weight: 5,
    nameSuffixes: ["국어", "국어논술", "독서논술"],
    hourlyRateKRW: 14_000,
    extraLabel: "교재비",
    courses: [
      ["초등 독서논술", "elementary", 8],
      ["중등 국어 내신반", "middle", 12],
      ["고등 문학·독서", "high", 16],
    ],
  },
  {
    subject: "science",
    label: "과학",
    weight: 3,
    nameSuffixes: ["과학", "실험과학"],
    hourlyRateKRW: 14_000,
    extraLabel: "재료비",
    courses: [
      ["초등 실험과학", "elementary", 8],
      ["중등 과학 내신반", "middle", 12],
      ["고등 통합과학", "high", 16],
    ],
  },
  {
    subject: "socialStudies",
    label: "사회",
    weight: 1,
    nameSuffixes: ["역사", "사회탐구"],
    hourlyRateKRW: 13_000,
    extraLabel: "교재비",
    courses: [
      ["초등 한국사", "elementary", 8],
      ["중등 역사", "middle", 10],
      ["고등 통합사회", "high", 12],
    ],
  },
  {
    subject: "coding",
    label: "코딩",
    weight: 2,
    nameSuffixes: ["코딩", "로봇코딩"],
    hourlyRateKRW: 16_000,
    extraLabel: "재료비",
    courses: [
      ["블록 코딩", "elementary", 8],
      ["파이썬 기초", "middle", 12],
      ["알고리즘", "high", 16],
    ],
  },
  {
    subject: "music",
    label: "음악",
    weight: 5,
    nameSuffixes: ["피아노", "음악", "뮤직"],
    hourlyRateKRW: 9000,
    extraLabel: "교재비",
    courses: [
      ["피아노 초급", null, 16],
      ["피아노 중급", null, 18],
      ["피아노 고급", null, 20],
    ],
  },
  {
    subject: "art",
    label: "미술",
    weight: 4,
    nameSuffixes: ["미술", "아트", "창의미술"],
    hourlyRateKRW: 12_000,
    extraLabel: "재료비",
    courses: [
      ["유아 창의미술", "preschool", 8],
      ["초등 드로잉", "elementary", 10],
      ["중등 소묘·수채화", "middle", 14],
    ],
  },
  {
    subject: "sports",
    label: "무용",
    weight: 1,
    nameSuffixes: ["발레", "무용"],
    hourlyRateKRW: 14_000,
    extraLabel: "피복비",
    courses: [
      ["유아 발레", "preschool", 8],
      ["초등 발레", "elementary", 12],
      ["성인 취미반", "adult", 8],
    ],
  },
  {
    subject: "foreignLanguage",
    label: "외국어",
    weight: 1,
    nameSuffixes: ["중국어", "일본어"],
    hourlyRateKRW: 12_000,
    extraLabel: "교재비",
    courses: [
      ["어린이 회화", "elementary", 12],
      ["자격시험 대비", "high", 16],
      ["성인 회화", "adult", 12],
    ],
  },
  {
    subject: "other",
    label: "바둑",
    weight: 1,
    nameSuffixes: ["바둑", "어린이바둑"],
    hourlyRateKRW: 8000,
    extraLabel: "교재비",
    courses: [
      ["바둑 입문", null, 12],
      ["바둑 중급", null, 16],
      ["바둑 유단자반", null, 20],
    ],
  },
];
