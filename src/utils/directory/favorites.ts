import type { PriceSelection } from "../../api/academies";
import type { Schemas } from "../../api/types";
import type { QueuedEdit } from "../../state/queuedEdits";

export const FAVORITE_OPERATION_IDS = ["addFavorite", "removeFavorite"] as const;

export interface Favorite {
  id: string;
  name: string;
  /** Null until the server's list includes the academy. */
  card: Schemas["AcademyCard"] | null;
  /** The selection that the favorite was saved under. */
  priceSelection: PriceSelection | undefined;
  hasPendingEdit: boolean;
}

/** Returns the favorites as they are after `edits`, newest first. */
export function applyFavoriteEdits(
  cards: Schemas["FavoriteCard"][],
  edits: QueuedEdit<(typeof FAVORITE_OPERATION_IDS)[number]>[],
): Favorite[] {
  let favorites: Favorite[] = cards.map((card) => ({
    id: card.id,
    name: card.name,
    card,
    priceSelection: card.priceSelection,
    hasPendingEdit: false,
  }));
  for (const { operationId, input, label, status } of edits) {
    const id = input.path.academyId;
    favorites = favorites.filter((favorite) => favorite.id !== id);
    if (operationId === "addFavorite") {
      const card = cards.find((candidate) => candidate.id === id) ?? null;
      favorites.unshift({
        id,
        name: label,
        card,
        priceSelection: input.query,
        hasPendingEdit: status === "pending",
      });
    }
  }
  return favorites;
}
