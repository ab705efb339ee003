import type { Database } from "../../../db/query.ts";
import { getPricePositionRow, type PriceSample } from "./queries.ts";
import type { PricePositionQuery, PricePositionReport } from "./schemas.ts";
import { calculateRank, createHistogram } from "./statistics.ts";

function summarizeSample({ sortedPrices, ...average }: PriceSample, ownPriceKRW: number) {
  return {
    ...average,
    ...calculateRank(sortedPrices, ownPriceKRW),
    histogram: createHistogram(sortedPrices, { ownPriceKRW, averageKRW: average.averageKRW }),
  };
}

export async function getPricePosition(
  db: Database,
  academyId: string,
  query: PricePositionQuery,
): Promise<PricePositionReport> {
  const { position, ...report } = await getPricePositionRow(db, academyId, query);
  if (!position) return { ...report, position: null };

  const neighborhood =
    position.neighborhood && summarizeSample(position.neighborhood, position.monthlyTotalKRW);
  return { ...report, position: { ...position, neighborhood } };
}
