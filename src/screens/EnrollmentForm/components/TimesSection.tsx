import { useFieldArray, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../../api/fieldLimits";
import { DateField } from "../../../components/forms/DateField";
import { FormField } from "../../../components/forms/FormField";
import { TextField } from "../../../components/forms/TextField";
import { ScheduleFields } from "../../../components/listing/ScheduleFields";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { Footnote } from "../../../components/ui/Footnote";
import { Section } from "../../../components/ui/Section";
import { useFamilySchedule } from "../../../hooks/api/useFamilyPlanner";
import type { RootStackParamList } from "../../../types/navigation";
import { WEEKDAYS } from "../../../utils/dates";
import { isSameLink } from "../../../utils/family/fees";
import { groupSlots, type ClassSchedule } from "../../../utils/listing/classSchedules";
import { hasChangedTimes, type EnrollmentValues } from "../enrollmentValues";
import { PublishedTimesPicker } from "./PublishedTimesPicker";

const NEW_SCHEDULE: ClassSchedule = { weekdays: [], start: "16:00", end: "17:00" };
const MAX_SCHEDULE_COUNT = fieldLimits.updateEnrollment["schedule.slots"] / WEEKDAYS.length;

export function TimesSection({ params }: { params: RootStackParamList["EnrollmentForm"] }) {
  const { t } = useTranslation();
  const { control } = useFormContext<EnrollmentValues>();
  const academyId = useWatch({ control, name: "academyId" });
  const isLinked = useFamilySchedule().linkedSchedules.some((linked) =>
    isSameLink(linked, { childId: params.childId, academyId }),
  );

  return (
    <Section title={t("planner.times.title")}>
      <Card gap="md">
        <FormField control={control} name="escortNote">
          {(field) => (
            <TextField
              label={t("planner.times.escort")}
              placeholder={t("planner.times.escortPlaceholder")}
              maxLength={fieldLimits.updateEnrollment.escortNote}
              {...field}
            />
          )}
        </FormField>
        {isLinked ? (
          <Footnote icon="link">{t("planner.times.linked")}</Footnote>
        ) : (
          <TimeFields params={params} />
        )}
      </Card>
    </Section>
  );
}

function TimeFields({ params }: { params: RootStackParamList["EnrollmentForm"] }) {
  const { t } = useTranslation();
  const { control } = useFormContext<EnrollmentValues>();
  const { fields, append, remove, replace } = useFieldArray({ control, name: "schedules" });
  const [academyId, schedules] = useWatch({ control, name: ["academyId", "schedules"] });
  const isReplacingTimes =
    params.savedValues?.schedule !== undefined && hasChangedTimes(schedules, params);

  return (
    <>
      {fields.map(({ id }, index) => (
        <ScheduleFields key={id} index={index} onRemove={() => remove(index)} />
      ))}
      {isReplacingTimes && (
        <FormField control={control} name="scheduleFromDate">
          {({ value, onChange }) => (
            <DateField
              label={t("planner.times.fromDate")}
              hint={t("planner.times.fromDateHint")}
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
      )}
      {academyId !== null && (
        <PublishedTimesPicker
          academyId={academyId}
          onSelect={(slots) => replace(groupSlots(slots))}
        />
      )}
      {fields.length < MAX_SCHEDULE_COUNT && (
        <Button
          variant="dashed"
          icon="add"
          label={t("planner.times.add")}
          onPress={() => append(NEW_SCHEDULE, { shouldFocus: false })}
        />
      )}
    </>
  );
}
