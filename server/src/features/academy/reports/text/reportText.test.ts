import { describe, expect, it } from "vitest";
import { writeReportBody } from "./reportText.ts";

const ATTENDANCE = {
  scheduledCount: 8,
  attendedCount: 6,
  absentCount: 2,
  extraVisitCount: 0,
  ratePercent: 75,
};
const NO_CLASSES = { scheduledCount: 0, attendedCount: 0, absentCount: 0, ratePercent: null };
const MATH = { subject: "math", scoreCount: 2, average: 85, change: 7.5 } as const;

function writeBody(language, { attendance = {}, subjects = [{}], ...overrides } = {}) {
  return writeReportBody({
    academyName: "한걸음수학학원",
    studentName: "김지우",
    period: "2026-12",
    language,
    figures: {
      attendance: { ...ATTENDANCE, ...attendance },
      subjects: subjects.map((subject) => ({ ...MATH, ...subject })),
    },
    comments: [],
    ...overrides,
  });
}

describe("writeReportBody", () => {
  it("writes a complete Korean report", () => {
    expect(writeBody("ko", { comments: ["풀이가 꼼꼼해요."] }).split("\n\n")).toEqual([
      "안녕하세요. 한걸음수학학원에서 김지우 학생의 12월 학습 소식을 전해 드려요.",
      "예정된 수업 8회 중 6회 출석해 출석률은 75%예요.",
      "수학은 2회 평가에서 평균 85점을 받았고, 전달 평균보다 7.5점 올랐어요. 점수는 100점 만점 기준이에요.",
      "노력이 결과로 이어지고 있으니 가정에서도 많이 칭찬해 주세요.",
      "선생님 한마디\n· 풀이가 꼼꼼해요.",
      "궁금한 점은 언제든 학원으로 문의해 주세요. 감사합니다.",
    ]);
  });

  describe.each([
    ["rising scores", {}, "7.5점 올랐어요", "up 7.5 points from"],
    ["falling scores", { subjects: [{ change: -1 }] }, "보다 1점 낮아졌어요", "down 1 point from"],
    [
      "a large fall",
      { subjects: [{ change: -12 }] },
      "따뜻하게 격려해",
      "Some encouragement at home",
    ],
    [
      "unchanged scores",
      { subjects: [{ change: 0 }] },
      "전달 평균과 같아요",
      "the same as the previous",
    ],
    [
      "mixed scores",
      { subjects: [{}, { subject: "english", change: -5 }] },
      "오른 과목은",
      "where the score dipped",
    ],
    [
      "one score",
      { subjects: [{ subject: "english", scoreCount: 1, change: null }] },
      "영어는 한 차례 평가에서 85점을 받았어요.",
      "only test was 85.",
    ],
    [
      "perfect attendance",
      { attendance: { attendedCount: 8, ratePercent: 100 } },
      "빠짐없이",
      "Attendance was perfect",
    ],
    [
      "unrecorded sessions",
      { attendance: { attendedCount: 8, ratePercent: 100, unrecordedCount: 3 } },
      "출석률은 100%예요. 출결 기록이 없는 수업 3회는",
      "rate of 100%. We did not count 3 classes",
    ],
    [
      "no attendance",
      { attendance: { attendedCount: 0, ratePercent: 0 } },
      "기록된 날은 없었어요",
      "No attendance was recorded",
    ],
    [
      "no scheduled classes",
      { attendance: NO_CLASSES },
      "집계한 수업이 없었어요",
      "No classes counted",
    ],
    [
      "visits without a timetable",
      { attendance: { ...NO_CLASSES, extraVisitCount: 1 } },
      "1회 등원했어요",
      "on 1 day during",
    ],
  ])("with %s", (_name, figures, koreanText, englishText) => {
    it(`writes "${koreanText}"`, () => {
      expect(writeBody("ko", figures)).toContain(koreanText);
    });

    it(`writes "${englishText}"`, () => {
      expect(writeBody("en", figures)).toContain(englishText);
    });
  });

  it.each(["ko", "en"])("mentions no test in %s when there are no scores", (language) => {
    expect(writeBody(language, { subjects: [] })).not.toMatch(/점수|평가|score|test/i);
  });
});
