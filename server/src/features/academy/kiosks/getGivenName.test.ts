import { expect, it } from "vitest";
import { getGivenName } from "./getGivenName.ts";

it.each([
  ["강하린", "하린"],
  ["김솔", "솔"],
  ["남궁민수", "민수"],
  ["김 민준", "민준"],
  ["김민준B (샛별중)", "민준"],
  ["Emma Park", "Emma"],
])("returns the given name of %s", (fullName, expected) => {
  expect(getGivenName(fullName)).toBe(expected);
});
