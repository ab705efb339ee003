import { Keyboard } from "react-native";
import { closeDialog, useDialogStore } from "../state/dialog";
import { guardCurrentTap } from "../state/doubleTapGuard";
import { hideToast } from "../state/toast";
import { isUninterruptibleScreenOpen } from "./navigationRef";

/** The navigation listeners of the alarm and the fake call, which nothing may cover. */
export const fullScreenListeners = {
  focus() {
    guardCurrentTap();
    // A sheet hides itself when its screen loses the focus.
    closeDialog(false);
    hideToast();
    Keyboard.dismiss();
  },
  beforeRemove: guardCurrentTap,
};

/** A dialog that opens during the alarm or a call, as after a slow request, waits until it ends. */
export function updateDialogDeferral(): void {
  useDialogStore.setState({ isDeferred: isUninterruptibleScreenOpen() });
}
