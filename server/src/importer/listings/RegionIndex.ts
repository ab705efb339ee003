import { groupItems } from "../collections.ts";
import { getMunicipality, type Address } from "../parsers/address.ts";
import type { RegionName } from "../regions/queries.ts";

// Whole words only: a substring match would cut 송천동1가 to 송천동 and 목동동 to 목동.
const DONG_WORD_PATTERN = /(?<![가-힣])[가-힣]+\d*[동가로읍면](?![가-힣\d])/g;

/** Looks up the legal dongs of one province. */
export class RegionIndex {
  private readonly regionsByDong: Map<string, RegionName[]>;
  private readonly districts: Set<string>;
  private readonly municipalities: Set<string>;

  constructor(regions: RegionName[]) {
    this.regionsByDong = groupItems(regions, (region) => region.dong);
    this.districts = new Set(regions.map((region) => region.sigungu));
    this.municipalities = new Set([...this.districts].map(getMunicipality));
  }

  hasDistrict(district: string): boolean {
    return this.districts.has(district);
  }

  /** Whether `region` can contain an address in `district`. A renamed district can be anywhere. */
  isCompatible(region: RegionName, district: string): boolean {
    const municipality = getMunicipality(district);
    return (
      !this.municipalities.has(municipality) || getMunicipality(region.sigungu) === municipality
    );
  }

  /** Returns the legal dong that the address names, as its 읍 or 면 or elsewhere in `fullText`. */
  findRegion(address: Address, fullText: string): RegionName | null {
    // The dong is conventionally last. A word that ends in 로 is a dong only after a parenthesis.
    const words = (fullText.match(DONG_WORD_PATTERN) ?? [])
      .filter((word) => !word.endsWith("로") || fullText.includes(`(${word}`))
      .reverse();

    for (const word of address.township ? [address.township, ...words] : words) {
      const region =
        this.findRegionByName(word, address.district) ??
        // A 면 that became an 읍, or an administrative dong such as 역삼1동.
        this.findRegionByName(word.replace(/면$/, "읍").replace(/\d+동$/, "동"), address.district);
      if (region) return region;
    }
    return null;
  }

  private findRegionByName(dong: string, district: string): RegionName | undefined {
    const regions = this.regionsByDong.get(dong) ?? [];
    const exactMatch = regions.find((region) => region.sigungu === district);
    if (exactMatch) return exactMatch;

    const candidates = regions.filter((region) => this.isCompatible(region, district));
    return candidates.length === 1 ? candidates[0] : undefined;
  }
}
