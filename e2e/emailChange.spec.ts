import { fillMailedCode, openEmailChange, submitNewEmail } from "./support/emailChange";
import { expect, test } from "./support/fixtures";
import { createUniqueEmail } from "./support/signIn";

test("an email change with both codes shows in My Info", async ({ app, page, server, t }) => {
  const fixtures = { app, server, t };
  const currentEmail = await openEmailChange(fixtures);
  const newEmail = createUniqueEmail();

  await submitNewEmail(fixtures, newEmail);
  await fillMailedCode(fixtures, "currentEmailCode", currentEmail);
  await fillMailedCode(fixtures, "newEmailCode", newEmail);
  await app.pressButton(t("emailChange.codes.submit"));

  await expect(page.getByRole("button", { name: t("signIn.email.label") })).toContainText(newEmail);
});
