import { screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import type { Schemas } from "../../api/types";
import { LiveMapScreen } from ".";

function renderLiveMap(location: Partial<Schemas["ChildLocation"]> = {}) {
  signInAs("parent");
  Object.assign(testEnvironment.api.safety.childLocation, location);
  return renderScreen(LiveMapScreen, { childId: "child" });
}

it("marks a position older than three minutes as stale", async () => {
  await renderLiveMap({
    remainingSeconds: 3600,
    position: {
      lat: 37.5,
      lng: 127.06,
      accuracyM: 10,
      at: "2027-01-08T02:56:00.000Z",
      ageSeconds: 240,
    },
  });

  expect(await screen.findByText("No recent update")).toBeOnTheScreen();
});

it("sends a share request while the child is not sharing", async () => {
  testEnvironment.api.handlers.requestLocationShare = () => undefined;
  await renderLiveMap();

  await pressButton("Ask to share");

  expect(await screen.findByText(/^Request sent/)).toBeOnTheScreen();
});

it("navigates to pairing when the child has no paired phone", async () => {
  const { navigationActions } = await renderLiveMap({ isPaired: false });

  await pressButton("Pair a phone");

  expect(navigationActions).toMatchObject([
    { payload: { name: "ChildDetail", params: { childId: "child" } } },
  ]);
});

it("redirects to ChildAlarm when an alarm has no position", async () => {
  const { navigationActions } = await renderLiveMap({ alarmAt: "2027-01-08T02:59:00.000Z" });

  await waitFor(() =>
    expect(navigationActions).toMatchObject([{ payload: { name: "ChildAlarm" } }]),
  );
});
