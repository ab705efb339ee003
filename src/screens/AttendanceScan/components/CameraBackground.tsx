import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import { useDeviceServices } from "../../../services/DeviceServices";
import type { QrScannerViewProps } from "../../../services/qrScanner";

export function CameraBackground({
  isOn,
  ...scannerProps
}: QrScannerViewProps & { isOn: boolean }) {
  const { qrScanner } = useDeviceServices();
  if (!useIsFocused()) return null;
  return (
    <>
      <StatusBar style="light" />
      {isOn && <qrScanner.View style={StyleSheet.absoluteFill} {...scannerProps} />}
    </>
  );
}
