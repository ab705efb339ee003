import { create } from "zustand";

/** The sheets on screen, from the bottom layer to the top. */
export const useSheetStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/**
 * iOS cannot present two sibling modals, so a sheet is presented only when its parent is the top
 * layer. `parentId` is undefined for a sheet that belongs to a screen.
 */
export function presentSheet(sheetId: string, parentId: string | undefined): void {
  const { sheetIds } = useSheetStore.getState();
  if (sheetIds.at(-1) === parentId) useSheetStore.setState({ sheetIds: [...sheetIds, sheetId] });
}

export function removeSheet(sheetId: string): void {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
}
