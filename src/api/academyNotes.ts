import { callApi, type RequestOptions } from "./client";

export function listAcademyNotes(options: RequestOptions) {
  return callApi("listAcademyNotes", {}, options);
}
