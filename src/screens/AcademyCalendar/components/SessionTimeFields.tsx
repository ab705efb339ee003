import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { DateField } from "../../../components/forms/DateField";
import { FormField } from "../../../components/forms/FormField";
import { TimeField } from "../../../components/forms/TimeField";
import { Column, Row } from "../../../components/ui/Flex";
import { shiftEndTime } from "../../../utils/shiftEndTime";

type SessionTime = Pick<Schemas["ClassSession"], "date" | "start" | "end">;

/** Edits the `date`, `start` and `end` of the surrounding FormProvider. */
export function SessionTimeFields() {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<SessionTime>();
  const validateEnd = (end: string, { start }: SessionTime) =>
    end > start ? undefined : t("listing.timetable.endBeforeStart");

  function changeStart(start: string) {
    const end = shiftEndTime(getValues(), start);
    setValue("start", start, { shouldDirty: true });
    setValue("end", end, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <FormField control={control} name="date">
        {(field) => <DateField label={t("classCalendar.date")} {...field} />}
      </FormField>
      <Row gap="sm" align="flex-start">
        <Column fill>
          <FormField control={control} name="start">
            {(field) => (
              <TimeField label={t("listing.timetable.start")} {...field} onChange={changeStart} />
            )}
          </FormField>
        </Column>
        <Column fill>
          <FormField control={control} name="end" validate={validateEnd}>
            {(field) => <TimeField label={t("listing.timetable.end")} {...field} />}
          </FormField>
        </Column>
      </Row>
    </>
  );
}
