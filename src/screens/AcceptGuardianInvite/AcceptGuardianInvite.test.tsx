import { screen } from "@testing-library/react-native";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, signInAs, testEnvironment } from "../../../test/testEnvironment";
import { AcceptGuardianInviteScreen } from ".";

async function submitCode(code: string) {
  signInAs("parent");
  await renderScreen(AcceptGuardianInviteScreen);
  await fillField("Invite code", code);
  await pressButton("Accept invite");
}

it("names the child after the invite is accepted", async () => {
  testEnvironment.api.handlers.acceptGuardianInvite = () => ({
    childId: "child",
    childName: "Jiwoo",
  });

  await submitCode("AB3CD-EF4GH");

  expect(await screen.findByText("You're now a guardian of Jiwoo.")).toBeOnTheScreen();
});

it("rejects an incomplete code without a request", async () => {
  await submitCode("AB3CD");

  expect(await screen.findByText("Enter all 10 letters and digits.")).toBeOnTheScreen();
  expect(listRequests("acceptGuardianInvite")).toEqual([]);
});
