import { fireEventAsync, screen, userEvent } from "@testing-library/react-native";
import { AttendanceScanScreen } from ".";
import { OWNED_ACADEMY } from "../../../dev/fakeApi/routes/director";
import { renderScreen } from "../../../test/renderScreen";
import { refuseOperation, signInAs, testEnvironment } from "../../../test/testEnvironment";
import { formatEntranceCode } from "../../utils/attendance/entranceCode";

const ENTRANCE_PAYLOAD = formatEntranceCode({
  academyId: OWNED_ACADEMY.id,
  signature: "A".repeat(22),
});

async function scanPayload(payload = ENTRANCE_PAYLOAD) {
  await renderScreen(AttendanceScanScreen);
  await fireEventAsync(await screen.findByTestId("qrScanner"), "scan", payload);
}

beforeEach(() => {
  signInAs("student");
});

describe("AttendanceScanScreen", () => {
  it("shows the server's time in Seoul", async () => {
    await scanPayload();

    expect(await screen.findByText("3:58 PM")).toBeOnTheScreen();
  });

  it("shows Out after the student corrects In", async () => {
    await scanPayload();

    await userEvent.press(await screen.findByText("I'm leaving, not arriving"));
    await userEvent.press(await screen.findByText("Change"));

    expect(await screen.findByText("Checked Out!")).toBeOnTheScreen();
  });

  it("reads no position for a code that is not an entrance code", async () => {
    await scanPayload("WIFI:S:academy;;");

    await screen.findByText("Not an attendance code");
    expect(testEnvironment.services.location.getCurrentPosition).not.toHaveBeenCalled();
  });

  it.each([
    ["permissionDenied", "Location access is off"],
    ["approximatePermission", "Precise location is off"],
    ["servicesOff", "Your phone's location is off"],
  ])("blocks the camera when location access is %s", async (access, title) => {
    testEnvironment.services.location.requestAccess.mockResolvedValue(access);

    await renderScreen(AttendanceScanScreen);

    await screen.findByText(title);
    expect(screen.queryByTestId("qrScanner")).not.toBeOnTheScreen();
  });

  it("links to settings when the camera is denied", async () => {
    const { qrScanner, systemApps } = testEnvironment.services;
    qrScanner.getPermission.mockResolvedValue("denied");
    qrScanner.requestPermission.mockResolvedValue("denied");
    await renderScreen(AttendanceScanScreen);

    await userEvent.press(await screen.findByText(/^open settings$/i));

    expect(systemApps.openSettings).toHaveBeenCalled();
  });

  it("explains a position timeout", async () => {
    testEnvironment.services.location.getCurrentPosition.mockResolvedValue({ status: "timeout" });

    await scanPayload();

    expect(await screen.findByText("We couldn't find your location")).toBeOnTheScreen();
  });

  it.each([
    ["scanAccuracyPoor", "Your location isn't accurate enough"],
    ["scanPositionMocked", "This isn't your real location"],
    ["invalidEntranceCode", "That code didn't work"],
    ["notOnRoster", "Is this your academy?"],
  ])("explains the rejection %s", async (code, title) => {
    refuseOperation("recordScan", 422, code);

    await scanPayload();

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});
