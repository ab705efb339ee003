import { View } from "react-native";
import { createPositionAtDistance } from "../dev/samplePosition";
import type { QrScannerViewProps } from "../src/services/qrScanner";

const mockResolved = (value?: unknown) => jest.fn().mockResolvedValue(value);

/** A test reads the listener from `mock.lastCall[0]`. */
const mockSubscribe = () => jest.fn().mockReturnValue(jest.fn());

function createMockPermission() {
  return { getPermission: mockResolved("granted"), requestPermission: mockResolved("granted") };
}

export function createMockLocation() {
  return {
    getAccess: mockResolved("granted"),
    requestAccess: mockResolved("granted"),
    getCurrentPosition: mockResolved({ status: "located", position: createPositionAtDistance(80) }),
    startUpdates: mockResolved("background"),
    stopUpdates: mockResolved(),
    subscribeToUpdates: mockSubscribe(),
  };
}

export function createMockNotifications() {
  return {
    ...createMockPermission(),
    configureChannels: mockResolved(),
    getPushToken: mockResolved(null),
    subscribeToPushToken: mockSubscribe(),
    subscribeToReceived: mockSubscribe(),
    subscribeToTaps: mockSubscribe(),
    dismissAll: mockResolved(),
    scheduleLocal: mockResolved(),
    cancelLocal: mockResolved(),
  };
}

/** A test presents a code with `fireEvent(screen.getByTestId("qrScanner"), "scan", payload)`. */
export function createMockQrScanner() {
  return {
    ...createMockPermission(),
    View: (props: QrScannerViewProps) => <View testID="qrScanner" {...props} />,
  };
}
