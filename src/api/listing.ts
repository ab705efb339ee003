import { callApi, type RequestOptions } from "./client";
import type { RequestBody, Schemas } from "./types";

export function getListing(academyId: string, options: RequestOptions) {
  return callApi("getListing", { path: { academyId } }, options);
}

export function saveCourses(academyId: string, body: RequestBody<"saveCourses">) {
  return callApi("saveCourses", { path: { academyId }, body });
}

export function saveInstructor(academyId: string, { id, ...body }: Schemas["Instructor"]) {
  return callApi("saveInstructor", { path: { academyId, instructorId: id }, body });
}

export function deleteInstructor(academyId: string, instructorId: string) {
  return callApi("deleteInstructor", { path: { academyId, instructorId } });
}

export function saveClass(academyId: string, { id, ...body }: Schemas["TimetableClass"]) {
  return callApi("saveClass", { path: { academyId, classId: id }, body });
}

export function deleteClass(academyId: string, classId: string) {
  return callApi("deleteClass", { path: { academyId, classId } });
}
