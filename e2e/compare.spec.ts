import { DirectoryDriver } from "./support/DirectoryDriver";
import { expect, test } from "./support/fixtures";
import { openSharedPdf } from "./support/sharedPdf";

test(
  "the fourth academy is accepted and the fifth is rejected",
  { tag: "@acceptance-02" },
  async ({ app, page, t }) => {
    const directory = new DirectoryDriver(page, t);
    await app.launch();
    await directory.addToComparison("한걸음수학학원", "생각나무수학교습소", "새봄수학과학학원");
    await directory.searchByName("피아노");
    await expect(directory.cards.first()).toContainText("피아노");
    const [fourthToggle, fifthToggle] = [0, 1].map((index) =>
      directory.cards.nth(index).getByRole("checkbox"),
    );

    await fourthToggle.click();
    await fifthToggle.click();

    await expect(page.getByText("You can compare up to 4.")).toBeVisible();
    await expect(fourthToggle).toBeChecked();
    await expect(fifthToggle).not.toBeChecked();
    await expect(page.getByRole("tab", { name: "Compare, 4" })).toBeVisible();
  },
);

test(
  "20,000 an hour for 16 hours with a 50,000 book fee totals 370,000",
  { tag: "@acceptance-03" },
  async ({ app, page, t }) => {
    const directory = new DirectoryDriver(page, t);
    await app.launch();
    await directory.addToComparison("생각나무수학교습소");

    await app.restart();
    await page.getByRole("button", { name: "1 selected" }).click();

    await expect(directory.getTableRow("Hourly rate")).toContainText("20,000");
    await expect(directory.getTableRow("Hours a month")).toContainText("16h");
    await expect(directory.getTableRow("Textbooks")).toContainText("50,000");
    await expect(directory.getTableRow("Monthly total").getByRole("cell")).toHaveText("370,000");
  },
);

test(
  "Save PDF shares the table as one A4 page",
  { tag: "@acceptance-04" },
  async ({ app, page, t }) => {
    const directory = new DirectoryDriver(page, t);
    await app.launch();
    await directory.addToComparison("한걸음수학학원", "생각나무수학교습소");
    await page.getByRole("tab", { name: "Compare" }).click();

    await app.pressButton("Save PDF");

    await expect
      .poll(() => app.getSystemCalls())
      .toContainEqual({
        name: "sharePdf",
        argument: expect.stringMatching(/^Tuition comparison \d{4}-\d\d-\d\d$/),
      });
    const printPage = await openSharedPdf(page);
    await expect(printPage.getByRole("columnheader")).toContainText([
      "한걸음수학학원",
      "생각나무수학교습소",
    ]);
    await expect(printPage.getByRole("row", { name: "Monthly total" })).toContainText("370,000");
    const pdfSource = (await printPage.pdf({ preferCSSPageSize: true })).toString("latin1");
    expect(pdfSource.match(/\/MediaBox \[.*\]/g)).toEqual([
      expect.stringMatching(/\[0 0 59[45][.\d]* 84[12][.\d]*\]/),
    ]);
  },
);
