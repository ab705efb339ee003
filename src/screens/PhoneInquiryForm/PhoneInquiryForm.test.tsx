import { onlineManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { PhoneInquiryFormScreen } from ".";

async function submitInquiry(phone: string) {
  await renderMemberScreen(PhoneInquiryFormScreen);
  await fillField("Caller", "Harin");
  await fillField("Phone number", phone);
  await pressButton("Save");
}

it("saves an inquiry with only a name and a phone number", async () => {
  await submitInquiry("010-0000-0351");

  expect(testEnvironment.api.inquiries.receivedInquiries).toMatchObject([
    { name: "Harin", phone: "01000000351", childGrade: null },
  ]);
});

it("rejects an incomplete phone number", async () => {
  await submitInquiry("010-00");

  expect(await screen.findByText("Check the phone number.")).toBeOnTheScreen();
});

it("disables saving while offline", async () => {
  onlineManager.setOnline(false);

  await renderMemberScreen(PhoneInquiryFormScreen);

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});
