import { use } from "react";
import { useDialogStore } from "../../state/dialog";
import { useSheetStore } from "../../state/sheets";
import { useToastStore } from "../../state/toast";
import { Dialog } from "./Dialog";
import { SheetIdContext } from "./SheetIdContext";
import { Toast } from "./Toast";
import { useToastLifetime } from "./useToastLifetime";

/** A sheet is a native modal that covers the app, so each layer has a host and the top one renders. */
export function OverlayHost() {
  const sheetId = use(SheetIdContext);
  const isTopLayer = useSheetStore((state) => state.sheetIds.at(-1) === sheetId);
  const dialog = useDialogStore((state) => (state.isDeferred ? null : state.dialog));
  const toast = useToastStore((state) => state.toast);
  // Only the app's host outlives the sheets, so a toast that changes its layer is announced once.
  useToastLifetime(sheetId === undefined ? toast : null);
  if (!isTopLayer) return null;

  return (
    <>
      {dialog && <Dialog dialog={dialog} />}
      {toast && <Toast toast={toast} />}
    </>
  );
}
