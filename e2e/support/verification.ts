import type { TFunction } from "i18next";
import type { AppDriver } from "./AppDriver";
import { DirectoryDriver } from "./DirectoryDriver";
import type { ServerDriver } from "./ServerDriver";

interface TestRegistry {
  representativeName: string;
  openingDate: string;
  tradeName: string;
  numbers: Record<"matching" | "unrelated" | "closed" | "suspended" | "outage", string>;
  /** Every number that the server has sent to the registry. */
  requestedNumbers: string[];
}

export function getTestRegistry(server: ServerDriver): Promise<TestRegistry> {
  return server.getDevRoute("/business-registry");
}

interface BusinessInput {
  businessNo: string;
  representativeName: string;
  openingDate: string;
}

type VerificationInput = BusinessInput & { academyName: string };

export async function fillBusinessFields({ page }: AppDriver, t: TFunction, input: BusinessInput) {
  for (const field of ["businessNo", "representativeName", "openingDate"] as const) {
    await page.getByRole("textbox", { name: t(`verification.${field}`) }).fill(input[field]);
  }
}

/** Opens the verification form from My Academy and fills it. */
export async function fillVerificationForm(app: AppDriver, t: TFunction, input: VerificationInput) {
  const { page } = app;
  await app.pressButton(t("verification.intro.start"));
  await page.getByText(t("verification.form.academyPlaceholder")).click();
  const picker = page.getByRole("dialog");
  await picker.getByLabel(t("search.nameLabel")).fill(input.academyName);
  await picker.getByText(input.academyName, { exact: true }).click();
  await picker.waitFor({ state: "detached" });
  await fillBusinessFields(app, t, input);
}

/** Opens the verification form from My Academy and fills it for a study room in 대치동. */
export async function fillStudyRoomForm(app: AppDriver, t: TFunction, input: VerificationInput) {
  const { page } = app;
  const directory = new DirectoryDriver(page, t);
  await app.pressButton(t("verification.intro.start"));
  await page.getByRole("radio", { name: t("verification.form.unlisted") }).click();
  await page.getByRole("button", { name: t("verification.newListing.neighborhood") }).click();
  for (const name of [t("regions.sido.서울특별시"), "강남구", "대치동"]) {
    await directory.pressRegion(name);
  }
  await directory.sheet.waitFor({ state: "detached" });
  for (const [field, text] of [
    ["name", input.academyName],
    ["roadAddress", "삼성로 212 은마아파트 3동 501호"],
    ["registrationNumber", "제2024-17호"],
  ] as const) {
    await page.getByRole("textbox", { name: t(`verification.newListing.${field}`) }).fill(text);
  }
  await fillBusinessFields(app, t, input);
}
