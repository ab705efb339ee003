import { create } from "zustand";
import type { Position, PositionUpdateMode } from "../services/location";
import { createPersistedStore } from "./createPersistedStore";
import { getValidSession } from "./session";

interface LocationShareState {
  /** The share that this phone sends positions to. `endsAtMs` is on the phone's clock. */
  share: { id: string; userId: string; endsAtMs: number } | null;
  /** The last share that this phone stopped, and whether the server has ended it too. */
  stoppedShare: { id: string; isConfirmed: boolean } | null;
  /** The student whose consent the server last confirmed. An alarm reads it without a request. */
  consentUserId: string | null;
}

export const useLocationShareStore = createPersistedStore<LocationShareState>(
  { name: "locationShare", version: 1 },
  { share: null, stoppedShare: null, consentUserId: null },
);

interface PositionUpdateState {
  mode: PositionUpdateMode | null;
  lastSentAtMs: number | null;
  hasSendFailed: boolean;
  /** True while the phone has no location access. */
  isPaused: boolean;
  /** The newest position of an alarm whose share has not started yet. */
  heldPosition: { position: Position; readAtMs: number } | null;
}

export const usePositionUpdateStore = create<PositionUpdateState>(() => ({
  mode: null,
  lastSentAtMs: null,
  hasSendFailed: false,
  isPaused: false,
  heldPosition: null,
}));

export function useOwnShare() {
  return useLocationShareStore((state) => state.share);
}

export function isOwnShare(shareId: string): boolean {
  return useLocationShareStore.getState().share?.id === shareId;
}

/** Returns the stored share, unless it has expired or its account has signed out. */
export function findValidShare() {
  const { share } = useLocationShareStore.getState();
  if (!share || share.userId !== getValidSession()?.userId) return null;
  return share.endsAtMs > Date.now() ? share : null;
}

export function storeConsent(hasConsent: boolean): void {
  const userId = getValidSession()?.userId ?? null;
  useLocationShareStore.setState({ consentUserId: hasConsent ? userId : null });
}
