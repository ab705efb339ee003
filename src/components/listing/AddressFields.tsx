import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../api/fieldLimits";
import { useSheet } from "../../hooks/useSheet";
import { formatRegion } from "../../utils/directory/regions";
import type { AddressValues } from "../../utils/listing/addressValues";
import { FormField } from "../forms/FormField";
import { PickerField } from "../forms/PickerField";
import { TextField } from "../forms/TextField";
import { RegionSheet } from "../regions/RegionSheet";

/** Needs a FormProvider whose values include AddressValues. */
export function AddressFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<AddressValues>();
  const regionSheet = useSheet();

  return (
    <>
      <FormField control={control} name="region" isRequired>
        {({ value, onChange, error }) => (
          <>
            <PickerField
              icon="location-outline"
              label={t("verification.newListing.neighborhood")}
              valueText={value && formatRegion(value)}
              error={error}
              onPress={regionSheet.open}
            />
            <RegionSheet
              isDongRequired
              value={value ?? {}}
              onChange={onChange}
              {...regionSheet.props}
            />
          </>
        )}
      </FormField>
      <FormField control={control} name="roadAddress" isRequired>
        {(field) => (
          <TextField
            label={t("verification.newListing.roadAddress")}
            placeholder={t("verification.newListing.roadAddressPlaceholder")}
            hint={t("verification.newListing.roadAddressHint")}
            maxLength={fieldLimits.requestListingChanges["address.roadAddress"]}
            {...field}
          />
        )}
      </FormField>
    </>
  );
}
