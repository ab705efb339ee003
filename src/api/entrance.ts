import { callApi, type RequestOptions } from "./client";
import type { RequestBody } from "./types";

export function getEntrance(academyId: string, options: RequestOptions) {
  return callApi("getEntrance", { path: { academyId } }, options);
}

export function setEntrance(academyId: string, { lat, lng }: RequestBody<"setEntrance">) {
  return callApi("setEntrance", { path: { academyId }, body: { lat, lng } });
}

export function reissueEntranceCode(academyId: string, options: RequestOptions) {
  return callApi("reissueEntranceCode", { path: { academyId } }, options);
}
