import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildAcademy } from "../../../test/factories/academies";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import { FavoritesScreen } from ".";

it("shows the empty state after the last favorite is removed", async () => {
  signInAs("parent");
  const { academies, selectionsByAcademyId } = testEnvironment.api.favorites;
  academies.push(buildAcademy({ id: "academy" }));
  selectionsByAcademyId.set("academy", {});
  await renderScreen(FavoritesScreen);

  await fireEventAsync.press(await screen.findByLabelText(/Remove from favorites/));

  expect(await screen.findByText("No favorites yet")).toBeOnTheScreen();
});

it("opens a noted academy that is not a favorite", async () => {
  signInAs("parent");
  testEnvironment.api.favorites.notesByAcademyId.set("academy", {
    academyId: "academy",
    academyName: "한걸음수학학원",
    text: "Level test on Saturday",
  });
  const { navigationActions } = await renderScreen(FavoritesScreen);

  await pressButton(/Level test on Saturday/);

  expect(navigationActions).toMatchObject([
    { payload: { name: "AcademyDetail", params: { academyId: "academy" } } },
  ]);
});
