import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import {
  listRequests,
  refuseOperation,
  signInAs,
  testEnvironment,
} from "../../../test/testEnvironment";
import { ApiError } from "../../api/errors";
import { ChangeEmailScreen } from ".";

const CURRENT_CODE_LABEL = "Code sent to your current address";
const NEW_CODE_LABEL = "Code sent to your new address";

async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

async function submitAddress(newEmail = " New@Example.com ") {
  signInAs("parent");
  await renderScreen(ChangeEmailScreen);
  await fillField("New email address", newEmail);
  await pressButton("Send codes");
}

async function submitCodes() {
  await submitAddress();
  await fillField(CURRENT_CODE_LABEL, "111111");
  await fillField(NEW_CODE_LABEL, "222222");
  await pressButton("Change address");
}

it("rejects the current address", async () => {
  await submitAddress("Mom@example.com");

  expect(await screen.findByText("That's your current address.")).toBeOnTheScreen();
});

it("offers Try again when the mail is not sent", async () => {
  refuseOperation("requestEmailChangeCodes", 503, "mailNotSent");

  await submitAddress();

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

it("sends both codes with the normalized address", async () => {
  await submitCodes();

  await waitFor(() =>
    expect(listRequests("changeEmail")).toMatchObject([
      { body: { newEmail: "new@example.com", currentEmailCode: "111111", newEmailCode: "222222" } },
    ]),
  );
});

it("clears only the rejected code", async () => {
  testEnvironment.api.handlers.changeEmail = () => {
    throw new ApiError(422, { code: "invalidInput", fields: { newEmailCode: "Wrong code." } });
  };

  await submitCodes();
  await screen.findByText("Wrong code.");

  expect(screen.getByLabelText(CURRENT_CODE_LABEL)).toHaveDisplayValue("111111");
  expect(screen.getByLabelText(NEW_CODE_LABEL)).toHaveDisplayValue("");
});

it("returns to the address when another account has it", async () => {
  refuseOperation("changeEmail", 422, "emailInUse", "An account has that address.");

  await submitCodes();

  expect(await screen.findByText("An account has that address.")).toBeOnTheScreen();
  expect(screen.getByLabelText("New email address")).toBeOnTheScreen();
});
