import { useTranslation } from "react-i18next";
import type { FieldProps } from "../../../components/forms/Field";
import { PickerField } from "../../../components/forms/PickerField";
import { StudentPickerSheet } from "../../../components/roster/StudentPickerSheet";
import { Banner } from "../../../components/ui/Banner";
import { useRoster } from "../../../hooks/api/useRoster";
import { useSheet } from "../../../hooks/useSheet";
import { useStudentNames } from "../../../hooks/useStudentNames";
import type { RosterEntry } from "../../../types/roster";

const MAX_UNLINKED_NAME_COUNT = 10;

export function RecipientField({ value, onChange, error }: Omit<FieldProps<string[]>, "label">) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { formatStudentName } = useStudentNames();
  const selectedIds = new Set(value);
  const recipients = useRoster().roster?.entries.filter(({ id }) => selectedIds.has(id)) ?? [];
  const unlinkedRecipients = recipients.filter(({ isLinked }) => !isLinked);

  function formatNames(entries: RosterEntry[], maxNameCount: number): string {
    const names = entries
      .slice(0, maxNameCount)
      .map(({ id, name }) => formatStudentName(id, name))
      .join(", ");
    const otherCount = entries.length - maxNameCount;
    return otherCount > 0 ? t("notices.form.namesAndOthers", { names, otherCount }) : names;
  }

  return (
    <>
      <PickerField
        icon="people-outline"
        label={t("notices.form.recipients")}
        placeholder={t("notices.form.recipientsPlaceholder")}
        valueText={recipients.length > 0 ? formatNames(recipients, 2) : null}
        error={error}
        onPress={sheet.open}
      />
      {unlinkedRecipients.length > 0 && (
        <Banner
          icon="notifications-off-outline"
          message={t("notices.form.unlinked", {
            names: formatNames(unlinkedRecipients, MAX_UNLINKED_NAME_COUNT),
          })}
          caption={t("notices.form.unlinkedCaption")}
        />
      )}
      <StudentPickerSheet
        {...sheet.props}
        selectedIds={recipients.map(({ id }) => id)}
        onConfirm={onChange}
      />
    </>
  );
}
