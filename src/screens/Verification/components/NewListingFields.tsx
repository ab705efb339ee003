import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { enumValues } from "../../../api/enumValues";
import { fieldLimits } from "../../../api/fieldLimits";
import { ChipField } from "../../../components/forms/ChipField";
import { FormField } from "../../../components/forms/FormField";
import { TextField } from "../../../components/forms/TextField";
import { AddressFields } from "../../../components/listing/AddressFields";
import { Column } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import type { VerificationValues } from "../verificationValues";

const LIMITS = fieldLimits.submitVerification;

export function NewListingFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<VerificationValues>();
  const typeOptions = enumValues.AcademyType.map((value) => ({
    value,
    label: t(`domain.academyType.${value}`),
  }));

  return (
    <Column gap="lg">
      <Footnote>{t("verification.newListing.note")}</Footnote>
      <FormField control={control} name="newListing.type">
        {({ value, onChange }) => (
          <ChipField
            label={t("verification.newListing.type")}
            options={typeOptions}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      <FormField control={control} name="newListing.name" isRequired>
        {(field) => (
          <TextField
            label={t("verification.newListing.name")}
            maxLength={LIMITS["newListing.name"]}
            {...field}
          />
        )}
      </FormField>
      <AddressFields />
      <FormField control={control} name="newListing.registrationNumber" isRequired>
        {(field) => (
          <TextField
            label={t("verification.newListing.registrationNumber")}
            hint={t("verification.newListing.registrationNumberHint")}
            maxLength={LIMITS["newListing.registrationNumber"]}
            autoCorrect={false}
            {...field}
          />
        )}
      </FormField>
    </Column>
  );
}
