import type { Schemas } from "../api/types";
import { createPersistedStore } from "./createPersistedStore";

type Guardians = Schemas["Profile"]["guardians"];

/** The alarm's call buttons. Unlike a cached response, they survive an eviction or an erasure. */
const useStore = createPersistedStore<{ guardians: Guardians }>(
  { name: "guardianContacts", version: 1 },
  { guardians: [] },
);

export function setGuardianContacts(guardians: Guardians): void {
  useStore.setState({ guardians });
}

/** Returns the guardians that the server last reported for the signed-in student. */
export function useGuardianContacts(): Guardians {
  return useStore((state) => state.guardians);
}
