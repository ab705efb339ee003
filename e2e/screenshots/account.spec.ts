import { expect, test } from "../support/fixtures";
import { createUniqueEmail, requestSignInCode } from "../support/signIn";

test("sign-in", async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser("parent");
  await app.launch({ user: { ...user, token: "expired" } });
  await expect(page.getByText(t("signIn.sessionExpired"))).toBeVisible();
  await captureScreen("account-sign-in-expired");

  await app.pressButton(t("common.back"));
  await captureScreen("account-sign-in-leave");
  await app.pressButton(t("signIn.leave.action"));
  await app.openTab("More");
  await captureScreen("account-more-guest");
  await app.pressButton(t("common.signIn"));
  await captureScreen("account-sign-in-email");

  const code = await requestSignInCode({ app, server, t }, createUniqueEmail());
  const codeInput = page.getByLabel(t("signIn.code.label"));
  await codeInput.fill("481");
  await captureScreen("account-sign-in-code");
  await codeInput.fill(code === "000000" ? "000001" : "000000");
  await expect(codeInput).toHaveValue("");
  await captureScreen("account-sign-in-code-wrong");

  await codeInput.fill(code);
  await expect(page.getByText(t("signIn.profile.title"))).toBeVisible();
  await captureScreen("account-sign-in-profile");
  await app.pressButton(t("signIn.profile.submit"));
  await page.getByText(t("signIn.profile.underageHelp")).scrollIntoViewIfNeeded();
  await captureScreen("account-sign-in-profile-errors");
  await app.pressButton(`${t("legal.read")}: ${t("legal.privacy.title")}`);
  await captureScreen("account-privacy");
  await page.getByText("support@example.com").scrollIntoViewIfNeeded();
  await captureScreen("account-privacy-contact");
});

test("More and My Info", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("parent") });
  await app.openTab("More");
  await captureScreen("account-more");
  await page.getByRole("button", { name: t("more.theme.title") }).click();
  await captureScreen("account-more-theme");
  await page.getByRole("radio", { name: t("more.theme.system") }).click();

  await app.openScreen("Credits");
  await captureScreen("account-credits");
  await app.openScreen("Favorites");
  await captureScreen("account-favorites");
  await app.openScreen("DeleteAccount");
  await captureScreen("account-delete");
  await app.openScreen("MyInfo");
  await captureScreen("account-my-info");
  await app.pressButton(t("common.edit"));
  await captureScreen("account-my-info-edit");
});

test("a new student with a long name", async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser("student", "가나다라마바사아자차".repeat(4));
  const { academy } = await server.createAcademyOwner("생각이자라는대치본원중고등심화수학과학학원");
  await app.launch({ user });
  await app.openScreen("MyInfo");
  await captureScreen("account-my-info-student");
  await app.openScreen("Favorites");
  await captureScreen("account-favorites-empty");

  await app.openScreen("AcademyDetail", { academyId: academy.id });
  await expect(page.getByRole("button", { name: t("favorites.add") })).toBeVisible();
  await app.simulateDevice({ isOffline: true });
  await app.pressButton(t("favorites.add"));
  await captureScreen("account-favorite-button-pending");
  await app.openScreen("Favorites");
  await captureScreen("account-favorites-pending");
  await app.openScreen("MyInfo");
  await app.pressButton(t("account.signOut.action"));
  await captureScreen("account-sign-out-pending");
});

test("loading and failure", async ({ app, server, captureScreen }) => {
  await app.interruptOperation("listFavorites", "hang");
  await app.interruptOperation("getProfile", "fail");
  await app.launch({ user: await server.createUser("director") });
  await app.openScreen("MyInfo");
  await captureScreen("account-my-info-error");
  await app.openScreen("Favorites");
  await captureScreen("account-favorites-loading", { isLoading: true });
});
