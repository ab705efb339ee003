import { useTranslation } from "react-i18next";
import { formatDate, shiftMonth } from "../../utils/dates";
import { Row } from "./Flex";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const STEPS = {
  month: {
    monthCount: 1,
    style: "yearMonth",
    previous: "forms.previousMonth",
    next: "forms.nextMonth",
  },
  year: { monthCount: 12, style: "year", previous: "forms.previousYear", next: "forms.nextYear" },
} as const;

interface PeriodStepperProps {
  /** YYYY-MM. */
  month: string;
  onChange: (month: string) => void;
  unit?: keyof typeof STEPS;
  /** The latest month that the next button reaches. */
  maxMonth?: string;
}

export function PeriodStepper({ month, onChange, unit = "month", maxMonth }: PeriodStepperProps) {
  const { t } = useTranslation();
  const step = STEPS[unit];
  const nextMonth = shiftMonth(month, step.monthCount);
  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        label={t(step.previous)}
        onPress={() => onChange(shiftMonth(month, -step.monthCount))}
      />
      <Text aria-live="polite" variant="heading">
        {formatDate(month, step.style)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t(step.next)}
        disabled={maxMonth !== undefined && nextMonth > maxMonth}
        onPress={() => onChange(nextMonth)}
      />
    </Row>
  );
}
