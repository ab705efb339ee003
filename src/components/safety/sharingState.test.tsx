import { screen } from "@testing-library/react-native";
import { renderScreen } from "../../../test/renderScreen";
import { holdResponses, signInAs, testEnvironment } from "../../../test/testEnvironment";
import { useLocationShareStore, usePositionUpdateStore } from "../../state/locationShare";
import { ChildSafetyCard } from "./ChildSafetyCard";
import { SafetyTools } from "./SafetyTools";

it.each([
  { ageSeconds: 60, isPaused: false, expected: "Sharing location now" },
  { ageSeconds: null, isPaused: false, expected: "Waiting for a location" },
  { ageSeconds: 1500, isPaused: false, expected: "No new location for over 3 minutes" },
  { ageSeconds: 60, isPaused: true, expected: "Location is off on their phone" },
])("shows a guardian $expected", async ({ ageSeconds, isPaused, expected }) => {
  signInAs("parent");
  testEnvironment.api.safety.childStatuses.push({
    childId: "child",
    childName: "Jiwoo",
    isPaired: true,
    alarmAt: null,
    share: { remainingSeconds: 3600, isPaused, positionAgeSeconds: ageSeconds },
  });

  await renderScreen(ChildSafetyCard);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each([
  { ageSeconds: 60, isPaused: false, expected: "Sharing now" },
  { ageSeconds: 1500, isPaused: false, expected: "Location not sent" },
  { ageSeconds: 60, isPaused: true, expected: "Location is off" },
])("shows a student $expected", async ({ ageSeconds, isPaused, expected }) => {
  const { userId } = signInAs("student");
  useLocationShareStore.setState({
    share: { id: "share", userId, endsAtMs: Date.now() + 3600_000 },
  });
  usePositionUpdateStore.setState({ isPaused, lastSentAtMs: Date.now() - ageSeconds * 1000 });
  holdResponses();

  await renderScreen(SafetyTools);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
