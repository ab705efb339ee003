import { screen, waitFor } from "@testing-library/react-native";
import { pressButton, pressControl } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import {
  listRequests,
  refuseOperation,
  signInAs,
  testEnvironment,
} from "../../../test/testEnvironment";
import { LocationSharingScreen } from ".";

beforeEach(() => {
  signInAs("student");
});

async function openConsentSheet() {
  await renderScreen(LocationSharingScreen);
  await screen.findByText("Nothing yet");
  await pressControl("switch", /Share my location/);
}

it("starts no share before consent", async () => {
  await openConsentSheet();

  expect(await screen.findByText("Share your location?")).toBeOnTheScreen();
  expect(listRequests("startLocationShare")).toEqual([]);
});

it("starts position updates after consent", async () => {
  await openConsentSheet();

  await pressButton("Agree and turn on");

  await waitFor(() => expect(testEnvironment.services.location.startUpdates).toHaveBeenCalled());
});

it("starts no share when the location permission is denied", async () => {
  testEnvironment.services.location.requestAccess.mockResolvedValue("permissionDenied");
  await openConsentSheet();

  await pressButton("Agree and turn on");

  expect(await screen.findByText("Location access is off")).toBeOnTheScreen();
  expect(listRequests("startLocationShare")).toEqual([]);
});

it("navigates an unpaired student to PairStudent", async () => {
  refuseOperation("listLocationShares", 403, "forbidden");
  const { navigationActions } = await renderScreen(LocationSharingScreen);

  await pressButton("Enter pairing code");

  expect(navigationActions).toMatchObject([{ payload: { name: "PairStudent" } }]);
});
