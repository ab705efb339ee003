import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { SectionFallback } from "../../../components/layout/SectionFallback";
import { ListCardShape } from "../../../components/skeletons/SkeletonShapes";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { useTodayAttendance } from "../../../hooks/api/useAttendance";
import { ClassRow } from "./ClassRow";

export function TodayClasses() {
  const { t } = useTranslation();
  const { query, childDays } = useTodayAttendance();

  return (
    <Section title={t("studentHome.todayClasses")}>
      {childDays ? (
        <ClassList childDays={childDays} />
      ) : (
        <SectionFallback query={query} skeleton={<ListCardShape rowCount={2} />} />
      )}
    </Section>
  );
}

function ClassList({ childDays }: { childDays: Schemas["ChildAttendanceDay"][] }) {
  const { t } = useTranslation();
  const rows = childDays
    .flatMap((day) => day.classes.map((scheduledClass) => ({ day, scheduledClass })))
    .sort((a, b) => a.scheduledClass.start.localeCompare(b.scheduledClass.start));
  const emptyReason = childDays.length > 0 ? "noClass" : "noAcademy";

  return (
    <Card variant="list">
      {rows.map((row, index) => (
        <ClassRow key={index} {...row} />
      ))}
      {rows.length === 0 && (
        <ListRow
          leading={<IconTile icon={emptyReason === "noClass" ? "sunny" : "school"} tone="accent" />}
          title={t(`studentHome.${emptyReason}.title`)}
          caption={t(`studentHome.${emptyReason}.message`)}
        />
      )}
    </Card>
  );
}
