import { randomUUID } from "expo-crypto";
import type { Schemas } from "../../src/api/types";
import { sumBy } from "../../src/utils/collections";

type TestAcademy = Schemas["Academy"] & Schemas["AcademyCard"];

/** By default 16 hours at 20,000 KRW an hour, with no extras. */
export function buildCourse(overrides: Partial<Schemas["Course"]> = {}): Schemas["Course"] {
  const { monthlyFeeKRW = 320_000, extras = [] } = overrides;
  return {
    id: randomUUID(),
    name: "중등 수학",
    subjects: ["math"],
    gradeBands: ["middle"],
    monthlyFeeKRW,
    monthlyMinutes: 960,
    areMinutesEstimated: false,
    extras,
    monthlyTotalKRW: monthlyFeeKRW + sumBy(extras, (extra) => extra.amountKRW),
    isRegular: true,
    ...overrides,
  };
}

/** Serves as both a card and a detail. The first of `courses` is the representative course. */
export function buildAcademy(overrides: Partial<TestAcademy> = {}): TestAcademy {
  const { courses = [buildCourse()] } = overrides;
  const [course] = courses;
  return {
    id: randomUUID(),
    name: "한걸음수학학원",
    type: "academy",
    status: "open",
    sido: "서울특별시",
    sigungu: "강남구",
    dong: "대치동",
    road: "도곡로 1",
    openedOn: null,
    category: null,
    subjects: ["math"],
    grades: ["middle"],
    capacity: 48,
    isVerified: false,
    rating: null,
    reviewCount: 0,
    price: course
      ? { subject: null, gradeBand: null, course, average: null, comparison: null }
      : null,
    usualRange: null,
    distanceM: null,
    isDistanceApproximate: false,
    sourceId: "B10-1",
    sourceDate: "2026-12-01",
    registrationNumber: "1",
    address: "서울특별시 강남구 도곡로 1",
    buildingName: null,
    floor: null,
    instructorCount: null,
    phone: null,
    introduction: null,
    lat: null,
    lng: null,
    positionPrecision: null,
    hourlyRateKRW: null,
    monthlyHours: null,
    extras: [],
    courses,
    courseSource: "neis",
    courseSourceDate: "2026-12-01",
    instructors: [],
    timetable: [],
    verifiedOwnerId: null,
    updatedAt: "2026-12-01T00:00:00.000Z",
    ...overrides,
  };
}
