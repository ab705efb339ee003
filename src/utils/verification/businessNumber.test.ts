import {
  findBusinessNumberError,
  formatBusinessNumber,
  normalizeBusinessNumber,
} from "./businessNumber";

it.each(["999-91-00014", "998 92 12343", "９９７９３５６７８１", "996.81.90099", " 9959642074 "])(
  "accepts %s",
  (text) => expect(findBusinessNumberError(normalizeBusinessNumber(text))).toBeNull(),
);

it.each([
  ["9999100015", "checksum"],
  ["9989212345", "checksum"],
  ["9979365781", "checksum"],
  ["0000000000", "checksum"],
  ["999910001", "length"],
  ["99991000145", "length"],
])("rejects %s for its %s", (digits, expectedError) => {
  expect(findBusinessNumberError(digits)).toBe(expectedError);
});

it.each([
  ["999", "999"],
  ["9999", "999-9"],
  ["99991", "999-91"],
  ["9999100014", "999-91-00014"],
])("formats %s as %s", (digits, expectedText) => {
  expect(formatBusinessNumber(digits)).toBe(expectedText);
});
