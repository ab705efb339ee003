import { t } from "i18next";
import { create } from "zustand";
import { guardCurrentTap } from "./doubleTapGuard";

interface DialogOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export interface OpenDialog extends DialogOptions {
  resolve: (isConfirmed: boolean) => void;
}

interface DialogState {
  dialog: OpenDialog | null;
  /** While true, a dialog waits off screen. */
  isDeferred: boolean;
}

export const useDialogStore = create<DialogState>(() => ({ dialog: null, isDeferred: false }));

export function closeDialog(isConfirmed: boolean): void {
  // Opening and closing a dialog both put another control at the position of the tap.
  guardCurrentTap();
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}

/** Resolves to true when the user presses the confirm button. */
export function showDialog(options: DialogOptions): Promise<boolean> {
  closeDialog(false);
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...options, resolve } }));
}

export function confirmDeletion(text: Pick<DialogOptions, "title" | "message">): Promise<boolean> {
  return showDialog({ ...text, confirmLabel: t("common.delete"), isDestructive: true });
}

export function confirmDiscard(): Promise<boolean> {
  return showDialog({
    title: t("forms.discardTitle"),
    message: t("forms.discardMessage"),
    confirmLabel: t("forms.discard"),
    cancelLabel: t("forms.keepEditing"),
    isDestructive: true,
  });
}
