import { onlineManager } from "@tanstack/react-query";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs } from "../../../test/testEnvironment";
import { raiseAlert, startCountdown } from "../../state/alarm";
import { useSessionStore } from "../../state/session";
import { useSheetStore } from "../../state/sheets";
import { enqueueEdit } from "../../sync/editQueue";
import { MyInfoScreen } from ".";

const pressControl = async (role, name) =>
  fireEventAsync.press(await screen.findByRole(role, { name }));
const waitForClosedSheet = () =>
  waitFor(() => expect(useSheetStore.getState().sheetIds).toEqual([]));

it("shows a name after it is saved", async () => {
  signInAs("parent");
  await renderScreen(MyInfoScreen);
  await pressControl("button", "Edit");

  await fireEventAsync.changeText(await screen.findByLabelText("Name or nickname"), "Bada");
  await pressControl("button", "Save");
  await waitForClosedSheet();

  expect(await screen.findByText("Bada")).toBeOnTheScreen();
});

it("switches the session to the academy mode", async () => {
  signInAs("parent");
  await renderScreen(MyInfoScreen);

  await pressControl("button", /Role/);
  await pressControl("radio", /Academy staff/);
  await waitForClosedSheet();

  expect(useSessionStore.getState().session.role).toBe("director");
});

it("warns about pending edits before an offline sign-out", async () => {
  signInAs("parent");
  onlineManager.setOnline(false);
  enqueueEdit({
    operationId: "addFavorite",
    input: { path: { academyId: "a" } },
    label: "Academy",
  });
  await renderScreen(MyInfoScreen);

  await pressControl("button", "Sign out");

  expect(await screen.findByText(/^1 change hasn't been sent yet/)).toBeOnTheScreen();
});

it("warns about an unsent alarm before a sign-out", async () => {
  signInAs("student");
  startCountdown();
  raiseAlert();
  await renderScreen(MyInfoScreen);

  await pressControl("button", "Sign out");

  expect(await screen.findByText(/^Your alarm hasn't reached your guardians/)).toBeOnTheScreen();
});
