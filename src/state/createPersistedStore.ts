import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

interface StoreOptions<State> {
  name: string;
  version: number;
  /** A method, so that an implementation can declare the stored shape as its parameter's type. */
  migrate?(storedState: unknown, storedVersion: number): State;
}

const restoreCallbacks: (() => Promise<void>)[] = [];

/** A store kept in AsyncStorage. A change of shape needs a higher `version` and a `migrate`. */
export function createPersistedStore<State extends object>(
  options: StoreOptions<State>,
  initialState: State,
) {
  const store = create<State>()(
    persist(() => initialState, {
      ...options,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (storedState) => Object.assign({}, initialState, storedState),
      skipHydration: true,
    }),
  );
  restoreCallbacks.push(async () => store.persist.rehydrate());
  return store;
}

/** Sets every persisted store to its stored state, or to its initial state if nothing is stored. */
export async function restorePersistedStores(): Promise<void> {
  await Promise.all(restoreCallbacks.map((restoreStore) => restoreStore()));
}
