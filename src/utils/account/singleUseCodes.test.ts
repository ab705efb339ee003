import { formatCodeInput, isCompleteCode } from "./singleUseCodes";

it.each([
  ["ab3", "AB3"],
  ["AB3CD-", "AB3CD"],
  [" ab3cd ef4gh ", "AB3CD-EF4GH"],
  ["AB3CD-EF4GHJ", "AB3CD-EF4GH"],
  ["Join Jiwoo's family.\nInvite code: AB3CD-EF4GH\nValid for 24 hours.", "AB3CD-EF4GH"],
])("formats %j as %s", (text, expectedCode) => {
  expect(formatCodeInput(text)).toBe(expectedCode);
});

it.each([
  ["AB3CD-EF4GH", true],
  ["AB3CD-EF4G", false],
  ["https://example.com/AB3CD-EF4GH", false],
])("reports %j as complete: %s", (text, expectedResult) => {
  expect(isCompleteCode(text)).toBe(expectedResult);
});
