import { render } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { Platform } from "react-native";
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
  it.each([
    { status: "granted", granted: true, canAskAgain: true },
    { status: "undetermined", granted: false, canAskAgain: true },
    // Android allows a second prompt after the first refusal, and iOS does not.
    { status: "denied", granted: false, canAskAgain: Platform.OS === "android" },
  ])("reports the $status permission", async (response) => {
    Camera.getCameraPermissionsAsync.mockResolvedValue(response);

    expect(await expoQrScanner.getPermission()).toBe(response.status);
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
    await jest.advanceTimersByTimeAsync(0);
    cameraProps.onBarcodeScanned({ data: "second" });

    expect(onScan).toHaveBeenLastCalledWith("second");
  });
});
