import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { hasOverlap, type ClassSchedule } from "../../utils/listing/classSchedules";
import { shiftEndTime } from "../../utils/shiftEndTime";
import { FormField } from "../forms/FormField";
import { TimeField } from "../forms/TimeField";
import { Column, Row } from "../ui/Flex";
import { TextButton } from "../ui/TextButton";
import { WeekdaysField } from "./WeekdaysField";

interface ScheduleValues {
  schedules: ClassSchedule[];
}

interface ScheduleFieldsProps {
  index: number;
  onRemove?: () => void;
}

/** Edits one of the `schedules` of the surrounding FormProvider. */
export function ScheduleFields({ index, onRemove }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<ScheduleValues>();
  const styles = useStyles();

  function changeStart(start: string) {
    const end = shiftEndTime(getValues(`schedules.${index}`), start);
    setValue(`schedules.${index}.start`, start, { shouldDirty: true });
    setValue(`schedules.${index}.end`, end, { shouldDirty: true, shouldValidate: true });
  }

  function validateEnd(end: string, { schedules }: ScheduleValues) {
    const schedule = schedules[index];
    if (!schedule || end <= schedule.start) return t("listing.timetable.endBeforeStart");
    const isOverlapping = schedules.slice(0, index).some((other) => hasOverlap(schedule, other));
    return isOverlapping ? t("listing.timetable.overlap") : undefined;
  }

  return (
    <Column gap="sm" style={styles.schedule}>
      <FormField control={control} name={`schedules.${index}.weekdays`} isRequired>
        {(field) => <WeekdaysField label={t("listing.timetable.weekdays")} {...field} />}
      </FormField>
      <Row gap="sm" align="flex-start">
        <Column fill>
          <FormField control={control} name={`schedules.${index}.start`}>
            {(field) => (
              <TimeField label={t("listing.timetable.start")} {...field} onChange={changeStart} />
            )}
          </FormField>
        </Column>
        <Column fill>
          <FormField control={control} name={`schedules.${index}.end`} validate={validateEnd}>
            {(field) => <TimeField label={t("listing.timetable.end")} {...field} />}
          </FormField>
        </Column>
      </Row>
      {onRemove && (
        <TextButton
          icon="trash-outline"
          color="textMuted"
          label={t("listing.timetable.removeSchedule")}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  schedule: { paddingTop: SPACE.lg, borderTopWidth: 1, borderTopColor: colors.neutralSoft },
  removeButton: { alignSelf: "flex-end", marginVertical: -SPACE.sm },
}));
