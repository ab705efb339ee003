import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { DateField } from "../../../components/forms/DateField";
import { FormField } from "../../../components/forms/FormField";
import { TimeField } from "../../../components/forms/TimeField";
import { Column, Row } from "../../../components/ui/Flex";

type SessionTime = Pick<Schemas["ClassSession"], "date" | "start" | "end">;

/** Edits the `date`, `start` and `end` of the surrounding FormProvider. */
export function SessionTimeFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<SessionTime>();
  const validateEnd = (end: string, { start }: SessionTime) =>
    end > start ? undefined : t("listing.timetable.endBeforeStart");
  return (
    <>
      <FormField control={control} name="date">
        {(field) => <DateField label={t("classCalendar.date")} {...field} />}
      </FormField>
      <Row gap="sm" align="flex-start">
        {(["start", "end"] as const).map((name) => (
          <Column key={name} fill>
            <FormField
              control={control}
              name={name}
              validate={name === "end" ? validateEnd : undefined}
            >
              {(field) => <TimeField label={t(`listing.timetable.${name}`)} {...field} />}
            </FormField>
          </Column>
        ))}
      </Row>
    </>
  );
}
