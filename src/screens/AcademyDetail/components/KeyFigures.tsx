import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { Card } from "../../../components/ui/Card";
import { StatisticRow } from "../../../components/ui/StatisticRow";
import { SPACE } from "../../../constants/theme";
import { useToday } from "../../../hooks/time/useToday";
import { countYearsOpen } from "../../../utils/directory/academyText";
import { formatNumber } from "../../../utils/money";

/** The registered figures that are known. Renders nothing when none is. */
export function KeyFigures({ academy }: { academy: Schemas["Academy"] }) {
  const { t } = useTranslation();
  const today = useToday();
  const { openedOn } = academy;
  const counts = [
    { name: "capacity", count: academy.capacity },
    // The director's own list is newer than the registered count.
    { name: "instructors", count: academy.instructors.length || academy.instructorCount },
    { name: "courses", count: academy.courses.length },
  ] as const;
  const statistics = counts.flatMap<{ label: string; value: string }>(({ name, count }) => {
    if (!count) return [];
    const value = t(`academyDetail.figures.${name}.value`, { amount: formatNumber(count) });
    return { label: t(`academyDetail.figures.${name}.label`, { count }), value };
  });
  if (openedOn && academy.status === "open") {
    const count = countYearsOpen(openedOn, today);
    statistics.unshift({
      label: t("academyDetail.figures.openedIn", { year: openedOn.slice(0, 4) }),
      value: t(count === 0 ? "academyDetail.figures.firstYear" : "academyDetail.figures.years", {
        count,
      }),
    });
  }
  if (statistics.length === 0) return null;

  return (
    <Card style={styles.card}>
      <StatisticRow statistics={statistics} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.xs, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.md },
});
