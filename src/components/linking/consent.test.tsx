import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { refuseOperation, signInAs, testEnvironment } from "../../../test/testEnvironment";
import { LinkingSections } from "./LinkingSections";
import { PendingConsentCard } from "./PendingConsentCard";

const CHILD = { id: "child", name: "Minjun", grade: "middle1" };

function setUpGuardian({ hasConfirmedConsent }) {
  signInAs("parent");
  const { profile, childLinks } = testEnvironment.api.account;
  profile.children = [{ ...CHILD, needsConsent: !hasConfirmedConsent }];
  childLinks.hasConfirmedConsent = hasConfirmedConsent;
}

async function openPairing(options) {
  setUpGuardian(options);
  await renderScreen(() => <LinkingSections child={CHILD} />);
  await pressButton(/Pair a phone/);
}

async function submitConsent() {
  await fireEventAsync.press(await screen.findByRole("checkbox"));
  await pressButton("Email me the consent form");
  await fireEventAsync.changeText(await screen.findByLabelText("Confirmation code"), "123456");
  await pressButton("Confirm consent");
}

it("shows the pairing code after the confirmation", async () => {
  await openPairing({ hasConfirmedConsent: false });

  await submitConsent();

  expect(await screen.findByText("AB3CD-EF4GH")).toBeOnTheScreen();
});

it("skips the consent steps for a guardian who has confirmed", async () => {
  await openPairing({ hasConfirmedConsent: true });

  await pressButton("Create pairing code");

  expect(await screen.findByText("AB3CD-EF4GH")).toBeOnTheScreen();
});

it("shows the server's message for a rejected code", async () => {
  refuseOperation("confirmGuardianConsent", 422, "invalidConsentCode", "Wrong code.");
  await openPairing({ hasConfirmedConsent: false });

  await submitConsent();

  expect(await screen.findByText("Wrong code.")).toBeOnTheScreen();
});

it("removes the request for an earlier pairing after the confirmation", async () => {
  setUpGuardian({ hasConfirmedConsent: false });
  await renderScreen(PendingConsentCard);
  await pressButton(/Confirm your consent for Minjun/);

  await submitConsent();

  await waitFor(() =>
    expect(screen.queryByText("Confirm your consent for Minjun")).not.toBeOnTheScreen(),
  );
});
