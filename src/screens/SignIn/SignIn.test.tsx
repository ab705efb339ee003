import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { OWNER_MEMBERSHIP } from "../../../dev/fakeApi/routes/director";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import {
  holdResponses,
  listRequests,
  refuseOperation,
  testEnvironment,
} from "../../../test/testEnvironment";
import { queryClient } from "../../cache/queryClient";
import { getInstallationId } from "../../state/installation";
import { getValidSession } from "../../state/session";
import { MyAcademyScreen } from "../MyAcademy";
import { SignInScreen } from ".";

const listRequestBodies = (operationId) => listRequests(operationId).map((request) => request.body);
const typeText = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

async function submitEmail(email = "mom@example.com") {
  await renderScreen(SignInScreen);
  await typeText("Email address", email);
  await pressButton("Send code");
}

it("explains the format of a mistyped address", async () => {
  await submitEmail("mom@example,com");

  expect(await screen.findByText("Enter an address such as name@example.com.")).toBeOnTheScreen();
});

it("offers Try again with the address kept when the server is unavailable", async () => {
  refuseOperation("requestSignInCode", 503, "mailNotSent");

  await submitEmail();

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Email address")).toHaveDisplayValue("mom@example.com");
});

it("shows the wait of a rate limit", async () => {
  refuseOperation("requestSignInCode", 429, "rateLimited", "Try again in 15 minutes.");

  await submitEmail();

  expect(await screen.findByText("Try again in 15 minutes.")).toBeOnTheScreen();
});

it("requests the code for this installation", async () => {
  await submitEmail();

  await waitFor(() =>
    expect(listRequestBodies("requestSignInCode")).toMatchObject([
      { installationId: getInstallationId() },
    ]),
  );
});

it("shows a countdown in place of the resend button", async () => {
  await submitEmail();

  expect(await screen.findByText(/^Resend in \d+ s$/)).toBeOnTheScreen();
  expect(screen.queryByText("Resend code")).not.toBeOnTheScreen();
});

it.each(["012 345", "It works for 10 minutes. 012345"])(
  "submits the pasted text %j as its code",
  async (text) => {
    await submitEmail(" Mom@Example.com ");

    await typeText("Sign-in code", text);

    await waitFor(() =>
      expect(listRequestBodies("verifySignInCode")).toEqual([
        { email: "mom@example.com", code: "012345", installationId: getInstallationId() },
      ]),
    );
  },
);

it("shows no error for a partly typed code", async () => {
  await submitEmail();

  await typeText("Sign-in code", "012");

  expect(screen.queryByText("Enter all 6 digits.")).not.toBeOnTheScreen();
});

it("names the address that the code was sent to", async () => {
  await submitEmail(" Mom@Example.com ");

  expect(await screen.findByText("mom@example.com")).toBeOnTheScreen();
});

it("shows the server's message for a wrong code", async () => {
  refuseOperation("verifySignInCode", 401, "invalidSignInCode", "That code isn't right.");
  await submitEmail();

  await typeText("Sign-in code", "000000");

  expect(await screen.findByText("That code isn't right.")).toBeOnTheScreen();
});

it("requires each agreement from a new user", async () => {
  refuseOperation("verifySignInCode", 422, "profileRequired");
  await submitEmail();
  await typeText("Sign-in code", "012345");
  await typeText("Name or nickname", "Haneul");

  await pressButton("Create account");

  expect(await screen.findAllByText("Please check this.")).toHaveLength(3);
});

describe("an owner's sign-in", () => {
  const session = { token: "token", userId: "owner", role: "director" };

  async function signInAsOwner() {
    testEnvironment.api.handlers.verifySignInCode = () => ({
      ...session,
      memberships: [OWNER_MEMBERSHIP],
    });
    await submitEmail();
    await typeText("Sign-in code", "012345");
    await waitFor(() => expect(getValidSession()).not.toBeNull());
    await screen.unmountAsync();
    holdResponses();
  }

  it("keeps the academy out of the stored session", async () => {
    await signInAsOwner();

    expect(getValidSession()).toEqual(session);
  });

  it("allows My Academy to request the roster before any response", async () => {
    await signInAsOwner();

    await renderScreen(MyAcademyScreen);

    await waitFor(() => expect(listRequests("getRoster")).toHaveLength(1));
  });

  it("stores the academy for the next launch", async () => {
    await signInAsOwner();
    queryClient.clear();

    await renderScreen(MyAcademyScreen);

    await waitFor(() => expect(listRequests("getRoster")).toHaveLength(1));
  });
});
