import { Platform } from "react-native";
import { create } from "zustand";
import { hideToast, useToastStore } from "./toast";

/** A modal that is unmounted, as when its screen is removed, does not report its dismissal. */
const DISMISSAL_TIMEOUT_MS = 300;

interface SheetState {
  /** The sheets on screen, from the bottom layer to the top. */
  sheetIds: string[];
  /** The sheet whose modal iOS is dismissing. iOS presents no other modal meanwhile. */
  dismissingId: string | null;
}

export const useSheetStore = create<SheetState>(() => ({ sheetIds: [], dismissingId: null }));

/** `parentId` is undefined for a sheet that belongs to a screen. */
export function canPresentSheet(state: SheetState, parentId: string | undefined): boolean {
  return state.sheetIds.at(-1) === parentId && state.dismissingId === null;
}

export function presentSheet(sheetId: string, parentId: string | undefined): void {
  const state = useSheetStore.getState();
  if (!canPresentSheet(state, parentId)) return;

  // The confirmation of an earlier action would cover the sheet's controls.
  if (useToastStore.getState().toast?.kind === "success") hideToast();
  useSheetStore.setState({ sheetIds: [...state.sheetIds, sheetId] });
}

export function removeSheet(sheetId: string): void {
  const { sheetIds } = useSheetStore.getState();
  if (Platform.OS === "ios" && sheetIds[0] === sheetId) {
    useSheetStore.setState({ dismissingId: sheetId });
    setTimeout(() => finishDismissal(sheetId), DISMISSAL_TIMEOUT_MS);
  }
  useSheetStore.setState({ sheetIds: sheetIds.filter((id) => id !== sheetId) });
}

export function finishDismissal(sheetId: string): void {
  if (useSheetStore.getState().dismissingId !== sheetId) return;
  useSheetStore.setState({ dismissingId: null });
}
