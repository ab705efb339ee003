import { create } from "zustand";
import { getErrorMessage } from "../api/errors";

export interface ToastContent {
  kind: "success" | "error";
  message: string;
  action?: { label: string; onPress: () => unknown };
}

interface ToastState {
  toast: ToastContent | null;
  /** The height of the focused screen's footer, which a toast must not cover. */
  footerHeight: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, footerHeight: 0 }));

/** Keeps toasts above a footer until the returned function is called. */
export function reserveFooterHeight(footerHeight: number): () => void {
  useToastStore.setState({ footerHeight });
  return () => useToastStore.setState({ footerHeight: 0 });
}

export function showSuccessToast(message: string, action?: ToastContent["action"]): void {
  useToastStore.setState({ toast: { kind: "success", message, action } });
}

export function showErrorToast(message: string, action?: ToastContent["action"]): void {
  useToastStore.setState({ toast: { kind: "error", message, action } });
}

export function reportError(error: unknown): void {
  showErrorToast(getErrorMessage(error));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
