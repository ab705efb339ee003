import { expect, type Locator } from "@playwright/test";
import type { TFunction } from "i18next";
import type { AppDriver } from "./AppDriver";
import type { TestUser } from "./ServerDriver";

/** The steps of My Family's forms, in the language of `t`. */
export class FamilyDriver {
  constructor(
    private readonly app: AppDriver,
    private readonly t: TFunction,
  ) {}

  async openDashboard(user: TestUser): Promise<void> {
    await this.app.launch({ user });
    await this.app.openTab("Home");
    await expect(
      this.app.page.getByRole("button", { name: this.t("family.child.add") }),
    ).toBeVisible();
  }

  pressRow(title: string): Promise<void> {
    return this.app.page
      .getByRole("button", { name: new RegExp(`^${title}`) })
      .first()
      .click();
  }

  pressSave(): Promise<void> {
    return this.app.pressButton(this.t("common.save"));
  }

  fillField(label: string, text: string): Promise<void> {
    return this.app.page.getByRole("textbox", { name: label, exact: true }).fill(text);
  }

  selectOption(name: string): Promise<void> {
    return this.app.page.getByRole("radio", { name, exact: true }).click();
  }

  getCourseOption(name: string): Locator {
    return this.app.page.getByRole("radio", { name });
  }

  async addChild(name: string): Promise<void> {
    await this.app.pressButton(this.t("family.child.add"));
    await this.fillField(this.t("family.child.name"), name);
    await this.selectOption(this.t("domain.childGrade.middle1"));
    await this.pressSave();
  }

  async openEnrollmentForm(childName: string): Promise<void> {
    await this.pressRow(`${childName} · `);
    await this.app.pressButton(this.t("family.enrollment.add"));
  }

  async fillEnrollment(label: string, amountText: string): Promise<void> {
    await this.fillField(this.t("family.enrollment.label"), label);
    await this.selectOption(this.t("domain.subject.math"));
    await this.fillField(this.t("family.fees.amount"), amountText);
  }

  async addClassTimes(weekdayNames: string[]): Promise<void> {
    await this.app.pressButton(this.t("planner.times.add"));
    for (const name of weekdayNames) {
      await this.app.page.getByRole("checkbox", { name, exact: true }).click();
    }
  }

  async selectAcademy(name: string): Promise<void> {
    await this.app.pressButton(this.t("family.enrollment.find"));
    await this.app.page.getByRole("dialog").locator("input").fill(name);
    await this.pressRow(name);
  }
}
