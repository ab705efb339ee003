import type { Schemas } from "../../api/types";
import { sumBy } from "../collections";

const MAX_TREND_POINT_COUNT = 6;

/** A scored grade. `percent` is its score on a scale of 100. */
export type TrendPoint = Schemas["Grade"] & { percent: number };

export interface ScoreTrend {
  latest: TrendPoint;
  /** Oldest first. */
  points: TrendPoint[];
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Accepts "87", "87.5", "87,5" and "87점". Returns null for any other text. */
export function parseScore(text: string): number | null {
  const numeral = text
    .normalize("NFKC")
    .replace(/점\s*$/, "")
    .replace(",", ".")
    .trim();
  return /^(\d+\.?|\d*\.\d{1,2})$/.test(numeral) ? Number(numeral) : null;
}

/** Returns null when `values` has no score. */
export function summarizeScores(values: (number | null)[]) {
  const scores = values.filter((score) => score !== null);
  if (scores.length === 0) return null;
  return {
    average: roundToTenth(sumBy(scores, (score) => score) / scores.length),
    highest: Math.max(...scores),
    lowest: Math.min(...scores),
  };
}

/** Returns a trend for each academy and subject in `grades`, which is newest first. */
export function listScoreTrends(grades: Schemas["Grade"][]): ScoreTrend[] {
  const trendsByKey = new Map<string, ScoreTrend>();
  for (const grade of grades) {
    if (grade.score === null) continue;
    const point = { ...grade, percent: roundToTenth((100 * grade.score) / grade.max) };
    const key = `${grade.academyId}/${grade.subject}`;
    const trend = trendsByKey.get(key) ?? { latest: point, points: [] };
    if (trend.points.length < MAX_TREND_POINT_COUNT) trend.points.unshift(point);
    trendsByKey.set(key, trend);
  }
  return [...trendsByKey.values()];
}
