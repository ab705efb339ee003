import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StackScreen } from "../../components/layout/StackScreen";
import { IconButton } from "../../components/ui/IconButton";
import { TextButton } from "../../components/ui/TextButton";
import { useAttendanceBook } from "../../hooks/api/useAttendanceBook";
import { useAttendanceDate } from "../../hooks/time/useAttendanceDate";
import type { ScreenProps } from "../../types/navigation";
import { BookList } from "./components/BookList";
import { DayStepper } from "./components/DayStepper";

export function AttendanceBookScreen({ navigation }: ScreenProps<"AttendanceBook">) {
  const { t } = useTranslation();
  const today = useAttendanceDate();
  const [selectedDate, setSelectedDate] = useState<string>();
  const date = selectedDate ?? today;
  const query = useAttendanceBook(date);

  return (
    <StackScreen
      title={t("attendance.book.title")}
      actions={
        <>
          {date !== today && (
            <TextButton
              label={t("attendance.book.today")}
              onPress={() => setSelectedDate(undefined)}
            />
          )}
          <IconButton
            icon="hand-left-outline"
            label={t("absenceReports.list.title")}
            onPress={() => navigation.navigate("AbsenceReportList")}
          />
        </>
      }
    >
      <BookList query={query} header={<DayStepper date={date} onChange={setSelectedDate} />} />
    </StackScreen>
  );
}
