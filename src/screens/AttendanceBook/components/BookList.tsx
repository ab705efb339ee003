import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { getUsableData } from "../../../cache/getUsableData";
import { StudentDaySheet } from "../../../components/attendance/StudentDaySheet";
import { SearchField } from "../../../components/forms/SearchField";
import { QueryFallback } from "../../../components/layout/QueryFallback";
import { StaleDataBanner } from "../../../components/layout/StaleDataBanner";
import { VirtualSectionList } from "../../../components/layout/VirtualSectionList";
import { ListCardShape } from "../../../components/skeletons/SkeletonShapes";
import { Column } from "../../../components/ui/Flex";
import { useNow } from "../../../hooks/time/useNow";
import { useRecordSheet } from "../../../hooks/useRecordSheet";
import {
  filterBookRows,
  formatSectionTitle,
  groupRowsByClass,
  listBookRows,
  type BookFilter,
  type BookRow,
} from "../../../utils/attendance/book";
import { getSeoulDate } from "../../../utils/dates";
import { matchesName } from "../../../utils/names";
import { BookFilters } from "./BookFilters";
import { ClosureCard } from "./ClosureCard";
import { EmptyBook } from "./EmptyBook";
import { StudentRow } from "./StudentRow";

interface BookListProps {
  query: UseQueryResult<Schemas["AttendanceBook"]>;
  header: ReactNode;
}

export function BookList({ query, header }: BookListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState<BookFilter>("all");
  const studentSheet = useRecordSheet<string>();

  const book = getUsableData(query);
  const rows = useMemo(() => (book ? listBookRows(book, now) : []), [book, now]);
  const matchingRows = useMemo(
    () => rows.filter(({ name }) => matchesName(name, searchText)),
    [rows, searchText],
  );
  const sections = groupRowsByClass(filterBookRows(matchingRows, filter)).map((section) => ({
    id: section.key,
    title: formatSectionTitle(section),
    items: section.rows,
  }));
  const selectedRow = rows.find(({ id }) => id === studentSheet.record);
  const isToday = book?.date === getSeoulDate(now);

  function openCalendar({ id, name }: BookRow) {
    studentSheet.close();
    navigation.navigate("StudentAttendance", { rosterEntryId: id, studentName: name });
  }

  return (
    <>
      <VirtualSectionList
        sections={sections}
        renderItem={(row) => <StudentRow {...row} isToday={isToday} onPress={studentSheet.open} />}
        header={
          <>
            {header}
            {book && <StaleDataBanner query={query} />}
            {book && <ClosureCard book={book} />}
            {rows.length > 0 && (
              <Column gap="xs">
                <SearchField
                  label={t("attendance.book.searchLabel")}
                  value={searchText}
                  onChange={setSearchText}
                />
                <BookFilters rows={matchingRows} value={filter} onChange={setFilter} />
              </Column>
            )}
          </>
        }
        emptyState={
          book ? (
            <EmptyBook hasStudents={rows.length > 0} />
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
