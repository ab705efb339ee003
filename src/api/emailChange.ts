import { callApi } from "./client";
import type { RequestBody } from "./types";

export function requestEmailChangeCodes(newEmail: string) {
  return callApi("requestEmailChangeCodes", { body: { newEmail } });
}

export function changeEmail(body: RequestBody<"changeEmail">) {
  return callApi("changeEmail", { body });
}
