import { expect } from "./fixtures";
import { createUniqueEmail, signUp, type SignInFixtures } from "./signIn";

/** Signs up, opens the screen from My Info, and returns the account's address. */
export async function openEmailChange(fixtures: SignInFixtures): Promise<string> {
  const { app, t } = fixtures;
  const email = createUniqueEmail();
  await app.launch();
  await app.openScreen("SignIn");
  await signUp(fixtures, email);
  await app.openScreen("MyInfo");
  await app.page.getByRole("button", { name: t("signIn.email.label") }).click();
  await expect(app.page.getByLabel(t("emailChange.address.label"))).toBeVisible();
  return email;
}

export async function submitNewEmail({ app, t }: SignInFixtures, newEmail: string) {
  await app.page.getByLabel(t("emailChange.address.label")).fill(newEmail);
  await app.pressButton(t("emailChange.address.submit"));
}

/** Fills `field` with the code in the latest mail to `email`. */
export async function fillMailedCode(
  { app, server, t }: SignInFixtures,
  field: "currentEmailCode" | "newEmailCode",
  email: string,
) {
  const input = app.page.getByLabel(t(`emailChange.codes.${field}`));
  await expect(input).toBeVisible();
  await input.fill((await server.getDevRoute<{ code: string }>("/sign-in-code", { email })).code);
}
