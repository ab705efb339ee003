import { onlineManager } from "@tanstack/react-query";
import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { buildAcademy } from "../../../test/factories/academies";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, refuseOperation, signInAs } from "../../../test/testEnvironment";
import { ListingReportLink } from "./components/ListingReportLink";

const PROMPT = "Is this information wrong?";

function renderLink(overrides = {}) {
  const academy = buildAcademy(overrides);
  return renderScreen(() => <ListingReportLink academy={academy} />);
}

async function fillReport(topic, details) {
  signInAs("parent");
  await renderLink();
  await pressButton(PROMPT);
  await fireEventAsync.press(await screen.findByRole("radio", { name: topic }));
  await fireEventAsync.changeText(screen.getByLabelText(/^What you know/), details);
}

it("opens sign-in for a guest", async () => {
  const { navigationActions } = await renderLink();

  await pressButton(PROMPT);

  expect(navigationActions[0].payload.name).toBe("SignIn");
});

it("is hidden from a student", async () => {
  signInAs("student");

  await renderLink();

  expect(screen.queryByText(PROMPT)).toBeNull();
});

it("offers the topic stillOpen for a closed listing", async () => {
  signInAs("parent");
  await renderLink({ status: "closed" });

  await pressButton(PROMPT);

  expect(await screen.findByRole("radio", { name: "It's still open" })).toBeOnTheScreen();
});

it("sends the topic and the details", async () => {
  await fillReport("Wrong phone", "02-555-0202");

  await pressButton("Send report");

  await screen.findByText("Report sent. Thank you.");
  expect(listRequests("reportListing")).toMatchObject([
    { body: { topic: "phone", details: "02-555-0202" } },
  ]);
});

it.each([
  ["", "This is required."],
  ["\u3164\u200b", "Enter text that can be seen."],
])("rejects the details %j for the topic other", async (details, expectedMessage) => {
  await fillReport("Something else", details);

  await pressButton("Send report");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("keeps the details when the server rejects the report", async () => {
  await fillReport("Wrong phone", "02-555-0202");
  refuseOperation("reportListing", 429, "tooManyListingReports");

  await pressButton("Send report");

  await waitFor(() => expect(screen.getByRole("button", { name: "Send report" })).not.toBeBusy());
  expect(screen.getByLabelText(/^What you know/)).toHaveDisplayValue("02-555-0202");
});

it("disables sending while offline", async () => {
  await fillReport("It has closed", "");

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByRole("button", { name: "Send report" })).toBeDisabled();
});
