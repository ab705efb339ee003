import { useQuery } from "@tanstack/react-query";
import { listFavorites } from "../../api/favorites";
import { useAccountKey } from "../../cache/queryKeys";
import { useSession } from "../../state/session";
import { enqueueEdit } from "../../sync/editQueue";
import { applyFavoriteEdits, FAVORITE_OPERATION_IDS } from "../../utils/directory/favorites";
import { useQueuedEdits } from "./useQueuedEdits";

function setFavorite(academy: { id: string; name: string }, isFavorite: boolean): void {
  const edit = { input: { path: { academyId: academy.id } }, label: academy.name };
  if (isFavorite) enqueueEdit({ ...edit, operationId: "addFavorite" });
  else enqueueEdit({ ...edit, operationId: "removeFavorite" });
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
  return { query, favorites: applyFavoriteEdits(query.data?.items ?? [], edits), setFavorite };
}
