import { pickChangedFields } from "./pickChangedFields";

it.each([
  [
    "omits an unchanged field",
    { name: "a", grade: "b" },
    { name: "a", grade: "c" },
    { grade: "c" },
  ],
  ["returns a cleared field", { endMonth: "2027-01" }, { endMonth: null }, { endMonth: null }],
  ["omits a reordered list", { ids: ["a", "b"] }, { ids: ["b", "a"] }, {}],
  ["returns a shortened list", { ids: ["a", "b"] }, { ids: ["a"] }, { ids: ["a"] }],
])("%s", (_title, savedValues, values, expected) => {
  expect(pickChangedFields(savedValues, values)).toEqual(expected);
});
