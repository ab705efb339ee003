import { callApi, type RequestOptions } from "./client";
import type { RequestInput } from "./types";

export function getRollCall(path: RequestInput<"getRollCall">["path"], options: RequestOptions) {
  return callApi("getRollCall", { path }, options);
}

export function getAcademyCalendar(academyId: string, month: string, options: RequestOptions) {
  return callApi("getAcademyCalendar", { path: { academyId }, query: { month } }, options);
}

export function setClosure(input: RequestInput<"setClosure">) {
  return callApi("setClosure", input);
}

export function setHolidayOpen(input: RequestInput<"setHolidayOpen">) {
  return callApi("setHolidayOpen", input);
}

export function setClassSessionCancelled(input: RequestInput<"setClassSessionCancelled">) {
  return callApi("setClassSessionCancelled", input);
}

export function moveClassSession(input: RequestInput<"moveClassSession">, options: RequestOptions) {
  return callApi("moveClassSession", input, options);
}

export function addMakeUpSession(input: RequestInput<"addMakeUpSession">, options: RequestOptions) {
  return callApi("addMakeUpSession", input, options);
}

export function changeSessionVisitors(input: RequestInput<"changeSessionVisitors">) {
  return callApi("changeSessionVisitors", input);
}
