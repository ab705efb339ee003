import type { TFunction } from "i18next";
import type { AppDriver } from "./AppDriver";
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

interface ClaimInput {
  academyName: string;
  businessNo: string;
  representativeName: string;
  openingDate: string;
}

/** Opens the verification form from My Academy and fills it. */
export async function fillClaimForm(app: AppDriver, t: TFunction, input: ClaimInput) {
  const { page } = app;
  await app.pressButton(t("verification.intro.start"));
  await page.getByText(t("verification.form.academyPlaceholder")).click();
  const picker = page.getByRole("dialog");
  await picker.getByLabel(t("search.nameLabel")).fill(input.academyName);
  await picker.getByText(input.academyName, { exact: true }).click();
  await picker.waitFor({ state: "detached" });
  for (const field of ["businessNo", "representativeName", "openingDate"] as const) {
    await page.getByRole("textbox", { name: t(`verification.${field}`) }).fill(input[field]);
  }
}
