import type { PriceSelection } from "../../../src/api/academies";
import type { Schemas } from "../../../src/api/types";
import type { FakeHandlers } from "../types";

export function createFavoriteRoutes() {
  const selectionsByAcademyId = new Map<string, PriceSelection>();
  const notesByAcademyId = new Map<string, Schemas["AcademyNote"]>();
  /** The cards that the list can return. */
  const academies: Schemas["AcademyCard"][] = [];

  const handlers: FakeHandlers = {
    listFavorites: () => ({
      items: academies.flatMap((card) => {
        const priceSelection = selectionsByAcademyId.get(card.id);
        return priceSelection ? [{ ...card, priceSelection }] : [];
      }),
    }),
    addFavorite: ({ path, query = {} }) => selectionsByAcademyId.set(path.academyId, query),
    removeFavorite: ({ path }) => selectionsByAcademyId.delete(path.academyId),
    listAcademyNotes: () => ({ items: [...notesByAcademyId.values()].filter(({ text }) => text) }),
    saveAcademyNote({ path: { academyId }, body: { text } }) {
      const academyName = academies.find(({ id }) => id === academyId)?.name ?? "";
      notesByAcademyId.set(academyId, { academyId, academyName, text });
    },
  };
  return { selectionsByAcademyId, notesByAcademyId, academies, handlers };
}
