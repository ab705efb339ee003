import { groupItems } from "../../collections.ts";
import { getMunicipality, type Address } from "../parsers/address.ts";
import type { RegionName } from "../regions/queries.ts";

// Whole words only: a substring match would cut 송천동1가 to 송천동 and 목동동 to 목동.
const DONG_WORD_PATTERN = /(?<![가-힣])[가-힣]+\d*[동가로읍면](?![가-힣\d])/g;

function createMunicipalityKey(sido: string, district: string): string {
  return `${sido} ${getMunicipality(district)}`;
}

/** Looks up legal dongs by the names that addresses use. */
export class RegionIndex {
  private readonly regionsByDong: Map<string, RegionName[]>;
  private readonly municipalityKeys: Set<string>;

  constructor(regions: RegionName[]) {
    this.regionsByDong = groupItems(regions, (region) => region.dong);
    this.municipalityKeys = new Set(
      regions.map((region) => createMunicipalityKey(region.sido, region.sigungu)),
    );
  }

  /** Whether `region` is in the address's city or district, or in one that may have replaced it. */
  canContain(region: RegionName, { province, district }: Address): boolean {
    if (region.sido !== province.sido) return false;
    const municipality = getMunicipality(region.sigungu);
    if (this.municipalityKeys.has(createMunicipalityKey(province.sido, district))) {
      return municipality === getMunicipality(district);
    }
    // A former 구 was renamed or split, and a former 군 became a 시.
    return district.endsWith("구")
      ? municipality.endsWith("구")
      : municipality === district.replace(/군$/, "시");
  }

  /** Returns the legal dongs that match the address's 읍 or 면, or else a word of `fullText`. */
  findRegions(address: Address, fullText: string): RegionName[] {
    // The dong is conventionally last. A word that ends in 로 is a dong only after a parenthesis.
    const words = (fullText.match(DONG_WORD_PATTERN) ?? [])
      .filter((word) => !word.endsWith("로") || fullText.includes(`(${word}`))
      .reverse();

    for (const word of address.township ? [address.township, ...words] : words) {
      const regions = this.findRegionsByName(word, address);
      if (regions.length > 0) return regions;
    }
    return [];
  }

  private findRegionsByName(name: string, address: Address): RegionName[] {
    const regions = (this.regionsByDong.get(name) ?? []).filter((region) =>
      this.canContain(region, address),
    );
    if (regions.length === 0) {
      // A 면 that became an 읍, or an administrative dong such as 역삼1동.
      const legalName = name.replace(/면$/, "읍").replace(/\d+동$/, "동");
      return legalName === name ? [] : this.findRegionsByName(legalName, address);
    }
    const exactMatch = regions.find((region) => region.sigungu === address.district);
    return exactMatch ? [exactMatch] : regions;
  }
}
