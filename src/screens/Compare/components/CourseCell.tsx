import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CourseSheet } from "../../../components/academy/CourseSheet";
import { Icon } from "../../../components/ui/Icon";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { useSheet } from "../../../hooks/useSheet";
import { switchComparedCourse } from "../../../state/comparisonActions";
import type { ComparisonColumn } from "../../../utils/comparison/columns";

export function CourseCell({ column }: { column: ComparisonColumn }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { course, courses } = column;
  const courseName = course?.name ?? t("search.card.undisclosed");
  const hasOtherCourses = courses.some(({ id }) => id !== course?.id);

  if (!hasOtherCourses) {
    return (
      <Text
        variant="tag"
        weight="regular"
        color="textMuted"
        align="center"
        numberOfLines={3}
        style={styles.inset}
      >
        {courseName}
      </Text>
    );
  }

  return (
    <>
      <Touchable
        aria-label={t("compare.course.label", { name: column.academyName, course: courseName })}
        onPress={sheet.open}
        style={[styles.button, styles.inset]}
      >
        <Text variant="tag" color="primaryText" align="center" numberOfLines={3}>
          {courseName}
        </Text>
        <Icon name="chevron-down" size={12} color="primaryText" />
      </Touchable>
      <CourseSheet
        {...sheet.props}
        title={t("compare.course.title")}
        courses={courses}
        selectedCourseId={course?.id}
        onSelect={(selectedCourse) => switchComparedCourse(column, selectedCourse)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: 2, paddingHorizontal: 3 },
  inset: { margin: 2 },
});
