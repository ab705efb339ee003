import type { ComponentType } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import type { DevicePermission } from "./permission";

export interface QrScannerViewProps {
  /** Repeats while a code is in view, except while the promise that it returned is pending. */
  onScan: (payload: string) => unknown;
  /** The camera could not start. */
  onError?: () => void;
  isTorchOn?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface QrScanner extends DevicePermission {
  /** Only one preview can run: render it with granted permission, while its screen is focused. */
  View: ComponentType<QrScannerViewProps>;
}
