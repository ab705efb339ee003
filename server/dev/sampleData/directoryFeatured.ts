import type { GradeBand } from "../../src/domain/enums.ts";
import type { CourseFields } from "../factories/academies.ts";
import type { SampleAcademy } from "./directoryGenerator.ts";

const DAECHI = { sido: "서울특별시", sigungu: "강남구", dong: "대치동" };

function createMathCourse(
  name: string,
  gradeBand: GradeBand,
  price: { hourlyRateKRW: number; hours: number; textbookKRW: number },
): CourseFields {
  return {
    name,
    subjects: ["math"],
    gradeBands: [gradeBand],
    monthlyFeeKRW: price.hourlyRateKRW * price.hours,
    monthlyMinutes: price.hours * 60,
    extras: [{ label: "교재비", amountKRW: price.textbookKRW }],
    isRegular: true,
  };
}

/** Hand-written academies that end-to-end tests name. The sample director owns the first. */
export const FEATURED_ACADEMIES: SampleAcademy[] = [
  {
    ...DAECHI,
    name: "한걸음수학학원",
    type: "academy",
    address: "서울특별시 강남구 배움로 435, 3층",
    phone: "07000000001",
    lat: 37.4994,
    lng: 127.0605,
    positionPrecision: "entrance",
    subjects: ["math"],
    grades: ["elementary", "middle", "high"],
    capacity: 48,
    introduction:
      "개념을 자기 말로 설명할 수 있을 때까지 함께하는 수학 학원이에요. 한 반은 8명까지만 받고, 매주 오답을 선생님과 일대일로 다시 풀어요.\n\n시험 4주 전부터는 학교별 내신 대비 수업을 하고, 매달 학습 리포트를 보내 드려요.",
    courses: [
      createMathCourse("중등 수학 정규반", "middle", {
        hourlyRateKRW: 18_000,
        hours: 16,
        textbookKRW: 32_000,
      }),
      createMathCourse("중등 수학 심화반", "middle", {
        hourlyRateKRW: 18_000,
        hours: 24,
        textbookKRW: 38_000,
      }),
      createMathCourse("고등 수학 정규반", "high", {
        hourlyRateKRW: 20_000,
        hours: 24,
        textbookKRW: 40_000,
      }),
      createMathCourse("초등 사고력 수학", "elementary", {
        hourlyRateKRW: 17_000,
        hours: 12,
        textbookKRW: 21_000,
      }),
    ],
    instructors: [
      { name: "정한결", subject: "중등 수학 · 내신" },
      { name: "한서윤", subject: "고등 수학" },
      { name: "오다인", subject: "초등 사고력 수학" },
    ],
  },
  {
    ...DAECHI,
    name: "생각나무수학교습소",
    type: "tutoring",
    address: "서울특별시 강남구 배움로 404, 2층",
    phone: "07000000002",
    lat: 37.497628,
    lng: 127.057421,
    positionPrecision: "building",
    subjects: ["math"],
    grades: ["elementary", "middle"],
    capacity: 9,
    courses: [
      {
        ...createMathCourse("초·중등 수학 개별 진도반", "middle", {
          hourlyRateKRW: 20_000,
          hours: 16,
          textbookKRW: 50_000,
        }),
        gradeBands: ["elementary", "middle"],
      },
    ],
    instructors: [],
  },
  {
    ...DAECHI,
    name: "새봄수학과학학원",
    type: "academy",
    address: "서울특별시 강남구 아람로59길 40, 4층",
    phone: "07000000003",
    lat: 37.501989,
    lng: 127.058215,
    positionPrecision: "building",
    subjects: ["math", "science"],
    grades: ["middle"],
    courses: [],
    instructors: [],
  },
];

/** The classes of the sample director's academy. Weekday 0 is Sunday. */
export const SAMPLE_CLASSES = [
  {
    id: "00000000-0000-4000-8000-000000000301",
    name: "중1 정규반",
    weekdays: [1, 3, 5],
    startTime: "16:00",
    endTime: "18:00",
  },
  {
    id: "00000000-0000-4000-8000-000000000302",
    name: "중2 정규반",
    weekdays: [2, 4],
    startTime: "17:00",
    endTime: "19:00",
  },
  {
    id: "00000000-0000-4000-8000-000000000303",
    name: "중등 심화반",
    weekdays: [1, 3, 5],
    startTime: "18:30",
    endTime: "20:30",
  },
  {
    id: "00000000-0000-4000-8000-000000000304",
    name: "고1 정규반",
    weekdays: [6, 0],
    startTime: "10:00",
    endTime: "13:00",
  },
  {
    id: "00000000-0000-4000-8000-000000000305",
    name: "초등 사고력반",
    weekdays: [2, 5],
    startTime: "14:30",
    endTime: "16:00",
  },
] as const;
