import { assignColumns, listGridHours } from "./timetableLayout";

function createSlots(...ranges) {
  return ranges.map((range) => ({ weekday: 1, start: range.slice(0, 5), end: range.slice(6) }));
}

function describeColumns(slots) {
  return assignColumns(slots).map(
    ({ columnIndex, columnCount }) => `${columnIndex}/${columnCount}`,
  );
}

it("assigns consecutive slots the full width", () => {
  expect(describeColumns(createSlots("16:00-17:00", "17:00-18:00"))).toEqual(["0/1", "0/1"]);
});

it("reuses a column whose slot has ended", () => {
  const slots = createSlots("17:00-18:00", "15:00-19:00", "16:00-17:00");

  expect(describeColumns(slots)).toEqual(["0/2", "1/2", "1/2"]);
});

it("extends the grid to the earliest start and the latest end", () => {
  const hours = listGridHours(createSlots("09:30-11:00", "21:00-22:10"));

  expect([hours[0], hours.at(-1)]).toEqual([9, 22]);
});
