import { useTranslation } from "react-i18next";
import type { PriceSelection } from "../../../api/academies";
import type { Schemas } from "../../../api/types";
import { CourseSheet } from "../../../components/academy/CourseSheet";
import { Card } from "../../../components/ui/Card";
import { Column } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { LinkRow } from "../../../components/ui/LinkRow";
import { useSheet } from "../../../hooks/useSheet";
import { CourseCost } from "./CourseCost";
import { SourceNote } from "./SourceNote";
import { UnknownPrice } from "./UnknownPrice";

export interface TuitionSectionProps {
  academy: Schemas["Academy"];
  course: Schemas["Course"] | null;
  priceSelection: PriceSelection | undefined;
  onSelectCourse: (courseId: string) => void;
}

export function TuitionSection({
  academy,
  course,
  priceSelection,
  onSelectCourse,
}: TuitionSectionProps) {
  const { t } = useTranslation();
  const courseSheet = useSheet();
  const { courses, price, courseSource } = academy;
  const otherCourseCount = course ? courses.length - 1 : courses.length;

  return (
    <Column gap="md">
      <Card variant="hero" gap="md">
        {course ? (
          // The average describes the representative course only.
          <CourseCost course={course} price={price?.course.id === course.id ? price : null} />
        ) : (
          <UnknownPrice academy={academy} priceSelection={priceSelection} />
        )}
        {otherCourseCount > 0 && (
          <LinkRow
            icon="list"
            label={t(course ? "academyDetail.otherCourses" : "academyDetail.allCourses", {
              count: otherCourseCount,
            })}
            onPress={courseSheet.open}
          />
        )}
      </Card>
      <Column gap="xs">
        {courseSource && courses.length > 0 && (
          <SourceNote source={courseSource} date={academy.courseSourceDate} />
        )}
        <Footnote>{t("search.accuracyNotice")}</Footnote>
      </Column>
      <CourseSheet
        {...courseSheet.props}
        title={t("academyDetail.coursesTitle", { count: courses.length })}
        courses={courses}
        selectedCourseId={course?.id}
        onSelect={({ id }) => onSelectCourse(id)}
      />
    </Column>
  );
}
