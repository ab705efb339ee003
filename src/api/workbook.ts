import { callApi } from "./client";

/** A large academy's records take much longer than any other request. */
const EXPORT_TIMEOUT_MS = 180_000;

export function exportRecords(academyId: string) {
  return callApi("exportRecords", { path: { academyId } }, { timeoutMs: EXPORT_TIMEOUT_MS });
}
