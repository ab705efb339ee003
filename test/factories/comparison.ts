import type { Schemas } from "../../src/api/types";
import type { ComparisonEntry } from "../../src/state/comparison";
import { resolveColumn, type ComparisonColumn } from "../../src/utils/comparison/columns";

export function buildComparisonEntry(
  academy: Schemas["Academy"],
  overrides: Partial<ComparisonEntry> = {},
): ComparisonEntry {
  const courseId = academy.price?.course.id ?? null;
  return {
    academyId: academy.id,
    courseId,
    hours: null,
    coveredHours: null,
    quotedFeeKRW: null,
    addedExtras: [],
    ...overrides,
  };
}

export function buildComparisonColumn(
  academy: Schemas["Academy"],
  overrides?: Partial<ComparisonEntry>,
): ComparisonColumn {
  const column = resolveColumn({
    entry: buildComparisonEntry(academy, overrides),
    listing: { academy, fetchedAtMs: 0 },
  });
  if (!column) throw new Error(`resolveColumn returned null for academy ${academy.id}`);
  return column;
}
