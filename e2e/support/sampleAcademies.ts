import type { Page } from "@playwright/test";
import type { Schemas } from "../../src/api/types";
import type { ServerDriver } from "./ServerDriver";

type Academy = Schemas["Academy"];

/** Changes what this page receives from getAcademy, for states that the sample directory lacks. */
export async function overrideAcademy(
  page: Page,
  academy: Academy,
  changes: Partial<Academy>,
): Promise<void> {
  await page.route(
    (url) => url.pathname === `/academies/${academy.id}`,
    async (route) =>
      route.fulfill({ response: await route.fetch(), json: { ...academy, ...changes } }),
  );
}

/** A 40-character name and an eight-digit fee with no hours. */
export function createExtremeValues({ price }: Academy): Partial<Academy> {
  if (!price) throw new Error("createExtremeValues requires an academy with a price");
  const course = {
    ...price.course,
    name: "의치한약수 최상위권 수학 심화 종합반(주6회, 자기주도학습 포함)",
    monthlyFeeKRW: 27_118_200,
    monthlyTotalKRW: 27_118_200,
    monthlyMinutes: null,
    extras: [],
  };
  return {
    name: "대치동생각하는힘을키우는프리미엄영재수학과학융합사고력전문입시제이관보습어학학원",
    price: { ...price, course, comparison: null },
    courses: [course],
  };
}

export async function getSampleAcademy(server: ServerDriver, name: string): Promise<Academy> {
  const { items } = await server.callApi(null, "searchAcademies", { query: { searchText: name } });
  const card = items.find((academy) => academy.name === name);
  if (!card) throw new Error(`The sample directory has no academy named ${name}`);
  return server.callApi(null, "getAcademy", { path: { academyId: card.id } });
}
