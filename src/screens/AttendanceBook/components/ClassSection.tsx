import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { ExpandableList } from "../../../components/ui/ExpandableList";
import { Section } from "../../../components/ui/Section";
import { useToday } from "../../../hooks/time/useToday";
import type { BookSection } from "../../../utils/attendance/book";
import { formatTimeOfDay } from "../../../utils/dates";
import { StudentRow } from "./StudentRow";

const PAGE_SIZE = 20;

interface ClassSectionProps {
  date: string;
  section: BookSection;
  onStudentPress: (rosterEntryId: string) => void;
}

export function ClassSection({ date, section, onStudentPress }: ClassSectionProps) {
  const { t } = useTranslation();
  const isToday = date === useToday();
  const { scheduledClass, isScheduled, rows } = section;
  const title = scheduledClass
    ? `${scheduledClass.name} · ${formatTimeOfDay(scheduledClass.start)}`
    : t(isScheduled ? "attendance.book.scheduledSection" : "attendance.book.unscheduledSection");

  return (
    <Section title={title}>
      <Card variant="list">
        <ExpandableList
          items={rows}
          pageSize={PAGE_SIZE}
          renderItem={(row) => (
            <StudentRow
              key={row.id}
              row={row}
              isToday={isToday}
              onPress={() => onStudentPress(row.id)}
            />
          )}
        />
      </Card>
    </Section>
  );
}
