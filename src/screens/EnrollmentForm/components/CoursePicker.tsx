import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../../api/errors";
import type { Schemas } from "../../../api/types";
import { CourseSheet } from "../../../components/academy/CourseSheet";
import { Skeleton, SkeletonBlock } from "../../../components/skeletons/Skeleton";
import { Footnote } from "../../../components/ui/Footnote";
import { LinkRow } from "../../../components/ui/LinkRow";
import { MIN_TOUCH_SIZE, RADIUS } from "../../../constants/theme";
import { useAcademy } from "../../../hooks/api/useAcademies";
import type { useSheet } from "../../../hooks/useSheet";
import type { EnrollmentValues } from "../enrollmentValues";

interface CoursePickerProps {
  title: string;
  academyId: string;
  sheet: ReturnType<typeof useSheet>;
  onSelect: (course: Schemas["Course"], academy: Schemas["Academy"]) => void;
}

export function CoursePicker({ title, academyId, sheet, onSelect }: CoursePickerProps) {
  const { t } = useTranslation();
  const { data: academy, error, refetch } = useAcademy(academyId);
  const { control } = useFormContext<EnrollmentValues>();
  const [courseId, courseName] = useWatch({ control, name: ["courseId", "courseName"] });

  if (!academy) {
    if (error) return <LinkRow icon="refresh" label={getErrorMessage(error)} onPress={refetch} />;
    return (
      <Skeleton>
        <SkeletonBlock height={MIN_TOUCH_SIZE} radius={RADIUS.input} />
      </Skeleton>
    );
  }
  if (academy.courses.length === 0) return <Footnote>{t("family.enrollment.noCourses")}</Footnote>;

  return (
    <>
      <LinkRow icon="pricetags-outline" label={courseName ?? title} onPress={sheet.open} />
      <CourseSheet
        title={title}
        courses={academy.courses}
        selectedCourseId={courseId ?? undefined}
        onSelect={(course) => onSelect(course, academy)}
        {...sheet.props}
      />
    </>
  );
}
