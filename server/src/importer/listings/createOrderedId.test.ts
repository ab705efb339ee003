import { expect, it } from "vitest";
import { idSchema } from "../../domain/fields.ts";
import { createOrderedId } from "./createOrderedId.ts";

it("returns an id that the API accepts", () => {
  expect(idSchema.safeParse(createOrderedId()).success).toBe(true);
});
