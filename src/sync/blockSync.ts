import { listBlocks } from "../api/community";
import { applyBlockToCache } from "../cache/blockQueries";
import { createPersistedStore } from "../state/createPersistedStore";
import type { Session } from "../state/session";

/** The latest block that the cached posts reflect. */
const appliedBlockStore = createPersistedStore<{ blockId: string | null }>(
  { name: "appliedBlock", version: 1 },
  { blockId: null },
);

/** Applies a block that the user made on another phone. */
export async function syncBlocks({ userId }: Session): Promise<void> {
  const [latestBlock] = (await listBlocks(undefined, {})).items;
  if (!latestBlock || latestBlock.id === appliedBlockStore.getState().blockId) return;
  await applyBlockToCache(userId);
  appliedBlockStore.setState({ blockId: latestBlock.id });
}
