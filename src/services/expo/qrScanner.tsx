import { Camera, CameraView, type BarcodeSettings } from "expo-camera";
import { useRef } from "react";
import type { QrScanner, QrScannerViewProps } from "../qrScanner";

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

function QrScannerView({ onScan, onError, isTorchOn, style }: QrScannerViewProps) {
  // The camera reports one code many times a second, faster than a state update takes effect.
  const isScanPendingRef = useRef(false);

  async function reportScan(payload: string): Promise<void> {
    if (isScanPendingRef.current) return;
    isScanPendingRef.current = true;
    try {
      await onScan(payload);
    } finally {
      isScanPendingRef.current = false;
    }
  }

  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => void reportScan(data)}
      onMountError={onError}
      style={style}
    />
  );
}

export const expoQrScanner: QrScanner = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  View: QrScannerView,
};
