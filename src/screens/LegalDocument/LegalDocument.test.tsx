import { onlineManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import { renderScreen } from "../../../test/renderScreen";
import { LegalDocumentScreen } from ".";

const renderPrivacyPolicy = () => renderScreen(LegalDocumentScreen, { documentId: "privacy" });

it("shows the support address in the contact section", async () => {
  await renderPrivacyPolicy();

  expect(await screen.findByText(/support@example\.com/)).toBeOnTheScreen();
});

it("renders the sections while offline", async () => {
  onlineManager.setOnline(false);

  await renderPrivacyPolicy();

  expect(screen.getByRole("heading", { name: /^1\. / })).toBeOnTheScreen();
});
