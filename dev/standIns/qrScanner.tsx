import { LinearGradient } from "expo-linear-gradient";
import { useEffect, useEffectEvent } from "react";
import type { QrScanner, QrScannerViewProps } from "../../src/services/qrScanner";
import { subscribeToSimulatedEvent } from "../deviceSimulation";
import { createSimulatedPermission } from "./permission";

function SimulatedCameraView({ onScan, style }: QrScannerViewProps) {
  const reportScan = useEffectEvent(onScan);
  useEffect(() => subscribeToSimulatedEvent("qrPayload", (payload) => reportScan(payload)), []);
  return <LinearGradient colors={["#4a5068", "#1b1e2b"]} style={style} />;
}

export const simulatedQrScanner: QrScanner = {
  ...createSimulatedPermission("cameraPermission"),
  View: SimulatedCameraView,
};
