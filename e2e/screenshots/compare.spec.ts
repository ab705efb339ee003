import { DirectoryDriver } from "../support/DirectoryDriver";
import { expect, test } from "../support/fixtures";
import { createExtremeValues, getSampleAcademy, overrideAcademy } from "../support/sampleAcademies";
import { openSharedPdf } from "../support/sharedPdf";

const ACADEMY_NAMES = ["한걸음수학학원", "생각나무수학교습소", "새봄수학과학학원"];

test("compare", async ({ app, page, t, captureScreen, screenshotDirectory }) => {
  const directory = new DirectoryDriver(page, t);
  const pressCell = (label, index) =>
    directory.getTableRow(label).getByRole("cell").nth(index).getByRole("button").click();
  await app.launch();
  await app.openTab("Compare");
  await expect(page.getByText(t("compare.emptyTitle"))).toBeVisible();
  await captureScreen("compare-empty");

  await app.pressButton(t("compare.findAcademies"));
  await directory.addToComparison(...ACADEMY_NAMES);
  await app.openTab("Compare");
  await pressCell(t("compare.rows.course"), 0);
  await captureScreen("compare-course-sheet");
  await directory.sheet.getByRole("radio", { checked: true }).click();
  await expect(directory.sheet).toHaveCount(0);
  await captureScreen("compare-three");

  await app.pressButton(t("compare.add"));
  await captureScreen("compare-picker-empty");
  await directory.sheet.getByRole("textbox").fill("디딤터");
  const firstMatch = directory.sheet.getByRole("button", { name: "디딤터" }).first();
  await expect(firstMatch).toBeVisible();
  await captureScreen("compare-picker");
  await firstMatch.click();

  await pressCell(t("compare.rows.hours"), 0);
  await directory.sheet.getByRole("textbox").fill("12.5");
  await captureScreen("compare-hours-sheet");
  await directory.submitSheet();

  await pressCell(t("compare.rows.fee"), 2);
  await page.getByLabel(t("compare.quote.fee")).fill("280000");
  await page.getByLabel(t("compare.quote.hours")).fill("17.25");
  await captureScreen("compare-quote-sheet");
  await directory.submitSheet();

  await pressCell(t("compare.rows.addedExtras"), 1);
  await directory.sheet.getByRole("radio").last().click();
  await page.getByLabel(t("compare.extras.amount")).fill("30000");
  await directory.submitSheet();
  await pressCell(t("compare.rows.addedExtras"), 1);
  await captureScreen("compare-extras-sheet");
  await page
    .getByRole("button", { name: t("common.close"), exact: true })
    .click({ position: { x: 1, y: 1 } });
  await expect(directory.sheet).toHaveCount(0);
  await page.getByRole("columnheader").first().scrollIntoViewIfNeeded();
  await captureScreen("compare-four");

  await app.pressButton(t("compare.pdf.save"));
  await captureScreen("compare-yearly");
  const printPage = await openSharedPdf(page);
  await printPage.pdf({ path: `${screenshotDirectory}/compare.pdf`, preferCSSPageSize: true });
});

test("compare with changed and closed academies", async ({
  app,
  page,
  server,
  t,
  captureScreen,
}) => {
  const directory = new DirectoryDriver(page, t);
  const closedAcademy = await getSampleAcademy(server, ACADEMY_NAMES[0]);
  const changedAcademy = await getSampleAcademy(server, ACADEMY_NAMES[1]);
  await overrideAcademy(page, closedAcademy, { status: "closed" });
  await overrideAcademy(page, changedAcademy, createExtremeValues(changedAcademy));
  await app.launch();
  await directory.searchByName("피아노");
  await directory.cards.first().getByRole("checkbox").click();
  await directory.addToComparison(...ACADEMY_NAMES);
  await app.openTab("Compare");
  await expect(page.getByRole("status")).toHaveCount(2);
  await captureScreen("compare-changed");

  await app.pressButton(t("common.confirm"));
  await page.getByText(t("compare.partialHint")).click();
  await captureScreen("compare-long-values");
  await directory
    .getTableRow(t("compare.rows.hours"))
    .getByRole("button", { name: t("compare.hours.enter") })
    .first()
    .click();
  await captureScreen("compare-covered-hours-sheet");
});

test("compare offline", async ({ app, page, t, captureScreen }) => {
  await app.launch();
  await new DirectoryDriver(page, t).addToComparison(ACADEMY_NAMES[0]);
  await app.simulateDevice({ isOffline: true });
  await app.openTab("Compare");
  await expect(page.getByRole("table")).toBeVisible();
  await captureScreen("compare-offline-one");
});

test("compare after signing in with another comparison", async ({
  app,
  page,
  server,
  t,
  captureScreen,
}) => {
  const { parent } = await server.createFamily();
  const academies = await Promise.all(ACADEMY_NAMES.map((name) => getSampleAcademy(server, name)));
  const createEntries = (hours) =>
    academies.map(({ id, price }) => ({
      academyId: id,
      courseId: price?.course.id ?? null,
      hours,
      coveredHours: null,
      quotedFeeKRW: null,
      addedExtras: [],
    }));
  await server.callApi(parent, "saveComparison", { body: { entries: createEntries(12) } });
  await page.addInitScript(
    (entries) =>
      localStorage.setItem("comparison", JSON.stringify({ version: 2, state: { entries } })),
    createEntries(20).slice(0, 2),
  );
  await app.launch({ user: parent });
  await expect(page.getByRole("dialog").getByText(ACADEMY_NAMES[2])).toBeVisible();
  await captureScreen("compare-conflict-sheet");

  await app.pressButton(t("compare.conflict.later"));
  await app.openTab("Compare");
  await expect(page.getByText(t("compare.conflict.banner"), { exact: true })).toBeVisible();
  await captureScreen("compare-conflict-postponed");
});
