import { screen, waitFor } from "@testing-library/react-native";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, testEnvironment } from "../../../test/testEnvironment";
import { AcademyProfileScreen } from ".";

async function saveCapacity(text: string) {
  testEnvironment.api.handlers.updateAcademy = () => undefined;
  await renderMemberScreen(AcademyProfileScreen);
  await fillField("Capacity", text);
  await pressButton("Save");
}

it("sends only the changed fields", async () => {
  await saveCapacity("40");

  await waitFor(() =>
    expect(listRequests("updateAcademy").map(({ body }) => body)).toEqual([{ capacity: 40 }]),
  );
});

it("rejects a capacity of 0", async () => {
  await saveCapacity("0");

  expect(await screen.findByText(/^Enter a number from 1/)).toBeOnTheScreen();
});

it("submits a new name for the operator's review", async () => {
  await renderMemberScreen(AcademyProfileScreen);
  await pressButton("Change name");
  await fillField("New name", "두걸음수학학원");

  await pressButton("Request change");

  expect(await screen.findByText("In review")).toBeOnTheScreen();
});
