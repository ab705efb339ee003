import { isDeepStrictEqual } from "node:util";
import type { Database } from "../../../db/query.ts";
import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import type { AcademyCard } from "../academies/schemas.ts";
import { listAcademyCards } from "../academies/service.ts";
import { isAcademyPublished } from "../academies/statusQueries.ts";
import { lockUser } from "../../identity/users/queries.ts";
import { countFavorites, listFavoriteRows, upsertFavorite, type Favorite } from "./queries.ts";
import type { FavoriteCard } from "./schemas.ts";

/** The app loads the whole list, to show each academy's state offline. */
export const MAX_FAVORITE_COUNT = 100;

/** Reads the cards of all favorites that share a selection in one query. */
export async function listFavorites(db: Database, userId: string): Promise<FavoriteCard[]> {
  const favorites = await listFavoriteRows(db, userId);
  const cardsById = new Map<string, AcademyCard>();
  for (const { academyId, priceSelection } of favorites) {
    if (cardsById.has(academyId)) continue;
    const academyIds = favorites
      .filter((favorite) => isDeepStrictEqual(favorite.priceSelection, priceSelection))
      .map((favorite) => favorite.academyId);
    const cards = await listAcademyCards(db, academyIds, priceSelection);
    for (const card of cards) cardsById.set(card.id, card);
  }
  return favorites.flatMap(({ academyId, priceSelection }) => {
    const card = cardsById.get(academyId);
    return card ? [{ ...card, priceSelection }] : [];
  });
}

export async function addFavorite({ db, clock }: Context, userId: string, favorite: Favorite) {
  const { academyId } = favorite;
  if (!(await isAcademyPublished(db, academyId))) {
    throw new ApiError("notFound", `academyId ${academyId} does not exist`);
  }
  await lockUser(db, userId);
  await upsertFavorite(db, userId, favorite, clock.now());
  if ((await countFavorites(db, userId)) > MAX_FAVORITE_COUNT) {
    throw new ApiError("tooManyFavorites", `a user can have ${MAX_FAVORITE_COUNT} favorites`);
  }
}
