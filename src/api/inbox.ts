import { callApi, type RequestOptions } from "./client";
import type { RequestBody, RequestQuery } from "./types";

export function listInboxItems(query: RequestQuery<"listInboxItems">, options: RequestOptions) {
  return callApi("listInboxItems", { query }, options);
}

export function getInboxItem(itemId: string, options: RequestOptions) {
  return callApi("getInboxItem", { path: { itemId } }, options);
}

export function countUnreadInboxItems(options: RequestOptions) {
  return callApi("countUnreadInboxItems", {}, options);
}

export function markInboxItemsRead(body: RequestBody<"markInboxItemsRead">) {
  return callApi("markInboxItemsRead", { body });
}
