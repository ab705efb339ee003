import { shiftEndTime } from "./shiftEndTime";

it("keeps the duration", () => {
  expect(shiftEndTime({ start: "16:00", end: "17:30" }, "19:40")).toBe("21:10");
});

it("clamps the end to the same day", () => {
  expect(shiftEndTime({ start: "16:00", end: "18:00" }, "23:00")).toBe("23:55");
});

it("keeps an end that is not after the start", () => {
  expect(shiftEndTime({ start: "16:00", end: "15:00" }, "13:00")).toBe("15:00");
});
