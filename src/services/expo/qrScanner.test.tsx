import { render } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { expoQrScanner } from "./qrScanner";

jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

function renderScanner() {
  const onScan = jest.fn(async () => undefined);
  render(<expoQrScanner.View onScan={onScan} />);
  return { onScan, cameraProps: CameraView.mock.lastCall[0] };
}

describe("expoQrScanner", () => {
  it.each(["granted", "denied", "undetermined"])("reports the %s permission", async (status) => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ status, granted: status === "granted" });

    expect(await expoQrScanner.getPermission()).toBe(status);
  });

  it("detects QR codes only", () => {
    expect(renderScanner().cameraProps.barcodeScannerSettings).toEqual({ barcodeTypes: ["qr"] });
  });

  it("ignores camera events while onScan is pending", () => {
    const { onScan, cameraProps } = renderScanner();

    cameraProps.onBarcodeScanned({ data: "payload" });
    cameraProps.onBarcodeScanned({ data: "payload" });

    expect(onScan.mock.calls).toEqual([["payload"]]);
  });

  it("reports the next code after onScan settles", async () => {
    const { onScan, cameraProps } = renderScanner();

    cameraProps.onBarcodeScanned({ data: "first" });
    await new Promise((resolve) => setTimeout(resolve));
    cameraProps.onBarcodeScanned({ data: "second" });

    expect(onScan).toHaveBeenLastCalledWith("second");
  });
});
