import { useTranslation } from "react-i18next";
import type { FieldProps } from "../../../components/forms/Field";
import { PickerField } from "../../../components/forms/PickerField";
import { StudentPickerSheet } from "../../../components/roster/StudentPickerSheet";
import { Text } from "../../../components/ui/Text";
import { useRoster } from "../../../hooks/api/useRoster";
import { useSheet } from "../../../hooks/useSheet";
import { useStudentNames } from "../../../hooks/useStudentNames";

export function StudentsField({ value, onChange, error }: Omit<FieldProps<string[]>, "label">) {
  const { t } = useTranslation();
  const { formatStudentName } = useStudentNames();
  const sheet = useSheet();
  const selectedIds = new Set(value);
  const names = (useRoster().roster?.entries ?? [])
    .filter(({ id }) => selectedIds.has(id))
    .map(({ id, name }) => formatStudentName(id, name));

  return (
    <>
      <PickerField
        icon="people-outline"
        label={t("studentFee.charge.students")}
        placeholder={t("studentFee.charge.studentsPlaceholder")}
        valueText={
          names.length > 1
            ? t("studentFee.charge.studentCount", { count: names.length })
            : (names[0] ?? null)
        }
        error={error}
        onPress={sheet.open}
      />
      {names.length > 1 && (
        <Text variant="secondary" color="textMuted">
          {names.join(", ")}
        </Text>
      )}
      <StudentPickerSheet {...sheet.props} selectedIds={value} onConfirm={onChange} />
    </>
  );
}
