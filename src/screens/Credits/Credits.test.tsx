import { screen } from "@testing-library/react-native";
import { renderScreen } from "../../../test/renderScreen";
import { CreditsScreen } from ".";

it.each(["OpenStreetMap contributors", "Pretendard"])(
  "shows the attribution for %s",
  async (name) => {
    await renderScreen(CreditsScreen);

    expect(screen.getByText(name, { exact: false })).toBeOnTheScreen();
  },
);
