import type { Database } from "../../../db/query.ts";
import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { listAcademyCards } from "../academies/service.ts";
import { isAcademyPublished } from "../academies/statusQueries.ts";
import { lockUser } from "../../identity/users/queries.ts";
import { countFavorites, insertFavorite, listFavoriteIds } from "./queries.ts";

/** The app loads the whole list, to show each academy's state offline. */
export const MAX_FAVORITE_COUNT = 100;

export async function listFavorites(db: Database, userId: string) {
  return listAcademyCards(db, await listFavoriteIds(db, userId));
}

export async function addFavorite({ db, clock }: Context, userId: string, academyId: string) {
  if (!(await isAcademyPublished(db, academyId))) {
    throw new ApiError("notFound", `academyId ${academyId} does not exist`);
  }
  await lockUser(db, userId);
  await insertFavorite(db, userId, academyId, clock.now());
  if ((await countFavorites(db, userId)) > MAX_FAVORITE_COUNT) {
    throw new ApiError("tooManyFavorites", `a user can have ${MAX_FAVORITE_COUNT} favorites`);
  }
}
