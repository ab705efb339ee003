import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Section } from "../../../components/ui/Section";
import { Text } from "../../../components/ui/Text";
import { RADIUS, SPACE } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";
import { formatWeekday, MONDAY_TO_SUNDAY } from "../../../utils/dates";

export function TimetableSection({ slots }: { slots: Schemas["TimetableSlot"][] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const days = MONDAY_TO_SUNDAY.map((weekday) => ({
    weekday,
    slots: slots.filter((slot) => slot.weekday === weekday),
  })).filter((day) => day.slots.length > 0);

  return (
    <Section title={t("academyDetail.sections.timetable")}>
      <Card variant="list">
        {days.map((day, index) => (
          <Row key={day.weekday} gap="md" style={[styles.day, index > 0 && styles.divided]}>
            <Column align="center" justify="center" style={styles.weekday}>
              <Text variant="secondary" weight="bold" color="primaryText">
                {formatWeekday(day.weekday)}
              </Text>
            </Column>
            <Column fill gap="xs">
              {day.slots.map((slot) => (
                <Row key={slot.id} accessible gap="sm" align="flex-start" justify="space-between">
                  <Text variant="secondary" weight="semiBold">
                    {slot.className}
                  </Text>
                  <Text variant="secondary" color="textMuted" isTabular style={styles.time}>
                    {slot.start}–{slot.end}
                  </Text>
                </Row>
              ))}
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  day: { paddingVertical: SPACE.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.neutralSoft },
  weekday: {
    minWidth: 40,
    minHeight: 40,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.input,
    backgroundColor: colors.primarySoft,
  },
  time: { flexShrink: 0 },
}));
