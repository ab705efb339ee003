import { fillMailedCode, openEmailChange, submitNewEmail } from "../support/emailChange";
import { expect, test } from "../support/fixtures";
import { createUniqueEmail, requestSignInCode } from "../support/signIn";

test("email change", async ({ app, page, server, t, captureScreen }) => {
  const fixtures = { app, server, t };
  const currentEmail = await openEmailChange(fixtures);
  await captureScreen("email-change-address");

  const newEmail = createUniqueEmail();
  await submitNewEmail(fixtures, newEmail);
  await fillMailedCode(fixtures, "currentEmailCode", currentEmail);
  await captureScreen("email-change-codes");

  await fillMailedCode(fixtures, "newEmailCode", currentEmail);
  await app.pressButton(t("emailChange.codes.submit"));
  await expect(page.getByLabel(t("emailChange.codes.newEmailCode"))).toHaveValue("");
  await captureScreen("email-change-code-wrong");

  await fillMailedCode(fixtures, "newEmailCode", newEmail);
  await app.simulateDevice({ isOffline: true });
  await app.pressButton(t("emailChange.codes.submit"));
  await expect(page.getByText(t("common.networkError"))).toBeVisible();
  await captureScreen("email-change-offline");

  await app.simulateDevice({ isOffline: false });
  await page
    .getByRole("button", { name: t("common.tryAgain") })
    .last()
    .click();
  await expect(page.getByText(t("emailChange.done"))).toBeVisible();
  await captureScreen("email-change-done");
});

test("too many sign-in emails", async ({ app, page, server, t, captureScreen }) => {
  const email = createUniqueEmail();
  await app.launch();
  await app.openScreen("SignIn");
  for (let index = 0; index < 5; index++) {
    await requestSignInCode({ app, server, t }, email);
    await app.pressButton(t("signIn.code.changeEmail"));
  }
  await app.pressButton(t("signIn.email.submit"));
  await expect(page.getByText(/15분|15 minutes/)).toBeVisible();
  await captureScreen("account-sign-in-limited");
});
