import { use, useEffect, useId } from "react";
import { Keyboard } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { DURATION_MS } from "../../constants/theme";
import { guardCurrentTap } from "../../state/doubleTapGuard";
import { canPresentSheet, presentSheet, removeSheet, useSheetStore } from "../../state/sheets";
import { SheetIdContext } from "./SheetIdContext";

/** A sheet is presented once its layer is free, and until its closing animation has ended. */
export function useSheetPresence(isOpen: boolean) {
  const sheetId = useId();
  const parentId = use(SheetIdContext);
  const isPresented = useSheetStore((state) => state.sheetIds.includes(sheetId));
  const isLayerFree = useSheetStore((state) => isOpen && canPresentSheet(state, parentId));
  const isDismissing = useSheetStore((state) => state.dismissingId === sheetId);
  const closingDurationMs = useReducedMotion() ? 0 : DURATION_MS.sheet;

  useEffect(() => {
    if (!isLayerFree) return;
    // An input below the sheet would keep the focus, and its keyboard would take the sheet's space.
    Keyboard.dismiss();
    guardCurrentTap();
    presentSheet(sheetId, parentId);
  }, [isLayerFree, sheetId, parentId]);

  useEffect(() => {
    if (isOpen || !isPresented) return;
    guardCurrentTap();
    const timer = setTimeout(() => removeSheet(sheetId), closingDurationMs);
    return () => clearTimeout(timer);
  }, [isOpen, isPresented, sheetId, closingDurationMs]);

  useEffect(() => () => removeSheet(sheetId), [sheetId]);

  return { sheetId, isPresented, isDismissing };
}
