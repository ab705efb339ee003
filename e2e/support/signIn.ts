import type { TFunction } from "i18next";
import type { AppDriver } from "./AppDriver";
import { expect } from "./fixtures";
import type { ServerDriver } from "./ServerDriver";

export interface SignInFixtures {
  app: AppDriver;
  server: ServerDriver;
  t: TFunction;
}

export function createUniqueEmail(): string {
  return `mom.${crypto.randomUUID().slice(0, 8)}@example.com`;
}

/** Completes the first step of the open sign-in screen, and returns the code from the mail. */
export async function requestSignInCode({ app, server, t }: SignInFixtures, email: string) {
  await app.page.getByLabel(t("signIn.email.label")).fill(email);
  await app.pressButton(t("signIn.email.submit"));
  await expect(app.page.getByText(t("signIn.code.title"))).toBeVisible();
  return (await server.getDevRoute<{ code: string }>("/sign-in-code", { email })).code;
}

export async function signIn(fixtures: SignInFixtures, email: string) {
  const code = await requestSignInCode(fixtures, email);
  await fixtures.app.page.getByLabel(fixtures.t("signIn.code.label")).fill(code);
}

/** Creates a parent's account on the open sign-in screen. */
export async function signUp(fixtures: SignInFixtures, email = createUniqueEmail()) {
  const { app, t } = fixtures;
  await signIn(fixtures, email);
  await app.page.getByLabel(t("account.name")).fill("Haneul");
  for (const checkbox of await app.page.getByRole("checkbox").all()) await checkbox.click();
  await app.pressButton(t("signIn.profile.submit"));
  await expect(app.page.getByText(t("signIn.profile.title"))).toHaveCount(0);
}
