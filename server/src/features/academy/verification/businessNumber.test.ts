import { expect, it } from "vitest";
import { isValidBusinessNumber } from "./businessNumber.ts";

it.each(["9999100014", "9989212343", "9979356781", "9968190099", "9959642074"])(
  "accepts %s",
  (digits) => expect(isValidBusinessNumber(digits)).toBe(true),
);

it.each(["9999100015", "9989212345", "9979365781", "1234567890", "0000000000", "999910001"])(
  "rejects %s",
  (digits) => expect(isValidBusinessNumber(digits)).toBe(false),
);
