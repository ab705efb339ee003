import { use, type ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";
import { finishDismissal } from "../../state/sheets";
import { OverlayHost } from "./OverlayHost";
import { SheetIdContext } from "./SheetIdContext";
import { useSheetPresence } from "./useSheetPresence";

interface SheetLayerProps {
  isOpen: boolean;
  label: string;
  /** Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** The native view that puts a sheet above the app. */
export function SheetLayer({ isOpen, label, onRequestClose, children }: SheetLayerProps) {
  const isNested = use(SheetIdContext) !== undefined;
  const { sheetId, isPresented, isDismissing } = useSheetPresence(isOpen);
  if (!isPresented && !isDismissing) return null;

  const content = isPresented && (
    <GestureHandlerRootView>
      <SheetIdContext value={sheetId}>
        {children}
        {/* A dialog waits for a closing sheet, or it would mount again in the layer below. */}
        {isOpen && <OverlayHost />}
      </SheetIdContext>
    </GestureHandlerRootView>
  );

  // When a modal and its child close together, iOS dismisses only the child, and the parent then
  // blocks every touch. An overlay is a plain view, which can be removed at any time.
  if (isNested && Platform.OS === "ios") return <FullWindowOverlay>{content}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isPresented}
      aria-label={label}
      onRequestClose={onRequestClose}
      onDismiss={() => finishDismissal(sheetId)}
    >
      {content}
    </Modal>
  );
}
