import { getDayHeadings } from "./dayHeadings";

describe("getDayHeadings", () => {
  it("starts a heading at each midnight in Seoul", () => {
    const items = [
      { id: "4", createdAt: "2027-01-08T15:00:00+09:00" },
      { id: "3", createdAt: "2027-01-08T00:00:00+09:00" },
      { id: "2", createdAt: "2027-01-07T23:59:00+09:00" },
      { id: "1", createdAt: "2027-01-06T12:00:00+09:00" },
    ];

    const headings = getDayHeadings(items, new Date("2027-01-08T16:00:00+09:00"));

    expect(Object.fromEntries(headings)).toEqual({
      4: "Today",
      2: "Yesterday",
      1: "Wednesday, Jan 6",
    });
  });
});
