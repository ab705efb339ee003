import { screen } from "@testing-library/react-native";
import { createPositionAtDistance } from "../../../dev/samplePosition";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { refuseOperation, testEnvironment } from "../../../test/testEnvironment";
import { EntrancePositionScreen } from ".";

const POSITION = createPositionAtDistance(0);

async function chooseDevicePosition(accuracyM: number) {
  testEnvironment.services.location.getCurrentPosition.mockResolvedValue({
    status: "located",
    position: { ...POSITION, accuracyM },
  });
  await renderMemberScreen(EntrancePositionScreen);
  await pressButton("My location");
}

it("saves the device position", async () => {
  await chooseDevicePosition(50);

  await pressButton("Save");

  expect(testEnvironment.api.attendance.entrance.position).toEqual({
    lat: POSITION.lat,
    lng: POSITION.lng,
  });
});

it("rejects a device position when accuracyM is 51", async () => {
  await chooseDevicePosition(51);

  expect(await screen.findByText("Your location isn't accurate enough")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

it("shows the server's message for entranceFarFromBuilding", async () => {
  refuseOperation("setEntrance", 422, "entranceFarFromBuilding", "Too far from the building.");
  await chooseDevicePosition(10);

  await pressButton("Save");

  expect(await screen.findByText("Too far from the building.")).toBeOnTheScreen();
});
