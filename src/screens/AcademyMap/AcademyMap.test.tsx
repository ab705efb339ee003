import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildAcademy } from "../../../test/factories/academies";
import { renderScreen } from "../../../test/renderScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import type { Schemas } from "../../api/types";
import { createAcademyLocation } from "../../utils/directory/academyLocation";
import { AcademyMapScreen } from ".";

const POSITION = { lat: 37.5, lng: 127.06 };

function renderMap(positionPrecision: Schemas["Academy"]["positionPrecision"]) {
  const location = createAcademyLocation(buildAcademy({ ...POSITION, positionPrecision }));
  return renderScreen(AcademyMapScreen, { ...location });
}

it("sends a pin to the map for a building position", async () => {
  await renderMap("building");

  await fireEventAsync(
    screen.getByLabelText(/^Map of/),
    "message",
    JSON.stringify({ type: "ready" }),
  );

  expect(testEnvironment.services.mapHost.getScene()?.markers).toMatchObject([
    { kind: "pin", ...POSITION },
  ]);
});

it("warns that a dong position is approximate", async () => {
  await renderMap("dong");

  expect(screen.getByText(/^The building isn't mapped/)).toBeOnTheScreen();
});
