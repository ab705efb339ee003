import type { AcademyFields } from "../dev/factories/academies.ts";
import { createAcademyOwner } from "../dev/factories/academyOwners.ts";
import type { AcademyProfileChanges, CourseEdit } from "../src/features/academy/listing/schemas.ts";
import { getAcademy } from "./directory.ts";
import type { TestApi } from "./testApi.ts";

type Collection = "instructors" | "classes";

/** The listing requests of `director`, who owns `academyId`. */
export function createListingClient(api: TestApi, director: { token: string }, academyId: string) {
  const client = api.as(director);
  const path = `/academies/${academyId}`;
  return {
    academyId,
    getDetail: () => getAcademy(api, { id: academyId }),
    getListing: async (): Promise<unknown> =>
      (await client.get(`${path}/listing`).expect(200)).body,
    saveProfile: (changes: AcademyProfileChanges) => client.patch(path).send(changes),
    saveCourses: (courses: CourseEdit[], deletedCourseIds: string[] = []) =>
      client.patch(`${path}/courses`).send({ courses, deletedCourseIds }),
    putRecord: (collection: Collection, id: string, body: object) =>
      client.put(`${path}/${collection}/${id}`).send(body),
    deleteRecord: (collection: Collection, id: string) =>
      client.delete(`${path}/${collection}/${id}`),
  };
}

export async function createListingOwner(api: TestApi, overrides: Partial<AcademyFields> = {}) {
  const { director, academy } = await createAcademyOwner(api, overrides);
  return createListingClient(api, director, academy.id);
}
