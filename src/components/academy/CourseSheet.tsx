import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { filterCourses } from "../../utils/directory/courses";
import { SearchField } from "../forms/SearchField";
import { Sheet, type SheetProps } from "../overlays/Sheet";
import { ExpandableList } from "../ui/ExpandableList";
import { Column } from "../ui/Flex";
import { Footnote } from "../ui/Footnote";
import { CourseRow } from "./CourseRow";

// A large academy registers several hundred courses.
const COURSES_PER_PAGE = 30;
const MIN_SEARCHABLE_COURSE_COUNT = 10;

interface CourseListProps {
  courses: Schemas["Course"][];
  selectedCourseId: string | undefined;
  onSelect: (course: Schemas["Course"]) => void;
}

type CourseSheetProps = CourseListProps & Pick<SheetProps, "isOpen" | "onClose" | "title">;

/** Lists an academy's courses, and closes when one is chosen. */
export function CourseSheet({ isOpen, onClose, title, onSelect, ...listProps }: CourseSheetProps) {
  function selectCourse(course: Schemas["Course"]) {
    onClose();
    onSelect(course);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <CourseList onSelect={selectCourse} {...listProps} />
    </Sheet>
  );
}

function CourseList({ courses, selectedCourseId, onSelect }: CourseListProps) {
  const { t } = useTranslation();
  const [nameQuery, setNameQuery] = useState("");
  // A paged list starts with the course that was selected on opening, which it might otherwise omit.
  const [pinnedCourseId] = useState(
    courses.length > COURSES_PER_PAGE ? selectedCourseId : undefined,
  );
  const matches = filterCourses(courses, nameQuery, pinnedCourseId);

  return (
    <Column gap="sm">
      {courses.length >= MIN_SEARCHABLE_COURSE_COUNT && (
        <SearchField
          label={t("academyDetail.courseSearch")}
          value={nameQuery}
          onChange={setNameQuery}
        />
      )}
      <Column role="radiogroup" aria-label={t("compare.rows.course")}>
        <ExpandableList
          items={matches}
          pageSize={COURSES_PER_PAGE}
          renderItem={(course) => (
            <CourseRow
              key={course.id}
              course={course}
              isSelected={course.id === selectedCourseId}
              onPress={() => onSelect(course)}
            />
          )}
        />
      </Column>
      {matches.length === 0 && <Footnote>{t("academyDetail.noMatchingCourse")}</Footnote>}
    </Column>
  );
}
