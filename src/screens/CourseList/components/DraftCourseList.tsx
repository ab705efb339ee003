import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "../../../components/forms/SearchField";
import { StaleDataBanner } from "../../../components/layout/StaleDataBanner";
import { VirtualList } from "../../../components/layout/VirtualList";
import { Banner } from "../../../components/ui/Banner";
import { EmptyState } from "../../../components/ui/EmptyState";
import { Footnote } from "../../../components/ui/Footnote";
import { useListing } from "../../../hooks/api/useListing";
import { filterCourses } from "../../../utils/directory/courses";
import type { DraftCourse } from "../../../utils/listing/courseDraft";
import { DraftCourseCard } from "./DraftCourseCard";

const MIN_SEARCHABLE_COURSE_COUNT = 8;

interface DraftCourseListProps {
  courses: DraftCourse[];
  /** Whether the stored courses come from public data. */
  isImported: boolean;
  onEdit: (course: DraftCourse) => void;
  onRevert: (course: DraftCourse) => void;
}

export function DraftCourseList({ courses, isImported, onEdit, onRevert }: DraftCourseListProps) {
  const { t } = useTranslation();
  const query = useListing();
  const [nameQuery, setNameQuery] = useState("");

  return (
    <VirtualList
      items={filterCourses(courses, nameQuery)}
      onRefresh={query.refetch}
      renderItem={(course) => (
        <DraftCourseCard
          course={course}
          onEdit={() => onEdit(course)}
          onRevert={() => onRevert(course)}
        />
      )}
      header={
        <>
          <StaleDataBanner query={query} />
          {isImported && (
            <Banner
              icon="cloud-download-outline"
              tone="primary"
              message={t("listing.courses.importedTitle")}
              caption={t("listing.courses.importedMessage")}
            />
          )}
          {courses.length > 0 && <Footnote>{t("listing.courses.registrationNote")}</Footnote>}
          {(courses.length >= MIN_SEARCHABLE_COURSE_COUNT || nameQuery !== "") && (
            <SearchField
              label={t("listing.courses.search")}
              value={nameQuery}
              onChange={setNameQuery}
            />
          )}
        </>
      }
      emptyState={
        courses.length === 0 ? (
          <EmptyState
            title={t("listing.courses.emptyTitle")}
            message={t("listing.courses.emptyMessage")}
          />
        ) : (
          <EmptyState title={t("listing.courses.noMatch")} />
        )
      }
    />
  );
}
