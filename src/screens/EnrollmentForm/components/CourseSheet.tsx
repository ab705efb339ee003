import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { AmountListRow } from "../../../components/family/AmountListRow";
import { QueryContent } from "../../../components/layout/QueryContent";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { ListCardShape } from "../../../components/skeletons/SkeletonShapes";
import { Column } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { useAcademy } from "../../../hooks/useAcademies";
import { convertCourseToItems } from "../../../utils/enrollmentForms";

interface CourseSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  academyId: string;
  onSelect: (course: Schemas["Course"]) => void;
}

export function CourseSheet({ academyId, onSelect, ...sheetProps }: CourseSheetProps) {
  const { t } = useTranslation();
  const query = useAcademy(academyId);

  return (
    <Sheet title={t("family.enrollment.chooseCourse")} {...sheetProps}>
      <QueryContent query={query} skeleton={<ListCardShape rowCount={3} />}>
        {({ courses }) => (
          <Column>
            {courses.map((course) => (
              <AmountListRow
                key={course.id}
                title={course.name}
                caption={convertCourseToItems(course)
                  .map((item) => item.label)
                  .join(" + ")}
                amountKRW={course.monthlyTotalKRW}
                onPress={() => onSelect(course)}
              />
            ))}
            {courses.length === 0 && <Footnote>{t("family.enrollment.noCourses")}</Footnote>}
          </Column>
        )}
      </QueryContent>
    </Sheet>
  );
}
