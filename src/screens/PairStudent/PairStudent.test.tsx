import { onlineManager } from "@tanstack/react-query";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { createRefusal } from "../../../dev/fakeApi/errors";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import { getValidSession } from "../../state/session";
import { PairStudentScreen } from ".";

const PAIRING_CODE = "AB3CD-EF4GH";

async function openScanner() {
  await renderScreen(PairStudentScreen);
  await pressButton("Scan QR code");
}

it("signs a guest in with a scanned pairing code", async () => {
  testEnvironment.api.handlers.signInWithPairingCode = () => ({
    token: "token",
    userId: "student",
    role: "student",
  });
  await openScanner();

  await fireEventAsync(await screen.findByTestId("qrScanner"), "scan", PAIRING_CODE);

  await waitFor(() => expect(getValidSession()).toMatchObject({ userId: "student" }));
});

it("reports success when an earlier attempt has paired the signed-in student", async () => {
  signInAs("student");
  testEnvironment.api.account.profile.guardians = [{ id: "mom", displayName: "Mom", phone: null }];
  testEnvironment.api.handlers.pairStudent = () =>
    Promise.reject(createRefusal(422, "invalidPairingCode", "The code is used."));
  await renderScreen(PairStudentScreen);
  await fillField("Pairing code", PAIRING_CODE);

  await pressButton("Pair");

  expect(await screen.findByText("You're paired!")).toBeOnTheScreen();
});

it("rejects a QR payload that is not a pairing code", async () => {
  await openScanner();

  await fireEventAsync(await screen.findByTestId("qrScanner"), "scan", "https://example.com/menu");

  expect(await screen.findByText(/^That isn't a pairing code/)).toBeOnTheScreen();
});

it("opens the system settings when the camera permission is denied", async () => {
  const { qrScanner, systemApps } = testEnvironment.services;
  qrScanner.getPermission.mockResolvedValue("denied");
  qrScanner.requestPermission.mockResolvedValue("denied");
  await openScanner();

  await pressButton("Open settings");

  expect(systemApps.openSettings).toHaveBeenCalledTimes(1);
});

it("keeps the typed code for a retry while offline", async () => {
  onlineManager.setOnline(false);
  await renderScreen(PairStudentScreen);
  await fillField("Pairing code", PAIRING_CODE);

  await pressButton("Pair");

  expect(await screen.findByText("Try again")).toBeOnTheScreen();
  expect(screen.getByDisplayValue(PAIRING_CODE)).toBeOnTheScreen();
});
