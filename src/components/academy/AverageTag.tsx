import type { Schemas } from "../../api/types";
import { classifyDifference } from "../../utils/directory/courses";
import { formatPriceComparison } from "../../utils/directory/priceText";
import { Tag } from "../ui/Tag";

export const TONES_BY_POSITION = {
  lower: "success",
  similar: "primary",
  higher: "accent",
} as const;

/** Places a price against its area's average. Renders nothing for an area with no average. */
export function AverageTag({ price: { comparison, subject } }: { price: Schemas["AcademyPrice"] }) {
  if (!comparison) return null;
  const { differencePercent } = comparison;
  const tone =
    differencePercent === null
      ? "warning"
      : TONES_BY_POSITION[classifyDifference(differencePercent)];
  return <Tag tone={tone} label={formatPriceComparison(comparison, subject)} />;
}
