import { Keyboard } from "react-native";
import { closeDialog } from "../state/dialog";
import { guardCurrentTap } from "../state/doubleTapGuard";
import { hideToast } from "../state/toast";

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
