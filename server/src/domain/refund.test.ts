import { describe, expect, it } from "vitest";
import { calculateRefund, listRefundSteps, type TeachingPeriod } from "./refund.ts";

/** One session a day from 2 April, each as long as its entry in `sessionMinutes`. */
function buildPeriod(sessionMinutes: number[]): TeachingPeriod {
  const sessions = sessionMinutes.map((minutes, index) => ({
    date: `2027-04-${String(index + 2).padStart(2, "0")}`,
    minutes,
  }));
  return { startDate: "2027-04-01", endDate: "2027-04-30", sessions };
}

const TWELVE_SESSIONS = buildPeriod(Array.from({ length: 12 }, () => 60));

describe("calculateRefund", () => {
  it.each([
    { noticeDate: "2027-04-01", elapsedCount: 0, refundKRW: 300_000 },
    { noticeDate: "2027-04-04", elapsedCount: 3, refundKRW: 200_000 },
    { noticeDate: "2027-04-05", elapsedCount: 4, refundKRW: 150_000 },
    { noticeDate: "2027-04-06", elapsedCount: 5, refundKRW: 150_000 },
    { noticeDate: "2027-04-07", elapsedCount: 6, refundKRW: 0 },
  ])(
    "returns $refundKRW of 300000 after $elapsedCount of 12 sessions",
    ({ noticeDate, ...expected }) => {
      expect(calculateRefund(300_000, TWELVE_SESSIONS, noticeDate)).toMatchObject(expected);
    },
  );

  it("rounds up to the won", () => {
    expect(calculateRefund(280_000, TWELVE_SESSIONS, "2027-04-04").refundKRW).toBe(186_667);
  });

  it("weights sessions by their minutes", () => {
    const period = buildPeriod([180, 60, 60, 60]);

    expect(calculateRefund(300_000, period, "2027-04-02").share).toBe("none");
  });

  it("counts calendar days when the period has no sessions", () => {
    expect(calculateRefund(300_000, buildPeriod([]), "2027-04-09")).toEqual({
      refundKRW: 200_000,
      share: "twoThirds",
      basis: "calendarDays",
      elapsedCount: 9,
      totalCount: 30,
    });
  });

  it("returns the whole amount of a period that starts after noticeDate", () => {
    expect(calculateRefund(300_000, buildPeriod([]), "2027-03-31").refundKRW).toBe(300_000);
  });
});

describe("listRefundSteps", () => {
  it("returns the dates on which the refund drops", () => {
    expect(listRefundSteps(300_000, TWELVE_SESSIONS)).toEqual([
      { firstDate: "2027-04-01", lastDate: "2027-04-01", share: "all", refundKRW: 300_000 },
      { firstDate: "2027-04-02", lastDate: "2027-04-04", share: "twoThirds", refundKRW: 200_000 },
      { firstDate: "2027-04-05", lastDate: "2027-04-06", share: "half", refundKRW: 150_000 },
      { firstDate: "2027-04-07", lastDate: "2027-04-30", share: "none", refundKRW: 0 },
    ]);
  });

  it.each([[[]], [[60]], [[180, 60, 60, 60]], [[30, 90, 45, 120, 60]]])(
    "agrees with calculateRefund at both ends of each step for session minutes %j",
    (sessionMinutes) => {
      const period = buildPeriod(sessionMinutes);

      for (const { firstDate, lastDate, refundKRW } of listRefundSteps(280_000, period)) {
        expect(calculateRefund(280_000, period, firstDate).refundKRW).toBe(refundKRW);
        expect(calculateRefund(280_000, period, lastDate).refundKRW).toBe(refundKRW);
      }
    },
  );
});
