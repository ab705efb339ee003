import { useIsFocused } from "@react-navigation/native";
import { closeDialog, confirmDiscard, useDialogStore } from "../../state/dialog";
import { SheetLayer } from "./SheetLayer";
import { SheetPanel, type SheetPanelProps } from "./SheetPanel";

export interface SheetProps extends SheetPanelProps {
  /** Requests confirmation before the sheet closes by drag, backdrop or Android back. */
  isDirty?: boolean;
}

/**
 * A bottom sheet. Its children are mounted only while it is on screen. On iOS a sheet inside
 * another covers the system's share sheet and pickers, so open those from the outer one.
 */
export function Sheet({ isOpen, isDirty, onClose, ...panelProps }: SheetProps) {
  // A native modal would cover a screen that opens meanwhile, such as sign-in or a push's target.
  const isVisible = useIsFocused() && isOpen;

  async function requestClose() {
    if (useDialogStore.getState().dialog) closeDialog(false);
    // A sheet that is sliding out after a save is still dirty.
    else if (isVisible && (!isDirty || (await confirmDiscard()))) onClose();
  }

  return (
    <SheetLayer
      isOpen={isVisible}
      label={panelProps.title}
      onRequestClose={() => void requestClose()}
    >
      <SheetPanel isOpen={isVisible} onClose={() => void requestClose()} {...panelProps} />
    </SheetLayer>
  );
}
