import { fireEvent, screen } from "@testing-library/react-native";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, refuseOperation, testEnvironment } from "../../../test/testEnvironment";
import { BillingSettingsScreen } from ".";

const ACCOUNT_NUMBER = "110-123-456789";

async function submitBankAccount(accountNumber: string) {
  await renderMemberScreen(BillingSettingsScreen);
  await pressButton(/Bank account/);
  await fillField("Bank", "신한");
  await fillField("Account number", accountNumber);
  await fillField("Account holder", "박원장");
  await pressButton("Save");
}

it("sends only bankAccount from the bank account sheet", async () => {
  await submitBankAccount(ACCOUNT_NUMBER);

  expect(listRequests("updateBillingSettings").map(({ body }) => body)).toEqual([
    { bankAccount: { bankName: "신한", accountNumber: ACCOUNT_NUMBER, holderName: "박원장" } },
  ]);
});

it("replaces the spaces of a pasted accountNumber with hyphens", async () => {
  await submitBankAccount("110 123 456789 ");

  expect(listRequests("updateBillingSettings")).toMatchObject([
    { body: { bankAccount: { accountNumber: ACCOUNT_NUMBER } } },
  ]);
});

it("converts the full-width digits of accountNumber", async () => {
  await submitBankAccount("１１０－１２３－４５６７８９");

  expect(listRequests("updateBillingSettings")).toMatchObject([
    { body: { bankAccount: { accountNumber: ACCOUNT_NUMBER } } },
  ]);
});

it("rejects an accountNumber with letters", async () => {
  await submitBankAccount("110-ABC");

  expect(await screen.findByText(/^Enter the whole number/)).toBeOnTheScreen();
});

it("keeps the input when the save fails", async () => {
  refuseOperation("updateBillingSettings", 403, "forbidden", "No access.");

  await submitBankAccount(ACCOUNT_NUMBER);

  expect(await screen.findByText("No access.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue(ACCOUNT_NUMBER)).toBeOnTheScreen();
});

it("requires confirmation to delete the bank account", async () => {
  const { settings } = testEnvironment.api.billing;
  settings.bankAccount = { bankName: "신한", accountNumber: ACCOUNT_NUMBER, holderName: "박원장" };
  await renderMemberScreen(BillingSettingsScreen);
  await pressButton(/Bank account/);

  await pressButton("Delete");

  expect(await screen.findByText("Delete this bank account?")).toBeOnTheScreen();
  expect(listRequests("updateBillingSettings")).toEqual([]);
});

it("requires confirmation to change periodKind", async () => {
  await renderMemberScreen(BillingSettingsScreen);
  await pressButton(/Teaching period/);

  await fireEvent.press(await screen.findByRole("radio", { name: /payment day/ }));

  expect(await screen.findByText("Change the teaching period?")).toBeOnTheScreen();
  expect(listRequests("updateBillingSettings")).toEqual([]);
});
