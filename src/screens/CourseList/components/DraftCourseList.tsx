import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { SearchField } from "../../../components/forms/SearchField";
import { StaleDataBanner } from "../../../components/layout/StaleDataBanner";
import { useScrollProps } from "../../../components/layout/useScrollProps";
import { Banner } from "../../../components/ui/Banner";
import { EmptyState } from "../../../components/ui/EmptyState";
import { Column } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { SPACE } from "../../../constants/theme";
import { useListing } from "../../../hooks/useListing";
import type { DraftCourse } from "../../../utils/courseDraft";
import { filterCourses } from "../../../utils/courses";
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
  const scrollProps = useScrollProps(query.refetch);
  const [nameQuery, setNameQuery] = useState("");

  return (
    <FlatList
      {...scrollProps}
      data={filterCourses(courses, nameQuery)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <DraftCourseCard
            course={item}
            onEdit={() => onEdit(item)}
            onRevert={() => onRevert(item)}
          />
        </View>
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.item}>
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
        </Column>
      }
      ListEmptyComponent={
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

const styles = StyleSheet.create({ item: { paddingBottom: SPACE.md } });
