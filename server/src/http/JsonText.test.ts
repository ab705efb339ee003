import { describe, expect, it } from "vitest";
import { JsonText, serializeResponseBody } from "./JsonText.ts";

describe("serializeResponseBody", () => {
  it("embeds a JsonText field as JSON beside the other fields", () => {
    const body = { items: new JsonText('[{"id":1}]'), nextCursor: 'a"b' };

    expect(JSON.parse(serializeResponseBody(body))).toEqual({
      items: [{ id: 1 }],
      nextCursor: 'a"b',
    });
  });

  it("omits an undefined field beside a JsonText field", () => {
    expect(serializeResponseBody({ items: new JsonText("[]"), total: undefined })).toBe(
      '{"items":[]}',
    );
  });
});
