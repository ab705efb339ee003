import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { StudentDaySheet } from "../../../components/attendance/StudentDaySheet";
import { SearchField } from "../../../components/forms/SearchField";
import { ChipSelect } from "../../../components/ui/ChipSelect";
import { EmptyState } from "../../../components/ui/EmptyState";
import { Column } from "../../../components/ui/Flex";
import { useNow } from "../../../hooks/time/useNow";
import { useRecordSheet } from "../../../hooks/useRecordSheet";
import {
  BOOK_FILTERS,
  filterBookRows,
  groupRowsByClass,
  listBookRows,
  type BookFilter,
  type BookRow,
} from "../../../utils/attendance/book";
import { matchesName } from "../../../utils/names";
import { ClassSection } from "./ClassSection";

export function BookContent({ book }: { book: Schemas["AttendanceBook"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState<BookFilter>("all");
  const studentSheet = useRecordSheet<string>();

  const rows = listBookRows(book, useNow());
  const matchingRows = rows.filter(({ name }) => matchesName(name, searchText));
  const sections = groupRowsByClass(filterBookRows(matchingRows, filter));
  const selectedRow = rows.find(({ id }) => id === studentSheet.record);

  function openCalendar({ id, name }: BookRow) {
    studentSheet.close();
    navigation.navigate("StudentAttendance", { rosterEntryId: id, studentName: name });
  }

  if (rows.length === 0) {
    return (
      <EmptyState
        title={t("attendance.book.emptyTitle")}
        message={t("attendance.book.emptyMessage")}
        action={{
          label: t("attendance.book.openRoster"),
          onPress: () => navigation.navigate("Roster"),
        }}
      />
    );
  }
  return (
    <Column gap="xs">
      <SearchField
        label={t("attendance.book.searchLabel")}
        value={searchText}
        onChange={setSearchText}
      />
      <ChipSelect
        layout="scroll"
        label={t("attendance.book.filterLabel")}
        options={BOOK_FILTERS.map((value) => ({
          value,
          label: t(`attendance.book.filter.${value}`, {
            count: filterBookRows(matchingRows, value).length,
          }),
        }))}
        value={filter}
        onChange={setFilter}
      />
      {sections.map((section) => (
        <ClassSection
          key={section.key}
          date={book.date}
          section={section}
          onStudentPress={studentSheet.open}
        />
      ))}
      {sections.length === 0 && <EmptyState title={t("attendance.book.noMatch")} />}
      {selectedRow && (
        <StudentDaySheet
          key={studentSheet.key}
          student={selectedRow}
          day={{ ...selectedRow, date: book.date }}
          action={{
            icon: "calendar-outline",
            label: t("attendance.book.openCalendar"),
            onPress: () => openCalendar(selectedRow),
          }}
          {...studentSheet.props}
        />
      )}
    </Column>
  );
}
