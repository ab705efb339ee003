import { useIsFocused } from "@react-navigation/native";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { closeDialog, confirmDiscard, useDialogStore } from "../../state/dialog";
import { OverlayHost } from "./OverlayHost";
import { SheetIdContext } from "./SheetIdContext";
import { SheetPanel, type SheetPanelProps } from "./SheetPanel";
import { useSheetPresence } from "./useSheetPresence";

export interface SheetProps extends SheetPanelProps {
  /** Asks before the sheet closes by drag, backdrop or Android back. */
  isDirty?: boolean;
}

/** A bottom sheet. Its children are mounted only while it is on screen. */
export function Sheet({ isOpen, isDirty, onClose, ...panelProps }: SheetProps) {
  // A native modal would cover a screen that opens meanwhile, such as sign-in or a push's target.
  const isVisible = useIsFocused() && isOpen;
  const { sheetId, isPresented } = useSheetPresence(isVisible);
  if (!isPresented) return null;

  async function requestClose() {
    if (useDialogStore.getState().dialog) closeDialog(false);
    // A sheet that is sliding out after a save is still dirty.
    else if (isVisible && (!isDirty || (await confirmDiscard()))) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={() => void requestClose()}
    >
      <GestureHandlerRootView>
        <SheetIdContext value={sheetId}>
          <SheetPanel isOpen={isVisible} onClose={() => void requestClose()} {...panelProps} />
          <OverlayHost />
        </SheetIdContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
