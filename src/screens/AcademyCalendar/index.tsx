import { useTranslation } from "react-i18next";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { HeroCardShape, ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Row } from "../../components/ui/Flex";
import { PeriodStepper } from "../../components/ui/PeriodStepper";
import { TextButton } from "../../components/ui/TextButton";
import { useAcademyCalendar } from "../../hooks/api/useAcademyCalendar";
import { useToday } from "../../hooks/time/useToday";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { useRecordSheet } from "../../hooks/useRecordSheet";
import type { ScreenProps } from "../../types/navigation";
import { CalendarCard } from "./components/CalendarCard";
import { ClosureSheet } from "./components/ClosureSheet";
import { DaySchedule } from "./components/DaySchedule";
import { MakeUpSheet } from "./components/MakeUpSheet";

const SKELETON = (
  <>
    <HeroCardShape bodyHeight={260} />
    <ListCardShape rowCount={2} />
  </>
);

export function AcademyCalendarScreen({ route, navigation }: ScreenProps<"AcademyCalendar">) {
  const { t } = useTranslation();
  const today = useToday();
  const date = route.params?.date ?? today;
  const month = date.slice(0, 7);
  const query = useAcademyCalendar(month);
  const canEdit = useCurrentAcademy().hasPermission("manageCalendar");
  const closureSheet = useRecordSheet<string>();
  const makeUpSheet = useRecordSheet<string>();
  const selectDate = (selectedDate: string) => navigation.setParams({ date: selectedDate });

  return (
    <StackScreen
      title={t("classCalendar.title")}
      actions={
        date !== today && (
          <TextButton label={t("attendance.book.today")} onPress={() => selectDate(today)} />
        )
      }
      footer={
        canEdit ? (
          <Row gap="sm">
            <Button
              fill
              variant="dashed"
              label={t("classCalendar.makeUp.title")}
              onPress={() => makeUpSheet.open(date)}
            />
            <Button
              fill
              label={t("classCalendar.closure.title")}
              onPress={() => closureSheet.open(date)}
            />
          </Row>
        ) : undefined
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <PeriodStepper
          month={month}
          onChange={(nextMonth) =>
            selectDate(today.startsWith(nextMonth) ? today : `${nextMonth}-01`)
          }
        />
        <QueryContent query={query} skeleton={SKELETON}>
          {(calendar) => (
            <>
              {!calendar.hasHolidayData && (
                <Banner
                  icon="alert-circle-outline"
                  tone="warning"
                  message={t("classCalendar.noHolidayData")}
                />
              )}
              <CalendarCard calendar={calendar} selectedDate={date} onSelectDate={selectDate} />
              <DaySchedule calendar={calendar} date={date} canEdit={canEdit} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
      {closureSheet.record && (
        <ClosureSheet
          key={`closure ${closureSheet.key}`}
          date={closureSheet.record}
          {...closureSheet.props}
        />
      )}
      {makeUpSheet.record && (
        <MakeUpSheet
          key={`makeUp ${makeUpSheet.key}`}
          date={makeUpSheet.record}
          {...makeUpSheet.props}
        />
      )}
    </StackScreen>
  );
}
