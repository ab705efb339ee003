import type { Schemas } from "../api/types";
import { createPersistedStore } from "./createPersistedStore";

export interface Preferences {
  theme: "system" | "light" | "dark";
  language: "system" | Schemas["Language"];
}

export const usePreferencesStore = createPersistedStore<Preferences>(
  { name: "preferences", version: 1 },
  { theme: "system", language: "system" },
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
