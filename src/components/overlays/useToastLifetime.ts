import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useDeviceServices } from "../../services/DeviceServices";
import { hideToast, type ToastContent } from "../../state/toast";

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

/** Announces `toast`, and hides it after its duration. */
export function useToastLifetime(toast: ToastContent | null): void {
  const { haptics } = useDeviceServices();

  useEffect(() => {
    if (!toast) return;
    haptics.play(toast.kind);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isBrief = toast.kind === "success" && !toast.action;
    const timer = setTimeout(hideToast, isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, haptics]);
}
