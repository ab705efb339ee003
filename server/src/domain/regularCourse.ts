/** Registrations that were never updated, many with no teaching time, state exactly this amount. */
const MAX_PLACEHOLDER_FEE_KRW = 30_000;
const MAX_REGULAR_FEE_KRW = 3_000_000;

// "정규반 (보강 포함)" is a regular course whose fee covers something more.
const INCLUDED_SERVICE_PATTERN = /(보강|보충|특강) ?(수업)? ?(미?포함|무료|별도|없음)/g;

const IRREGULAR_NAME_PATTERNS = Object.values({
  special: /특강|방학|단기|(여름|겨울|썸머|윈터)\s?(캠프|스쿨)|\bspecial\b/i,
  trial: /체험\s?(수업|반|판|$)|1[일주]\s?체험|트라이얼|맛보기|레벨\s?테스트|\btrial\b/i,
  singleSession: /원데이|일일|1회성|총 ?1회|회권|쿠폰/,
  makeUp: /보강|보충|추가|\bmake-?up class\b/i,
  discount: /할인|감면|\bdiscount\b/i,
  extra:
    /^[^\d/(]*(교재|재료|교구|차량|간식|급식|피복|기숙사|모의고사|입회|등록)(비|대금)(?!\s*\(?(미?포함|별도))/,
  // 24개월 and above is a toddler's age more often than a duration.
  multiMonth: /(?<![\d.~-])([2-9]|1[0-2])\s?개월|(?<![\d.])([6-9]|[1-9]\d)\s?주\s?(과정|완성|코스)/,
  partialMonth: /[*×(]\s?[1-3]\s?주\s?\)|(?<![\d.])[1-3]\s?주\s?(과정|완성|코스)/,
});

/**
 * Whether an imported course is a plausible monthly class. Only regular courses set an academy's
 * representative price and count toward averages.
 */
export function isRegularCourse(course: { name: string; monthlyFeeKRW: number }): boolean {
  const name = course.name.replaceAll(INCLUDED_SERVICE_PATTERN, "");
  return (
    course.monthlyFeeKRW > MAX_PLACEHOLDER_FEE_KRW &&
    course.monthlyFeeKRW <= MAX_REGULAR_FEE_KRW &&
    !IRREGULAR_NAME_PATTERNS.some((pattern) => pattern.test(name))
  );
}
