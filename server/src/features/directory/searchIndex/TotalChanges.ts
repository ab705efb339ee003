import type { Database } from "../../../db/query.ts";
import { refreshAreaPositions } from "../regions/queries.ts";
import { hasSeveralSubjects, listGradeBands } from "./bitMasks.ts";
import type { SearchEntry } from "./indexRows.ts";
import { createKey, splitKey, SumChanges } from "./SumChanges.ts";

/** 1 adds an entry to the totals, and -1 removes it. */
type Sign = 1 | -1;

/** The country, the province and the district. */
function listAreasAboveDong(entry: SearchEntry): string[] {
  return ["", entry.sidoKey, entry.sigunguKey];
}

/** Multiples of 2 ** -24 degrees, under 1 cm, add and cancel out without a rounding error. */
function roundDegrees(degrees: number | null): number {
  return Math.round((degrees ?? 0) * 2 ** 24) / 2 ** 24;
}

/** The net effect of a transaction's search entries on the totals that academies share. */
export class TotalChanges {
  private readonly areaCounts = new SumChanges(
    "area_counts",
    ["area_key", "grade_band", "subject_mask"],
    ["academy_count", "position_count"],
  );
  private readonly capacityCounts = new SumChanges(
    "capacity_counts",
    ["area_key", "subject_mask", "grade_mask", "capacity"],
    ["academy_count"],
  );
  private readonly priceCounts = new SumChanges(
    "price_counts",
    ["area_key", "subject", "grade_band", "has_several_subjects", "monthly_total_krw"],
    ["academy_count"],
  );
  private readonly areaAverages = new SumChanges(
    "area_averages",
    ["subject", "grade_band", "area_key", "level"],
    ["academy_count", "monthly_total_sum_krw"],
  );
  private readonly tokenCounts = new SumChanges("name_token_counts", ["token"], ["academy_count"]);
  private readonly areas = new SumChanges(
    "areas",
    ["area_key", "level"],
    ["academy_count", "position_count", "lat_sum", "lng_sum"],
  );

  addEntries(entries: SearchEntry[], sign: Sign = 1): void {
    for (const entry of entries) {
      this.addCounts(entry, sign);
      this.addPrices(entry, sign);
      this.addName(entry, sign);
    }
  }

  removeEntries(entries: SearchEntry[]): void {
    this.addEntries(entries, -1);
  }

  /** Call it once and last: it locks the totals, in a fixed order, until the commit. */
  async save(db: Database): Promise<void> {
    await this.tokenCounts.save(db);
    await this.capacityCounts.save(db);
    await this.areaCounts.save(db);
    await this.priceCounts.save(db);
    await this.areaAverages.save(db);
    const changedAreaKeys = (await this.areas.save(db)).flatMap((key) => splitKey(key)[0] ?? []);
    if (changedAreaKeys.length > 0) await refreshAreaPositions(db, changedAreaKeys);
  }

  private addCounts(entry: SearchEntry, sign: Sign): void {
    const { subjectMask, gradeMask, capacity, lat, lng } = entry;
    const positionCount = lat === null ? 0 : sign;
    const gradeBands = gradeMask === null ? ["unknown"] : listGradeBands(gradeMask);
    for (const areaKey of [...listAreasAboveDong(entry), entry.dongKey]) {
      for (const gradeBand of ["any", ...gradeBands]) {
        this.areaCounts.add(createKey(areaKey, gradeBand, subjectMask), [sign, positionCount]);
      }
    }
    for (const areaKey of listAreasAboveDong(entry)) {
      this.capacityCounts.add(createKey(areaKey, subjectMask, gradeMask ?? 0, capacity ?? 0), [
        sign,
      ]);
    }
    const areaAmounts = [sign, positionCount, sign * roundDegrees(lat), sign * roundDegrees(lng)];
    this.areas.add(createKey(entry.sidoKey, "sido"), areaAmounts);
    this.areas.add(createKey(entry.sigunguKey, "sigungu"), areaAmounts);
    this.areas.add(createKey(entry.dongKey, "dong"), areaAmounts);
  }

  private addPrices(entry: SearchEntry, sign: Sign): void {
    for (const [priceKey, monthlyTotalKRW] of Object.entries(entry.monthlyTotals ?? {})) {
      const subjectAndBand = priceKey.split("/");
      for (const areaKey of listAreasAboveDong(entry)) {
        this.priceCounts.add(
          createKey(
            areaKey,
            ...subjectAndBand,
            hasSeveralSubjects(entry.subjectMask),
            monthlyTotalKRW,
          ),
          [sign],
        );
      }
      if (subjectAndBand.includes("unknown")) continue;

      const averageAmounts = [sign, sign * monthlyTotalKRW];
      this.areaAverages.add(
        createKey(...subjectAndBand, entry.sigunguKey, "sigungu"),
        averageAmounts,
      );
      this.areaAverages.add(createKey(...subjectAndBand, entry.dongKey, "dong"), averageAmounts);
    }
  }

  private addName({ searchName, nameInitials, nameTokens }: SearchEntry, sign: Sign): void {
    for (const token of nameTokens) this.tokenCounts.add(token, [sign]);
    for (const letter of new Set(searchName + nameInitials)) this.tokenCounts.add(letter, [sign]);
  }
}
