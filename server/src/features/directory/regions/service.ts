import type { Database } from "../../../db/query.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { isKnownNeighborhood } from "./queries.ts";
import type { Neighborhood } from "./schemas.ts";

export async function assertKnownNeighborhood(db: Database, neighborhood: Neighborhood) {
  if (await isKnownNeighborhood(db, neighborhood)) return;
  throw new ApiError("unknownNeighborhood", `dong ${neighborhood.dong} is not a region`);
}
