import { getDefaultReportPeriod } from "./reports";

describe("getDefaultReportPeriod", () => {
  it("returns the previous month through day 20", () => {
    expect(getDefaultReportPeriod("2027-01-20", [{ enrolledOn: "2026-12-31" }])).toBe("2026-12");
  });

  it("returns the current month from day 21", () => {
    expect(getDefaultReportPeriod("2027-01-21", [{ enrolledOn: "2026-12-31" }])).toBe("2027-01");
  });

  it("returns the current month when every student enrolled in it", () => {
    expect(getDefaultReportPeriod("2027-01-09", [{ enrolledOn: "2027-01-01" }])).toBe("2027-01");
  });
});
