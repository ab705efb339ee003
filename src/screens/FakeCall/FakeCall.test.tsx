import { pressButton, pressControl } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { useFakeCallStore } from "../../state/fakeCall";
import { FakeCallScreen } from ".";

it("schedules the call with the selected caller and delay", async () => {
  await renderScreen(FakeCallScreen);
  await pressControl("radio", "Dad");
  await pressControl("radio", "In 15 s");

  await pressButton("Ring in 15 seconds");

  expect(useFakeCallStore.getState().scheduledCall).toEqual({
    callerName: "Dad",
    ringsAtMs: Date.now() + 15_000,
  });
});

it("uses the default caller when customName is empty", async () => {
  await renderScreen(FakeCallScreen);
  await pressControl("radio", "Other");

  await pressButton("Ring in 5 seconds");

  expect(useFakeCallStore.getState().scheduledCall?.callerName).toBe("Mom");
});

it("cancels the local notification with the call", async () => {
  await renderScreen(FakeCallScreen);
  await pressButton("Ring in 5 seconds");

  await pressButton("Cancel");

  expect(testEnvironment.services.notifications.cancelLocal).toHaveBeenCalledWith("fakeCall");
});
