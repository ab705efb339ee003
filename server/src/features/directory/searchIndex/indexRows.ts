// The rows of academy_prices and search_entries, which migrations/0003_search_index.sql describes.
import { createGradeMask, createSubjectMask } from "./bitMasks.ts";
import type { IndexedAcademy } from "./indexedAcademy.ts";
import { extractInitials, listNameTokens, normalizeName } from "./nameTokens.ts";
import { getPriceKey, listRepresentativePrices, type CoursePrice } from "./representativePrices.ts";

export interface PriceRow extends CoursePrice {
  academyId: string;
  searchName: string;
  dongKey: string | null;
}

export interface SearchEntry {
  academyId: string;
  subjectMask: number;
  gradeMask: number | null;
  capacity: number | null;
  ratingRank: number | null;
  lat: number | null;
  lng: number | null;
  monthlyTotals: Record<string, number> | null;
  searchName: string;
  nameInitials: string;
  nameTokens: string[];
  sidoKey: string;
  sigunguKey: string;
  dongKey: string;
}

export interface IndexRows {
  prices: PriceRow[];
  entries: SearchEntry[];
}

/** Among equal ratings, the academy with more reviews comes first. */
function calculateRatingRank({ ratingSum, reviewCount }: IndexedAcademy): number | null {
  return reviewCount > 0 ? -(ratingSum / reviewCount + reviewCount * 1e-12) : null;
}

function createSearchEntry(academy: IndexedAcademy, prices: CoursePrice[]): SearchEntry {
  const searchName = normalizeName(academy.name);
  const nameInitials = extractInitials(searchName);
  const sigunguKey = `${academy.sido}/${academy.sigungu}/`;
  const monthlyTotals = prices.map((price) => [getPriceKey(price), price.monthlyTotalKRW] as const);
  return {
    academyId: academy.id,
    subjectMask: createSubjectMask([...academy.subjects, ...prices.map((price) => price.subject)]),
    gradeMask:
      createGradeMask([...academy.grades, ...prices.map((price) => price.gradeBand)]) || null,
    capacity: academy.capacity,
    ratingRank: calculateRatingRank(academy),
    lat: academy.lat,
    lng: academy.lng,
    monthlyTotals: prices.length > 0 ? Object.fromEntries(monthlyTotals) : null,
    searchName,
    nameInitials,
    nameTokens: listNameTokens(searchName, nameInitials),
    sidoKey: `${academy.sido}/`,
    sigunguKey,
    dongKey: `${sigunguKey}${academy.dong ?? ""}/`,
  };
}

/** A closed academy keeps its prices for its own page, but no search or average includes it. */
export function createIndexRows(academies: IndexedAcademy[]): IndexRows {
  const rows: IndexRows = { prices: [], entries: [] };
  for (const academy of academies) {
    const prices = listRepresentativePrices(academy);
    const entry = createSearchEntry(academy, prices);
    const isOpen = academy.status === "open";
    const { academyId, searchName } = entry;
    const dongKey = isOpen ? entry.dongKey : null;
    rows.prices.push(...prices.map((price) => ({ academyId, searchName, dongKey, ...price })));
    if (isOpen) rows.entries.push(entry);
  }
  return rows;
}
