import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { compareWithAverage } from "../../utils/courses";
import { Tag } from "../ui/Tag";

const TONES_BY_POSITION = { lower: "success", similar: "primary", higher: "accent" } as const;

/** Places a price against its area's average. Renders nothing for an area with no average. */
export function AverageTag({ price: { course, average } }: { price: Schemas["AcademyPrice"] }) {
  const { t } = useTranslation();
  if (!average) return null;

  const { position, percent } = compareWithAverage(course.monthlyTotalKRW, average.averageKRW);
  return (
    <Tag tone={TONES_BY_POSITION[position]} label={t(`search.average.${position}`, { percent })} />
  );
}
