import { screen } from "@testing-library/react-native";
import { installFakeClock } from "../../../test/installFakeClock";
import { renderScreen } from "../../../test/renderScreen";
import { CreditsScreen } from ".";

installFakeClock();

it.each(["OpenStreetMap contributors", "Pretendard"])(
  "shows the attribution for %s",
  async (name) => {
    await renderScreen(CreditsScreen);

    expect(screen.getByText(name, { exact: false })).toBeOnTheScreen();
  },
);
