import { useTranslation } from "react-i18next";
import { formatDate } from "../../utils/dates";
import type { TrendPoint } from "../../utils/grades/scores";
import { LineChart } from "../charts/LineChart";
import { Column } from "../ui/Flex";
import { Footnote } from "../ui/Footnote";

export function TrendChart({
  points,
  highlightedGradeId,
}: {
  points: TrendPoint[];
  highlightedGradeId: string;
}) {
  const { t } = useTranslation();
  const descriptions = points.map(({ date, percent }) =>
    t("grades.trend.point", { date: formatDate(date, "monthDay"), percent }),
  );
  return (
    <Column gap="sm">
      <LineChart
        description={descriptions.join(", ")}
        highlightedKey={highlightedGradeId}
        points={points.map(({ id, date, percent }) => ({
          key: id,
          value: percent,
          label: formatDate(date, "numericMonthDay"),
        }))}
      />
      {points.some(({ max }) => max !== 100) && <Footnote>{t("grades.trend.scaled")}</Footnote>}
    </Column>
  );
}
