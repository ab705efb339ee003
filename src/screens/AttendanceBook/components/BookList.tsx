import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { getUsableData } from "../../../cache/getUsableData";
import { StudentDaySheet } from "../../../components/attendance/StudentDaySheet";
import { SearchField } from "../../../components/forms/SearchField";
import { QueryFallback } from "../../../components/layout/QueryFallback";
import { StaleDataBanner } from "../../../components/layout/StaleDataBanner";
import { VirtualSectionList } from "../../../components/layout/VirtualSectionList";
import { ListCardShape } from "../../../components/skeletons/SkeletonShapes";
import { Banner } from "../../../components/ui/Banner";
import { Column } from "../../../components/ui/Flex";
import { useAttendanceDate } from "../../../hooks/time/useAttendanceDate";
import { useRecordSheet } from "../../../hooks/useRecordSheet";
import { useStudentNames } from "../../../hooks/useStudentNames";
import {
  filterBookEntries,
  groupEntriesBySession,
  type BookFilter,
} from "../../../utils/attendance/book";
import { getClosureReason } from "../../../utils/attendance/closures";
import { formatClassName } from "../../../utils/attendance/text";
import { formatTimeOfDay } from "../../../utils/dates";
import { matchesName } from "../../../utils/names";
import { BookFilters } from "./BookFilters";
import { EmptyBook } from "./EmptyBook";
import { StudentRow } from "./StudentRow";

interface BookListProps {
  query: UseQueryResult<Schemas["AttendanceBook"]>;
  header: ReactNode;
}

export function BookList({ query, header }: BookListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAttendanceDate();
  const { formatStudentName } = useStudentNames();
  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState<BookFilter>("all");
  const studentSheet = useRecordSheet<string>();

  const book = getUsableData(query);
  const entries = book?.entries ?? [];
  const matchingEntries = entries.filter(({ name }) => matchesName(name, searchText));
  const bookSessions = book?.classSessions ?? [];
  const listEntries = (bookFilter: BookFilter) =>
    filterBookEntries(bookSessions, matchingEntries, bookFilter);
  const sections = groupEntriesBySession(bookSessions, listEntries(filter)).map(
    ({ classSession, rows }) => ({ ...getSectionHeading(classSession), items: rows }),
  );
  const selectedEntry = entries.find(({ id }) => id === studentSheet.record);
  const selectedRow = selectedEntry && {
    ...selectedEntry,
    name: formatStudentName(selectedEntry.id, selectedEntry.name),
  };

  function getSectionHeading(classSession: Schemas["ClassSession"] | undefined) {
    if (!classSession) return { id: "unscheduled", title: t("attendance.book.unscheduledSection") };
    const { id, date, className, start, isAllDay } = classSession;
    return {
      id,
      title: isAllDay ? formatClassName(classSession) : `${className} · ${formatTimeOfDay(start)}`,
      action: {
        label: t("rollCall.title"),
        onPress: () => navigation.navigate("RollCall", { date, classSessionId: id }),
      },
    };
  }

  function openCalendar({ id, name }: Schemas["AttendanceBookEntry"]) {
    studentSheet.close();
    navigation.navigate("StudentAttendance", { rosterEntryId: id, studentName: name });
  }

  return (
    <>
      <VirtualSectionList
        sections={sections}
        renderItem={({ entry, status }) => (
          <StudentRow
            {...entry}
            displayName={formatStudentName(entry.id, entry.name)}
            status={status}
            isToday={book?.date === today}
            onPress={studentSheet.open}
          />
        )}
        header={
          <>
            {header}
            {book && <StaleDataBanner query={query} />}
            {book?.isClosed && (
              <Banner
                icon="moon-outline"
                message={t("attendance.book.closure")}
                caption={getClosureReason(book)}
              />
            )}
            {entries.length > 0 && (
              <Column gap="xs">
                <SearchField
                  label={t("attendance.book.searchLabel")}
                  value={searchText}
                  onChange={setSearchText}
                />
                <BookFilters
                  countEntries={(bookFilter) => listEntries(bookFilter).length}
                  value={filter}
                  onChange={setFilter}
                />
              </Column>
            )}
          </>
        }
        emptyState={
          book ? (
            <EmptyBook hasStudents={entries.length > 0} />
          ) : (
            <QueryFallback query={query} skeleton={<ListCardShape rowCount={7} />} />
          )
        }
        onRefresh={query.refetch}
      />
      {book && selectedRow && (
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
    </>
  );
}
