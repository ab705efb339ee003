import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { GuestHomeScreen } from ".";

it.each([
  ["SignIn", "Sign in"],
  ["PairStudent", "I have a student code"],
  ["FakeCall", "Fake call"],
])("navigates to %s without a session", async (name, label) => {
  const { navigationActions } = await renderScreen(GuestHomeScreen);

  await pressButton(label);

  expect(navigationActions).toMatchObject([{ payload: { name } }]);
});
