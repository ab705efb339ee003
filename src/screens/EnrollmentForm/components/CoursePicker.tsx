import { useState } from "react";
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

interface CoursePickerProps {
  academyId: string;
  initialCourseId: string | undefined;
  sheet: ReturnType<typeof useSheet>;
  onSelect: (course: Schemas["Course"]) => void;
}

export function CoursePicker({ academyId, initialCourseId, sheet, onSelect }: CoursePickerProps) {
  const { t } = useTranslation();
  const { data: academy, error, refetch } = useAcademy(academyId);
  const [selectedCourseId, setSelectedCourseId] = useState(initialCourseId);
  const selectedCourse = academy?.courses.find(({ id }) => id === selectedCourseId);
  const title = t("family.enrollment.chooseCourse");

  function selectCourse(course: Schemas["Course"]) {
    setSelectedCourseId(course.id);
    onSelect(course);
  }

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
      <LinkRow
        icon="pricetags-outline"
        label={selectedCourse?.name ?? title}
        onPress={sheet.open}
      />
      <CourseSheet
        title={title}
        courses={academy.courses}
        selectedCourseId={selectedCourse?.id}
        onSelect={selectCourse}
        {...sheet.props}
      />
    </>
  );
}
