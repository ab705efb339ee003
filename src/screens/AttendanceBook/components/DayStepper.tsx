import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DateSheet } from "../../../components/forms/DateSheet";
import { Row } from "../../../components/ui/Flex";
import { Icon } from "../../../components/ui/Icon";
import { IconButton } from "../../../components/ui/IconButton";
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
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t("attendance.book.previousDay")}
        onPress={() => onChange(shiftDate(date, -1))}
      />
      <Touchable onPress={sheet.open} style={styles.date}>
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
      <DateSheet
        title={t("attendance.book.chooseDate")}
        value={date}
        onChange={onChange}
        {...sheet.props}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ date: { flex: 1 } });
