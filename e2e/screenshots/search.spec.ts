import { DirectoryDriver } from "../support/DirectoryDriver";
import { expect, test } from "../support/fixtures";

test("search", async ({ app, page, t, captureScreen }) => {
  const directory = new DirectoryDriver(page, t);
  await app.launch();
  await captureScreen("search-first-launch");

  await directory.openRegionSheet();
  await captureScreen("search-region-provinces");
  await directory.pressRegion(t("regions.sido.서울특별시"));
  await directory.pressRegion("강남구");
  await captureScreen("search-region-neighborhoods");
  await directory.pressRegion("대치동");
  await captureScreen("search-accuracy-notice");
  await app.pressButton(t("search.dismissNotice"));

  await directory.openFilterSheet();
  await directory.sheet.getByRole("checkbox", { name: t("domain.subject.math") }).click();
  await directory.sheet.getByRole("radio", { name: t("domain.gradeBand.middle") }).click();
  await page.getByLabel(t("search.filters.minTuition")).fill("200000");
  await page.getByLabel(t("search.filters.maxTuition")).fill("45000");
  await captureScreen("search-filters-invalid");
  await page.getByLabel(t("search.filters.maxTuition")).fill("450000");
  await expect(
    directory.sheet.getByRole("button", { name: t("search.unknown.show") }),
  ).toBeVisible();
  await captureScreen("search-filters");
  await directory.submitSheet();

  await page.getByRole("button", { name: t("search.sortLabel", { sort: "" }) }).click();
  await captureScreen("search-sort");
  await page.getByRole("radio", { name: t("search.sort.rating") }).click();
  await directory.cards.first().getByRole("checkbox").click();
  await captureScreen("search-results");

  await directory.searchByName("없는이름");
  await expect(page.getByText(t("search.empty.title"))).toBeVisible();
  await captureScreen("search-empty");
});

test("search offline", async ({ app, page, t, captureScreen }) => {
  const directory = new DirectoryDriver(page, t);
  await app.launch();
  await directory.selectGangnam();
  await directory.selectSubject("math");
  await expect(directory.cards.first()).toBeVisible();

  await app.simulateDevice({ isOffline: true });
  await captureScreen("search-offline");
  await directory.selectSubject("art");
  await captureScreen("search-offline-unsaved");
  await app.pressButton(t("search.offline.showRecent"));
  await captureScreen("search-offline-recent");
});

test("search loading and failed", async ({ app, t, captureLoadingAndError }) => {
  await captureLoadingAndError("search", "searchAcademies", async () => {
    await app.launch();
    await app.pressButton(t("search.start.nearby"));
  });
});
