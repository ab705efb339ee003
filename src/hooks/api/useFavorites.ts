import { useQuery } from "@tanstack/react-query";
import type { PriceSelection } from "../../api/academies";
import { listFavorites } from "../../api/favorites";
import { useAccountKey } from "../../cache/queryKeys";
import { useSession } from "../../state/session";
import { enqueueEdit } from "../../sync/editQueue";
import type { AcademyIdentity } from "../../types/community";
import { applyFavoriteEdits, FAVORITE_OPERATION_IDS } from "../../utils/directory/favorites";
import { useQueuedEdits } from "./useQueuedEdits";

function addFavorite({ id, name }: AcademyIdentity, priceSelection?: PriceSelection): void {
  const input = { path: { academyId: id }, query: priceSelection };
  enqueueEdit({ operationId: "addFavorite", input, label: name });
}

function removeFavorite({ id, name }: AcademyIdentity): void {
  enqueueEdit({ operationId: "removeFavorite", input: { path: { academyId: id } }, label: name });
}

/** `favorites` includes queued edits, and is empty for a guest. */
export function useFavorites() {
  const query = useQuery({
    queryKey: useAccountKey("favorites"),
    queryFn: ({ signal }) => listFavorites({ signal }),
    enabled: useSession() !== null,
    meta: { isCachedOffline: true },
  });
  const edits = useQueuedEdits(FAVORITE_OPERATION_IDS, query.dataUpdatedAt);
  return {
    query,
    favorites: applyFavoriteEdits(query.data?.items ?? [], edits),
    addFavorite,
    removeFavorite,
  };
}
