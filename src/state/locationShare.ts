import { create } from "zustand";
import type { PositionUpdateMode } from "../services/location";
import { createPersistedStore } from "./createPersistedStore";

interface LocationShareState {
  /** The share that this phone sends positions to. `endsAtMs` is on the phone's clock. */
  share: { id: string; userId: string; endsAtMs: number } | null;
  /** The last share that this phone stopped, and whether the server has ended it too. */
  stoppedShare: { id: string; isConfirmed: boolean } | null;
}

export const useLocationShareStore = createPersistedStore<LocationShareState>(
  { name: "locationShare", version: 1 },
  { share: null, stoppedShare: null },
);

interface PositionUpdateState {
  mode: PositionUpdateMode | null;
  lastSentAtMs: number | null;
  hasSendFailed: boolean;
}

export const usePositionUpdateStore = create<PositionUpdateState>(() => ({
  mode: null,
  lastSentAtMs: null,
  hasSendFailed: false,
}));

export function useOwnShare() {
  return useLocationShareStore((state) => state.share);
}

export function isOwnShare(shareId: string): boolean {
  return useLocationShareStore.getState().share?.id === shareId;
}
