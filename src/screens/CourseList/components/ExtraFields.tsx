import { useFieldArray, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fieldLimits } from "../../../api/fieldLimits";
import { Field } from "../../../components/forms/Field";
import { FormField } from "../../../components/forms/FormField";
import { MoneyField } from "../../../components/forms/MoneyField";
import { TextField } from "../../../components/forms/TextField";
import { Chip } from "../../../components/ui/Chip";
import { Row } from "../../../components/ui/Flex";
import { IconButton } from "../../../components/ui/IconButton";
import { SPACE } from "../../../constants/theme";
import { formatExtraLabel } from "../../../utils/directory/courses";
import type { CourseValues } from "../../../utils/listing/courseForm";
import { validateCourseAmount } from "../validators";

/** The six extras that 학원법 시행령 별표 1 permits. */
const PERMITTED_LABELS = ["재료비", "차량비", "모의고사비", "급식비", "피복비", "기숙사비"];

export function ExtraFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<CourseValues>();
  const { fields, append, remove } = useFieldArray({ control, name: "extras" });
  const usedLabels = useWatch({ control, name: "extras" }).map(({ label }) => label);

  function addExtra(label: string) {
    const focusName = `extras.${fields.length}.${label === "" ? "label" : "amountKRW"}`;
    append({ label, amountKRW: null }, { focusName });
  }

  return (
    <Field label={t("listing.extras.title")} hint={t("listing.extras.hint")}>
      {fields.map(({ id }, index) => (
        <Row key={id} align="flex-start" style={styles.extra}>
          <Row fill wrap gap="sm" align="flex-start">
            <View style={styles.label}>
              <FormField control={control} name={`extras.${index}.label`} isRequired>
                {(field) => (
                  <TextField
                    isLabelHidden
                    label={t("listing.extras.label", { number: index + 1 })}
                    placeholder={t("listing.extras.labelPlaceholder")}
                    maxLength={fieldLimits.saveCourses["courses.extras.label"]}
                    {...field}
                  />
                )}
              </FormField>
            </View>
            <View style={styles.amount}>
              <FormField
                control={control}
                name={`extras.${index}.amountKRW`}
                isRequired
                validate={validateCourseAmount}
              >
                {(field) => (
                  <MoneyField
                    isLabelHidden
                    label={t("listing.extras.amount", { number: index + 1 })}
                    {...field}
                  />
                )}
              </FormField>
            </View>
          </Row>
          <IconButton
            icon="trash-outline"
            color="textMuted"
            label={t("listing.extras.remove", { number: index + 1 })}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      {fields.length < fieldLimits.saveCourses["courses.extras"] && (
        <Row wrap style={styles.suggestions}>
          {PERMITTED_LABELS.filter((label) => !usedLabels.includes(label)).map((label) => (
            <Chip
              key={label}
              isCompact
              icon="add"
              label={formatExtraLabel(label)}
              onPress={() => addExtra(label)}
            />
          ))}
          <Chip
            isCompact
            icon="add"
            label={t("listing.extras.custom")}
            onPress={() => addExtra("")}
          />
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  // When a row wraps, its two fields stay closer to each other than to the next extra.
  extra: { marginBottom: SPACE.md },
  label: { flexGrow: 1, flexBasis: 100 },
  amount: { flexGrow: 1, flexBasis: 160 },
  suggestions: { columnGap: SPACE.sm },
});
