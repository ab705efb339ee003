import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { CourseSheet } from "../../../components/academy/CourseSheet";
import { Card } from "../../../components/ui/Card";
import { Column } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { LinkRow } from "../../../components/ui/LinkRow";
import { Text } from "../../../components/ui/Text";
import { useSheet } from "../../../hooks/useSheet";
import { CourseCost } from "./CourseCost";
import { SourceNote } from "./SourceNote";

export interface TuitionSectionProps {
  academy: Schemas["Academy"];
  course: Schemas["Course"] | null;
  onSelectCourse: (courseId: string) => void;
}

export function TuitionSection({ academy, course, onSelectCourse }: TuitionSectionProps) {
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
          <Column gap="xs">
            <Text variant="title">{t("search.card.undisclosed")}</Text>
            <Text variant="secondary" color="textMuted">
              {t(
                courses.length > 0
                  ? "academyDetail.noRegularCourseMessage"
                  : "academyDetail.undisclosedMessage",
              )}
            </Text>
          </Column>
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
