import { t } from "i18next";
import type { Schemas } from "../../api/types";
import { SUBJECTS } from "../../constants/domain";
import { formatMoney } from "../money";
import type { Region } from "./regions";

export interface SearchFilters {
  subjects: Schemas["Subject"][];
  grade: Schemas["GradeBand"] | null;
  minTuitionKRW: number | null;
  maxTuitionKRW: number | null;
  minCapacity: number | null;
  /** Also matches academies whose filtered subject, grade, tuition or capacity is unknown. */
  includeUnknown: boolean;
}

export interface SearchCriteria {
  region: Region;
  /** Limits the search to NEARBY_RADIUS_M around the phone. `region` is then NEARBY_REGION. */
  isNearby: boolean;
  filters: SearchFilters;
  searchText: string;
}

export const NEARBY_RADIUS_M = 2000;

/** Excludes no district. A constant, because the map compares regions by identity. */
export const NEARBY_REGION: Region = {};

export const EMPTY_FILTERS: SearchFilters = {
  subjects: [],
  grade: null,
  minTuitionKRW: null,
  maxTuitionKRW: null,
  minCapacity: null,
  includeUnknown: false,
};

/** The active filters whose value a listing may lack. */
export function listOptionalFields(filters: SearchFilters) {
  const isActive = {
    subject: filters.subjects.length > 0,
    grade: filters.grade !== null,
    tuition: filters.minTuitionKRW !== null || filters.maxTuitionKRW !== null,
    capacity: filters.minCapacity !== null,
  };
  return (["subject", "grade", "tuition", "capacity"] as const).filter((field) => isActive[field]);
}

export function hasActiveFilters(filters: SearchFilters): boolean {
  return listOptionalFields(filters).length > 0;
}

export function hasAnyCriterion({ region, filters, searchText }: SearchCriteria): boolean {
  return region.sido !== undefined || hasActiveFilters(filters) || searchText !== "";
}

/** The query parameters that choose an academy's representative course. */
export function createPriceSelection(filters: SearchFilters) {
  // A fixed order gives the same selection the same cache key.
  const subjects = SUBJECTS.filter((subject) => filters.subjects.includes(subject));
  return {
    subject: subjects.length > 0 ? subjects : undefined,
    grade: filters.grade ?? undefined,
    min: filters.minTuitionKRW ?? undefined,
    max: filters.maxTuitionKRW ?? undefined,
  };
}

/** The query parameters that the list and the map share. */
export function createFilterQuery({ region, filters, searchText }: SearchCriteria) {
  return {
    ...region,
    ...createPriceSelection(filters),
    cap: filters.minCapacity ?? undefined,
    includeUnknown: filters.includeUnknown || undefined,
    searchText: searchText || undefined,
  };
}

function formatTuitionRange({ minTuitionKRW, maxTuitionKRW }: SearchFilters): string | null {
  const min = minTuitionKRW === null ? null : formatMoney(minTuitionKRW);
  const max = maxTuitionKRW === null ? null : formatMoney(maxTuitionKRW);
  if (min && max) return t("search.filters.tuitionBetween", { min, max });
  if (min) return t("search.filters.tuitionFrom", { min });
  return max && t("search.filters.tuitionUpTo", { max });
}

/** The text of each filter's value, or null while the filter is off. */
export function formatFilterValues(filters: SearchFilters) {
  const { subjects, grade, minCapacity } = filters;
  return {
    subject: subjects.map((subject) => t(`domain.subject.${subject}`)).join(", ") || null,
    grade: grade && t(`domain.gradeBand.${grade}`),
    tuition: formatTuitionRange(filters),
    capacity:
      minCapacity === null ? null : t("search.filters.capacityFrom", { count: minCapacity }),
  };
}
