import { callApi, type RequestOptions } from "./client";
import type { RequestBody } from "./types";

export function readRosterSheets(academyId: string, body: RequestBody<"readRosterSheets">) {
  return callApi("readRosterSheets", { path: { academyId }, body });
}

export function previewRosterImport(academyId: string, body: RequestBody<"previewRosterImport">) {
  return callApi("previewRosterImport", { path: { academyId }, body });
}

export function importRoster(
  academyId: string,
  body: RequestBody<"importRoster">,
  options: RequestOptions,
) {
  return callApi("importRoster", { path: { academyId }, body }, options);
}
