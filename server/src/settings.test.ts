import { describe, expect, it } from "vitest";
import { parseSettings, serverSettingsSchema } from "./settings.ts";

describe("parseSettings", () => {
  it("lists every missing variable", () => {
    expect(() => parseSettings(serverSettingsSchema, {})).toThrow(
      /DATABASE_URL: is required\n.*SECRET_KEY: is required/,
    );
  });

  it("names a variable with an invalid value", () => {
    expect(() => parseSettings(serverSettingsSchema, { PORT: "http" })).toThrow(/PORT: /);
  });
});
