import { t } from "i18next";
import { validateAmount } from "../../components/forms/validators";
import type { SearchFilters } from "../../utils/directory/searchCriteria";

const MAX_CAPACITY = 9999;

export type FilterErrors = Partial<Record<keyof SearchFilters, string>>;

export function validateFilters(filters: SearchFilters): FilterErrors {
  const minTuitionKRW = filters.minTuitionKRW ?? 0;
  const minCapacity = filters.minCapacity ?? 1;
  const isRangeInverted = minTuitionKRW > (filters.maxTuitionKRW ?? Infinity);
  const isCapacityValid = minCapacity >= 1 && minCapacity <= MAX_CAPACITY;
  return {
    minTuitionKRW: validateAmount(minTuitionKRW),
    maxTuitionKRW: isRangeInverted
      ? t("search.filters.invertedRange")
      : validateAmount(filters.maxTuitionKRW ?? 0),
    minCapacity: isCapacityValid
      ? undefined
      : t("search.filters.invalidCapacity", { max: MAX_CAPACITY }),
  };
}

export function areFiltersValid(filters: SearchFilters): boolean {
  return !Object.values(validateFilters(filters)).some(Boolean);
}
