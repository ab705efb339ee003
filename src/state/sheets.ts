import { create } from "zustand";
import { hideToast, useToastStore } from "./toast";

/** The sheets on screen, from the bottom layer to the top. */
export const useSheetStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/**
 * iOS cannot present two sibling modals, so a sheet is presented only when its parent is the top
 * layer. `parentId` is undefined for a sheet that belongs to a screen.
 */
export function presentSheet(sheetId: string, parentId: string | undefined): void {
  const { sheetIds } = useSheetStore.getState();
  if (sheetIds.at(-1) !== parentId) return;

  // The confirmation of an earlier action would cover the sheet's controls.
  if (useToastStore.getState().toast?.kind === "success") hideToast();
  useSheetStore.setState({ sheetIds: [...sheetIds, sheetId] });
}

export function removeSheet(sheetId: string): void {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
}
