import { ApiError } from "../../src/api/errors";
import type { Schemas } from "../../src/api/types";

/** Throw this from a handler to answer with an error response. */
export function createRefusal(status: number, code: Schemas["ErrorCode"], message: string = code) {
  return new ApiError(status, { code, message, detail: code });
}

export function findById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw createRefusal(404, "notFound");
  return item;
}
