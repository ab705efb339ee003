import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StackScreen } from "../../components/layout/StackScreen";
import { TextButton } from "../../components/ui/TextButton";
import { useAttendanceBook } from "../../hooks/api/useAttendanceBook";
import { useToday } from "../../hooks/time/useToday";
import { BookList } from "./components/BookList";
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
      <BookList query={query} header={<DayStepper date={date} onChange={setDate} />} />
    </StackScreen>
  );
}
