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
export function Sheet({ isDirty, onClose, ...panelProps }: SheetProps) {
  const { sheetId, isPresented } = useSheetPresence(panelProps.isOpen);
  if (!isPresented) return null;

  async function requestClose() {
    if (useDialogStore.getState().dialog) closeDialog(false);
    else if (!isDirty || (await confirmDiscard())) onClose();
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
          <SheetPanel onClose={() => void requestClose()} {...panelProps} />
          <OverlayHost />
        </SheetIdContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
