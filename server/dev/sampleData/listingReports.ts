import { subHours } from "date-fns";
import type { FactoryContext } from "../factories/insertRow.ts";
import { createListingReport } from "../factories/listingReports.ts";
import { SAMPLE_ACADEMY_ID } from "./directory.ts";

export async function loadSampleListingReports(context: FactoryContext): Promise<void> {
  await createListingReport(context, SAMPLE_ACADEMY_ID, {
    topic: "fee",
    details: "상담 때 들은 중등반 학원비가 여기 적힌 금액과 달랐어요.",
    createdAt: subHours(context.clock.now(), 20),
  });
}
