import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../api/fieldLimits";
import { ChildGradeField } from "../../components/forms/ChildGradeField";
import { DateField } from "../../components/forms/DateField";
import { Field } from "../../components/forms/Field";
import { FormField } from "../../components/forms/FormField";
import { MoneyField } from "../../components/forms/MoneyField";
import { TextField } from "../../components/forms/TextField";
import { validateFee } from "../../components/forms/validators";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { PaymentDayField } from "../../components/roster/PaymentDayField";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { ChipMultiSelect } from "../../components/ui/ChipMultiSelect";
import { LinkRow } from "../../components/ui/LinkRow";
import { useRoster } from "../../hooks/api/useRoster";
import type { ScreenProps } from "../../types/navigation";
import { BirthDateField } from "./components/BirthDateField";
import { ContactFields } from "./components/ContactFields";
import { useRosterEntryForm } from "./useRosterEntryForm";

export function RosterEntryFormScreen({ navigation, route }: ScreenProps<"RosterEntryForm">) {
  const { t } = useTranslation();
  const { control, submitForm } = useRosterEntryForm(route.params);
  const { classes = [], entries = [] } = useRoster().roster ?? {};
  const rosterEntryId = route.params?.rosterEntryId;
  const hasNamesake = (name: string) =>
    entries.some((entry) => entry.id !== rosterEntryId && entry.name === name.trim());

  return (
    <StackScreen
      title={t(rosterEntryId ? "roster.form.edit" : "roster.form.add")}
      footer={<Button label={t("common.save")} onPress={submitForm} />}
    >
      <ScrollContent>
        <Card gap="lg">
          <FormField control={control} name="name" isRequired>
            {(field) => (
              <TextField
                label={t("roster.form.name")}
                placeholder={t("roster.form.namePlaceholder")}
                hint={hasNamesake(field.value) ? t("roster.form.duplicateName") : undefined}
                maxLength={fieldLimits.updateRosterEntry.name}
                autoCorrect={false}
                {...field}
              />
            )}
          </FormField>
          <ContactFields control={control} />
        </Card>
        <Card gap="lg">
          <FormField control={control} name="school">
            {({ value, ...field }) => (
              <TextField
                label={t("rosterRecord.school")}
                placeholder={t("rosterRecord.schoolPlaceholder")}
                maxLength={fieldLimits.updateRosterEntry.school}
                value={value ?? ""}
                {...field}
              />
            )}
          </FormField>
          <FormField control={control} name="grade">
            {(field) => <ChildGradeField label={t("roster.form.grade")} {...field} />}
          </FormField>
          <FormField control={control} name="classIds">
            {({ value, onChange }) => (
              <Field
                label={t("roster.form.classes")}
                hint={rosterEntryId && t("rosterRecord.classChange.formHint")}
              >
                <ChipMultiSelect
                  label={t("roster.form.classes")}
                  options={classes.map(({ id, name }) => ({ value: id, label: name }))}
                  values={value}
                  onChange={onChange}
                />
                <LinkRow
                  icon="add"
                  label={t("roster.form.editClasses")}
                  onPress={() => navigation.navigate("TimetableEditor")}
                />
              </Field>
            )}
          </FormField>
        </Card>
        <Card gap="lg">
          <FormField control={control} name="amountKRW" validate={validateFee}>
            {(field) => (
              <MoneyField
                label={t("roster.form.amount")}
                hint={rosterEntryId ? t("roster.form.feeHint") : undefined}
                {...field}
              />
            )}
          </FormField>
          <FormField control={control} name="paymentDay">
            {(field) => (
              <PaymentDayField
                label={t("billing.paymentDay")}
                hint={rosterEntryId ? t("roster.form.paymentDayHint") : undefined}
                {...field}
              />
            )}
          </FormField>
          <FormField control={control} name="enrolledOn">
            {(field) => <DateField label={t("roster.form.enrolledOn")} {...field} />}
          </FormField>
        </Card>
        <Card gap="lg">
          <BirthDateField control={control} />
          <FormField control={control} name="note">
            {({ value, ...field }) => (
              <TextField
                multiline
                label={t("rosterRecord.note.title")}
                placeholder={t("rosterRecord.note.placeholder")}
                hint={t("rosterRecord.note.hint")}
                maxLength={fieldLimits.updateRosterEntry.note}
                value={value ?? ""}
                {...field}
              />
            )}
          </FormField>
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}
