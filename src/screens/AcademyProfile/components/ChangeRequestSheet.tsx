import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getErrorMessage, hasErrorCode } from "../../../api/errors";
import { fieldLimits } from "../../../api/fieldLimits";
import type { Schemas } from "../../../api/types";
import { FormField } from "../../../components/forms/FormField";
import { TextField } from "../../../components/forms/TextField";
import { AddressFields } from "../../../components/listing/AddressFields";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Banner } from "../../../components/ui/Banner";
import { Button } from "../../../components/ui/Button";
import { Footnote } from "../../../components/ui/Footnote";
import { useRequestListingChanges } from "../../../hooks/api/useListingChanges";
import { useIsOnline } from "../../../hooks/device/useIsOnline";
import { createListingAddress, type AddressValues } from "../../../utils/listing/addressValues";

interface ChangeValues extends AddressValues {
  name: string;
}

interface ChangeRequestSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  field: Schemas["ListingChangeRequest"]["field"];
  currentValue: string;
}

export function ChangeRequestSheet({
  field,
  currentValue,
  isOpen,
  onClose,
}: ChangeRequestSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const requestChanges = useRequestListingChanges();
  const form = useForm<ChangeValues>({
    defaultValues: { name: "", region: null, roadAddress: "" },
  });

  function closeSheet() {
    form.reset();
    onClose();
  }

  function validateName(name: string) {
    return name.trim() === currentValue ? t("listingChanges.sameName") : undefined;
  }

  async function sendRequest({ name, ...address }: ChangeValues) {
    try {
      await requestChanges.mutateAsync(
        field === "name" ? { name } : { address: createListingAddress(address) },
      );
      closeSheet();
    } catch (error) {
      if (!hasErrorCode(error, "invalidRoadAddress")) throw error;
      form.setError("roadAddress", { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  return (
    <Sheet
      title={t(`listingChanges.${field}.change`)}
      isOpen={isOpen}
      isDirty={form.formState.isDirty}
      onClose={closeSheet}
      footer={
        <Button
          label={t("listingChanges.submit")}
          disabled={!isOnline}
          onPress={form.handleSubmit(sendRequest)}
        />
      }
    >
      <FormProvider {...form}>
        {field === "address" ? (
          <AddressFields />
        ) : (
          <FormField control={form.control} name="name" isRequired validate={validateName}>
            {(inputProps) => (
              <TextField
                label={t("listingChanges.newName")}
                placeholder={currentValue}
                maxLength={fieldLimits.requestListingChanges.name}
                {...inputProps}
              />
            )}
          </FormField>
        )}
      </FormProvider>
      <Footnote>{t("listingChanges.note")}</Footnote>
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message={t("verification.form.offline")} />
      )}
    </Sheet>
  );
}
