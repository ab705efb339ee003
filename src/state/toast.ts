import { create } from "zustand";
import { getErrorMessage } from "../api/errors";

export interface ToastContent {
  kind: "success" | "error";
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export const useToastStore = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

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
