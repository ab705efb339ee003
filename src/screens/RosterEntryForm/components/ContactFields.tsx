import { useFieldArray, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { enumValues } from "../../../api/enumValues";
import { fieldLimits } from "../../../api/fieldLimits";
import { ChipField } from "../../../components/forms/ChipField";
import { FormField } from "../../../components/forms/FormField";
import { PhoneField } from "../../../components/forms/PhoneField";
import { validatePhone } from "../../../components/forms/validators";
import { Column } from "../../../components/ui/Flex";
import { IconButton } from "../../../components/ui/IconButton";
import { LinkRow } from "../../../components/ui/LinkRow";
import type { RosterEntryValues } from "../../../types/roster";

export function ContactFields({ control }: { control: Control<RosterEntryValues> }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "contacts" });
  const options = enumValues.ContactRelation.map((value) => ({
    value,
    label: t(`rosterRecord.contacts.relation.${value}`),
  }));

  return (
    <>
      {fields.map(({ id }, index) => (
        <Column key={id} gap="xs">
          <FormField control={control} name={`contacts.${index}.phone`} validate={validatePhone}>
            {(field) => (
              <PhoneField
                label={t("rosterRecord.contacts.numbered", { number: index + 1 })}
                // The system would suggest the member's own number.
                autoComplete="off"
                trailing={
                  <IconButton
                    icon="close"
                    color="textMuted"
                    label={t("rosterRecord.contacts.remove", { number: index + 1 })}
                    onPress={() => remove(index)}
                  />
                }
                {...field}
              />
            )}
          </FormField>
          <FormField control={control} name={`contacts.${index}.relation`}>
            {(field) => (
              <ChipField
                isLabelHidden
                layout="segments"
                label={t("rosterRecord.contacts.relationOf", { number: index + 1 })}
                options={options}
                {...field}
              />
            )}
          </FormField>
        </Column>
      ))}
      {fields.length < fieldLimits.updateRosterEntry.contacts && (
        <LinkRow
          icon="add"
          label={t("rosterRecord.contacts.add")}
          onPress={() =>
            append({ relation: fields.length === 0 ? "mother" : "guardian", phone: "" })
          }
        />
      )}
    </>
  );
}
