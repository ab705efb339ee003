import { expect, type Locator, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { Schemas } from "../../src/api/types";

/** The steps of the Search and Compare tabs, in either language. */
export class DirectoryDriver {
  readonly cards: Locator;
  readonly sheet: Locator;
  readonly input: Locator;

  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {
    this.cards = page.getByRole("article");
    this.sheet = page.getByRole("dialog");
    this.input = page.getByRole("textbox", { name: t("search.textLabel") });
  }

  async openRegionSheet(): Promise<void> {
    await this.page
      .getByRole("button", { name: this.t("search.regionLabel", { region: "" }) })
      .or(this.page.getByRole("button", { name: this.t("search.start.chooseRegion") }))
      .click();
  }

  async pressRegion(name: string): Promise<void> {
    await this.sheet.getByRole("button", { name: `${name},` }).click();
  }

  async selectGangnam(): Promise<void> {
    await this.openRegionSheet();
    await this.pressRegion(this.t("regions.sido.서울특별시"));
    await this.pressRegion("강남구");
    await this.submitSheet();
  }

  async openFilterSheet(): Promise<void> {
    await this.page
      .getByRole("button", { name: this.t("search.filters.title"), exact: true })
      .click();
  }

  async selectSubject(subject: Schemas["Subject"]): Promise<void> {
    await this.openFilterSheet();
    await this.sheet
      .getByRole("checkbox", { name: this.t(`domain.subject.${subject}`), exact: true })
      .click();
    await this.submitSheet();
  }

  /** Presses the button at the bottom of the open sheet. */
  async submitSheet(): Promise<void> {
    await this.sheet.getByRole("button").last().click();
    await expect(this.sheet).toHaveCount(0);
  }

  async searchByName(name: string): Promise<void> {
    await this.input.fill(name);
    await this.input.press("Enter");
  }

  getCompareToggle(name: string): Locator {
    return this.page.getByRole("checkbox", {
      name: this.t("compare.toggleLabel", { name }),
      exact: true,
    });
  }

  async addToComparison(...names: string[]): Promise<void> {
    for (const name of names) {
      await this.searchByName(name);
      await this.getCompareToggle(name).click();
    }
  }

  getTableRow(label: string): Locator {
    return this.page
      .getByRole("row")
      .filter({ has: this.page.getByRole("rowheader", { name: label, exact: true }) });
  }
}
