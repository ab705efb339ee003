import { DirectoryDriver } from "../support/DirectoryDriver";
import { expect, test } from "../support/fixtures";
import { getSampleAcademy } from "../support/sampleAcademies";

test("finder suggestions", async ({ app, page, t, captureScreen }) => {
  const directory = new DirectoryDriver(page, t);
  await app.launch();
  await directory.input.fill("태권도");
  await expect(page.getByText(t("search.sportsSchools.message"))).toBeVisible();
  await captureScreen("search-sports-school");

  await directory.input.fill("대치 수하");
  await expect(page.getByText(t("search.suggestions.filters"))).toBeVisible();
  await captureScreen("search-suggestions");

  await directory.input.press("Enter");
  await expect(directory.input).toHaveValue("");
  await app.pressButton(t("search.dismissNotice"));
  await captureScreen("search-chips");

  await directory.addToComparison("한걸음수학학원", "생각나무수학교습소", "새봄수학과학학원");
  await directory.input.fill("");
  const uncheckedToggles = directory.cards.getByRole("checkbox", { checked: false });
  await uncheckedToggles.first().click();
  await uncheckedToggles.first().click();
  await captureScreen("search-compare-limit");
});

test("finder near me", async ({ app, page, t, captureScreen }) => {
  const { cards } = new DirectoryDriver(page, t);
  await app.launch({ simulation: { locationAccess: "permissionDenied" } });
  await app.pressButton(t("search.start.nearby"));
  await captureScreen("search-nearby-denied");

  await app.simulateDevice({ locationAccess: "granted" });
  await app.pressButton(t("search.start.nearby"));
  await expect(cards.first()).toBeVisible();
  await captureScreen("search-nearby");

  await app.simulateDevice({ isOffline: true });
  await app.restart();
  await app.pressButton(t("search.nearby"));
  await expect(cards.first()).toBeVisible();
  await captureScreen("search-nearby-offline");
});

test("finder detail actions", async ({ app, page, server, t, captureScreen }) => {
  const { id: academyId, name } = await getSampleAcademy(server, "생각나무수학교습소");
  await app.launch({ user: await server.createUser("parent") });
  await app.openScreen("AcademyDetail", { academyId });

  await page.getByRole("button", { name: t("academyDetail.note.title") }).click();
  await page.getByLabel(t("academyDetail.note.label", { name })).fill("레벨 테스트 토요일 11시");
  await captureScreen("detail-note");
  await app.pressButton(t("common.save"));
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await captureScreen("detail-actions");

  await app.pressButton(t("academyDetail.directorPrompt"));
  await expect(page.getByRole("button", { name: t("verification.form.submit") })).toBeVisible();
  await captureScreen("detail-verification");
  await app.openScreen("AcademyDetail", { academyId });

  await page.getByRole("button", { name: t("academyDetail.enrollment.title") }).click();
  await captureScreen("detail-no-children");
});

test("finder enrollment", async ({ app, page, server, t, captureScreen }) => {
  const { id: academyId } = await getSampleAcademy(server, "생각나무수학교습소");
  const user = await server.getSampleUser("parent");
  const { children } = await server.callApi(user, "getHousehold", {});
  await app.launch({ user });
  await app.openScreen("Favorites");
  await captureScreen("favorites-with-notes");
  await app.openScreen("AcademyDetail", { academyId });

  await page.getByRole("button", { name: t("academyDetail.enrollment.title") }).click();
  await captureScreen("detail-choose-child");
  await page.getByRole("dialog").getByRole("button", { name: children[0].name }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await captureScreen("detail-enrollment-form");
});
