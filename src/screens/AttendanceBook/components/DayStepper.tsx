import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Sheet } from "../../../components/overlays/Sheet";
import { Row } from "../../../components/ui/Flex";
import { Icon } from "../../../components/ui/Icon";
import { IconButton } from "../../../components/ui/IconButton";
import { MonthCalendar } from "../../../components/ui/MonthCalendar";
import { PeriodStepper } from "../../../components/ui/PeriodStepper";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { useSheet } from "../../../hooks/useSheet";
import { formatDate, shiftDate } from "../../../utils/dates";

interface DayStepperProps {
  date: string;
  onChange: (date: string) => void;
}

export function DayStepper({ date, onChange }: DayStepperProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const month = date.slice(0, 7);
  const [visibleMonth, setVisibleMonth] = useState(month);

  function openCalendar() {
    setVisibleMonth(month);
    sheet.open();
  }

  function selectDate(selectedDate: string) {
    onChange(selectedDate);
    sheet.close();
  }

  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t("attendance.book.previousDay")}
        onPress={() => onChange(shiftDate(date, -1))}
      />
      <Touchable onPress={openCalendar} style={styles.date}>
        <Row gap="sm" justify="center">
          <Text aria-live="polite" variant="heading">
            {formatDate(date, "monthDayWeekday")}
          </Text>
          <Icon name="calendar-outline" size={17} color="textMuted" />
        </Row>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t("attendance.book.nextDay")}
        onPress={() => onChange(shiftDate(date, 1))}
      />
      <Sheet title={t("attendance.book.chooseDate")} {...sheet.props}>
        <PeriodStepper month={visibleMonth} onChange={setVisibleMonth} />
        <MonthCalendar month={visibleMonth} selectedDate={date} onSelectDate={selectDate} />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({ date: { flex: 1 } });
