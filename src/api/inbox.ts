import { callApi } from "./client";
import type { RequestBody, RequestQuery } from "./types";

export function listInboxItems(query: RequestQuery<"listInboxItems">, signal: AbortSignal) {
  return callApi("listInboxItems", { query }, { signal });
}

export function getInboxItem(itemId: string, signal: AbortSignal) {
  return callApi("getInboxItem", { path: { itemId } }, { signal });
}

export function countUnreadInboxItems(signal: AbortSignal) {
  return callApi("countUnreadInboxItems", {}, { signal });
}

export function markInboxItemsRead(body: RequestBody<"markInboxItemsRead">) {
  return callApi("markInboxItemsRead", { body });
}
