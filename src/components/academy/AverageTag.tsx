import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { compareWithAverage } from "../../utils/directory/courses";
import { formatSignedPercent } from "../../utils/money";
import { Tag } from "../ui/Tag";

export const TONES_BY_POSITION = {
  lower: "success",
  similar: "primary",
  higher: "accent",
} as const;

/** From this ratio on, a multiple reads better than a percentage. */
const MIN_MULTIPLE_RATIO = 2;

/** Places a price against its area's average. Renders nothing for an area with no average. */
export function AverageTag({ price }: { price: Schemas["AcademyPrice"] }) {
  const { t } = useTranslation();
  const { course, average, subject } = price;
  if (!average) return null;

  const { position, percent } = compareWithAverage(course.monthlyTotalKRW, average.averageKRW);
  const ratio = course.monthlyTotalKRW / average.averageKRW;

  function formatLabel(): string {
    // Fees differ widely by subject, so a difference from the average of all of them says so.
    if (subject === null && position !== "similar") {
      return t("search.average.allSubjects", { difference: formatSignedPercent(ratio - 1) });
    }
    if (ratio >= MIN_MULTIPLE_RATIO)
      return t("search.average.multiple", { ratio: Number(ratio.toFixed(1)) });
    return t(`search.average.${position}`, { percent });
  }

  return <Tag tone={TONES_BY_POSITION[position]} label={formatLabel()} />;
}
