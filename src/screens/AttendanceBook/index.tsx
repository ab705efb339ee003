import { useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { TextButton } from "../../components/ui/TextButton";
import { useAttendanceBook } from "../../hooks/api/useAttendanceBook";
import { useToday } from "../../hooks/time/useToday";
import { BookContent } from "./components/BookContent";
import { ClosureCard } from "./components/ClosureCard";
import { DayStepper } from "./components/DayStepper";

export function AttendanceBookScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [date, setDate] = useState(today);
  const query = useAttendanceBook(date);

  return (
    <StackScreen
      title={t("attendance.book.title")}
      actions={
        date !== today && (
          <TextButton label={t("attendance.book.today")} onPress={() => setDate(today)} />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <DayStepper date={date} onChange={setDate} />
        <QueryContent query={query} skeleton={<ListCardShape rowCount={7} />}>
          {(book) => (
            <>
              <ClosureCard book={book} />
              <BookContent book={book} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
