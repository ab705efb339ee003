import { randomUUID } from "node:crypto";

/**
 * Returns a version 7 UUID. Its time prefix keeps a batch's rows on the same index pages, where
 * random ids would touch every page of every index.
 */
export function createOrderedId(): string {
  const time = Date.now().toString(16).padStart(12, "0");
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}
