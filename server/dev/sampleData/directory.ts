import { createAcademy } from "../factories/academies.ts";
import type { FactoryContext } from "../factories/insertRow.ts";

/** The academy that the sample director owns. */
export const SAMPLE_ACADEMY_ID = "00000000-0000-4000-8000-000000000001";

export async function loadSampleDirectory(context: FactoryContext): Promise<void> {
  await createAcademy(context, {
    id: SAMPLE_ACADEMY_ID,
    name: "한걸음수학학원",
    lat: 37.4994,
    lng: 127.0605,
    positionPrecision: "entrance",
    courses: [{ name: "중등 수학 정규반", monthlyFeeKRW: 288_000, monthlyMinutes: 960 }],
  });
}
