import { useTranslation } from "react-i18next";
import { EnrollmentChildSheet } from "../../../components/family/EnrollmentChildSheet";
import { useEnrollmentChildSheet } from "../../../components/family/useEnrollmentChildSheet";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { useAcademy } from "../../../hooks/api/useAcademies";
import type { EnrollmentDraft } from "../../../types/household";
import type { ComparisonColumn } from "../../../utils/comparison/columns";
import { createEnrollmentDraft } from "../../../utils/family/enrollmentDraft";
import { convertCourseToItems } from "../../../utils/family/enrollmentForms";

/** Offers to record each compared academy for a child, at the cost that its column shows. */
export function AddToChildSection({ columns }: { columns: ComparisonColumn[] }) {
  const { t } = useTranslation();
  const { canEnroll, chooseChild, sheet } = useEnrollmentChildSheet();
  const openColumns = columns.filter(({ isClosed }) => !isClosed);
  if (!canEnroll || openColumns.length === 0) return null;

  return (
    <Section title={t("academyDetail.enrollment.title")}>
      <Card variant="list">
        {openColumns.map((column) => (
          <AddToChildRow key={column.entry.academyId} column={column} onSelect={chooseChild} />
        ))}
      </Card>
      {sheet.record && <EnrollmentChildSheet draft={sheet.record} {...sheet.props} />}
    </Section>
  );
}

interface AddToChildRowProps {
  column: ComparisonColumn;
  onSelect: (draft: EnrollmentDraft) => Promise<void>;
}

function AddToChildRow({ column, onSelect }: AddToChildRowProps) {
  const { t } = useTranslation();
  const { entry, academyName, course, cost } = column;
  // Offline, a column can outlive the cached listing.
  const academy = useAcademy(entry.academyId).data ?? {
    id: entry.academyId,
    name: academyName,
    subjects: [],
    timetable: [],
  };
  const items = convertCourseToItems({
    monthlyFeeKRW: cost.feeKRW,
    extras: [...(course?.extras ?? []), ...entry.addedExtras],
    isRegular: course?.isRegular ?? true,
  });

  return (
    <ListRow
      leading={<IconTile icon="person-add" tone="success" size={40} />}
      title={academyName}
      aria-label={t("planner.addFromCompare", { academyName })}
      onPress={() => onSelect({ ...createEnrollmentDraft(academy, course), items })}
    />
  );
}
