import type { Schemas } from "../api/types";
import { createPersistedStore } from "./createPersistedStore";

interface OwnedAcademyState {
  userId: string | null;
  academy: Schemas["OwnedAcademy"] | null;
}

/** An owner's requests all need the academy's id. Unlike a cached response, it is never evicted. */
const store = createPersistedStore<OwnedAcademyState>(
  { name: "ownedAcademy", version: 1 },
  { userId: null, academy: null },
);

/** Returns the academy that the server last reported for `userId`. */
export function getStoredAcademy(userId: string | null): Schemas["OwnedAcademy"] | null {
  const state = store.getState();
  return state.userId === userId ? state.academy : null;
}

export function setStoredAcademy(
  userId: string | null,
  academy: Schemas["OwnedAcademy"] | null,
): void {
  store.setState({ userId, academy });
}

export function clearStoredAcademy(userId: string): void {
  if (store.getState().userId === userId) setStoredAcademy(null, null);
}
