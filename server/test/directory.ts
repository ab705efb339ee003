import { searchResultSchema } from "../src/features/directory/academies/searchSchemas.ts";
import type { TestApi } from "./testApi.ts";

export async function getAcademy(api: TestApi, { id }: { id: string }): Promise<unknown> {
  return (await api.guest.get(`/academies/${id}`).expect(200)).body;
}

export async function searchAcademies(api: TestApi, query: object = {}): Promise<unknown> {
  return (await api.guest.get("/academies").query(query).expect(200)).body;
}

export async function searchAcademyNames(api: TestApi, query: object): Promise<string[]> {
  const { items } = searchResultSchema.parse(await searchAcademies(api, query));
  return items.map((card) => card.name);
}
