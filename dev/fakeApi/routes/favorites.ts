import type { Schemas } from "../../../src/api/types";
import type { FakeHandlers } from "../types";

export function createFavoriteRoutes() {
  const academyIds = new Set<string>();
  /** The cards that the list can return. */
  const academies: Schemas["AcademyCard"][] = [];

  const handlers: FakeHandlers = {
    listFavorites: () => ({ items: academies.filter(({ id }) => academyIds.has(id)) }),
    addFavorite: ({ path }) => academyIds.add(path.academyId),
    removeFavorite: ({ path }) => academyIds.delete(path.academyId),
  };
  return { academyIds, academies, handlers };
}
