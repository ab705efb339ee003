import { updatePreferences } from "../state/preferences";
import { formatAge, formatInstant, formatWeekday, getSeoulMonth } from "./dates";

describe("Seoul time", () => {
  it("starts a month at 15:00 UTC on the previous day", () => {
    expect(getSeoulMonth("2026-12-31T15:00:00Z")).toBe("2027-01");
  });

  it("formats an instant in Korean", () => {
    updatePreferences({ language: "ko" });

    expect(formatInstant("2027-01-08T06:58:00Z", "time")).toBe("오후 3:58");
  });

  it("numbers weekdays from Sunday", () => {
    expect(formatWeekday(0)).toBe("Sun");
  });
});

describe("formatAge", () => {
  it.each([
    ["2027-01-08T15:59:30+09:00", "just now"],
    ["2027-01-08T15:55:00+09:00", "5 min ago"],
    ["2027-01-08T01:00:00+09:00", "15 hr ago"],
    ["2027-01-07T23:00:00+09:00", "yesterday"],
    ["2027-01-05T12:00:00+09:00", "Jan 5"],
    ["2026-12-30T12:00:00+09:00", "Dec 30, 2026"],
  ])("formats %s as %j", (instant, expected) => {
    expect(formatAge(instant, new Date("2027-01-08T16:00:00+09:00"))).toBe(expected);
  });
});
