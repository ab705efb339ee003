import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { fieldLimits } from "../../../api/fieldLimits";
import { DateField } from "../../../components/forms/DateField";
import { listSubjectOptions } from "../../../components/forms/domainOptions";
import { FormField } from "../../../components/forms/FormField";
import { PickerField } from "../../../components/forms/PickerField";
import { TextField } from "../../../components/forms/TextField";
import { OptionSheet } from "../../../components/overlays/OptionSheet";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { useSheet } from "../../../hooks/useSheet";
import { getSeoulDate } from "../../../utils/dates";
import { validateMax, type GradeFormValues } from "../../../utils/grades/form";

export function AssessmentFields({ control }: { control: Control<GradeFormValues> }) {
  const { t } = useTranslation();
  const subjectSheet = useSheet();

  return (
    <Card gap="md">
      <FormField control={control} name="title" isRequired>
        {(field) => (
          <TextField
            {...field}
            label={t("grades.form.title")}
            placeholder={t("grades.form.titlePlaceholder")}
            maxLength={fieldLimits.saveAssessment.title}
          />
        )}
      </FormField>
      <Row gap="sm" align="flex-start">
        <FormField control={control} name="subject" isRequired>
          {({ value, onChange, error }) => (
            <Column fill>
              <PickerField
                label={t("grades.form.subject")}
                valueText={value && t(`domain.subject.${value}`)}
                error={error}
                onPress={subjectSheet.open}
              />
              <OptionSheet
                {...subjectSheet.props}
                title={t("grades.form.subject")}
                options={listSubjectOptions()}
                value={value}
                onChange={onChange}
              />
            </Column>
          )}
        </FormField>
        <Column style={styles.max}>
          <FormField control={control} name="max" isRequired validate={validateMax}>
            {(field) => <TextField {...field} label={t("grades.max")} inputMode="numeric" />}
          </FormField>
        </Column>
      </Row>
      <FormField control={control} name="date">
        {({ value, onChange }) => (
          <DateField
            label={t("grades.form.date")}
            value={value}
            onChange={onChange}
            maxDate={getSeoulDate()}
          />
        )}
      </FormField>
    </Card>
  );
}

const styles = StyleSheet.create({ max: { width: 96 } });
