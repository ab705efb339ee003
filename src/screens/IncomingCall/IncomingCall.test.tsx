import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { IncomingCallScreen } from ".";

const renderCall = () => renderScreen(IncomingCallScreen, { callerName: "Mom" });

it("starts the ringtone on mount", async () => {
  await renderCall();

  expect(testEnvironment.services.audio.startLoop).toHaveBeenCalledWith(
    "ringtone",
    "Mom",
    expect.any(Function),
  );
});

it("stops the ringtone when the call is accepted", async () => {
  await renderCall();

  await pressButton("Accept");

  expect(testEnvironment.services.audio.stopLoop).toHaveBeenCalledWith("ringtone");
});

it("navigates back when the call is declined", async () => {
  const { navigationActions } = await renderCall();

  await pressButton("Decline");

  expect(navigationActions).toMatchObject([{ type: "GO_BACK" }]);
});
