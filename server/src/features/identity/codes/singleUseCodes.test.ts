import { expect, it } from "vitest";
import { TestClock } from "../../../../test/TestClock.ts";
import { generateCode, hashCode } from "./singleUseCodes.ts";

const context = { settings: { SECRET_KEY: "first key" }, clock: new TestClock() };

it("generates two groups of five unambiguous characters", () => {
  const { code } = generateCode(context, { minutes: 10 });

  expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{5}-[0-9A-HJKMNP-TV-Z]{5}$/);
});

it.each(["ab01c-defgh", " AB01C DEFGH\n", "AB01CDEFGH", "ABOlC–DEFGH", "ＡＢ０１Ｃ－ＤＥＦＧＨ"])(
  "reads %j as AB01C-DEFGH",
  (typedCode) => {
    expect(hashCode(context, typedCode)).toEqual(hashCode(context, "AB01C-DEFGH"));
  },
);

it("returns another hash with another SECRET_KEY", () => {
  const otherContext = { settings: { SECRET_KEY: "second key" } };

  expect(hashCode(otherContext, "AB01C-DEFGH")).not.toEqual(hashCode(context, "AB01C-DEFGH"));
});
