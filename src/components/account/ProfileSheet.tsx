import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../api/fieldLimits";
import type { RequestBody, Schemas } from "../../api/types";
import { pickChangedFields } from "../../utils/pickChangedFields";
import { FormField } from "../forms/FormField";
import { PhoneField } from "../forms/PhoneField";
import { TextField } from "../forms/TextField";
import { validatePhone } from "../forms/validators";
import { Sheet, type SheetProps } from "../overlays/Sheet";
import { Button } from "../ui/Button";

interface ProfileSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  profile: Schemas["Profile"];
  onSave: (changes: RequestBody<"updateProfile">) => Promise<void>;
}

export function ProfileSheet({ isOpen, onClose, profile, onSave }: ProfileSheetProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, reset } = useForm({
    values: { displayName: profile.displayName, phone: profile.phone ?? "" },
  });

  const saveProfile = handleSubmit(async (values) => {
    await onSave(pickChangedFields(profile, { ...values, phone: values.phone || null }));
    reset(values);
    onClose();
  });

  function discardChanges() {
    reset();
    onClose();
  }

  return (
    <Sheet
      title={t("account.editProfile")}
      isOpen={isOpen}
      isDirty={formState.isDirty}
      onClose={discardChanges}
      footer={<Button label={t("common.save")} onPress={saveProfile} />}
    >
      <FormField control={control} name="displayName" isRequired>
        {(field) => (
          <TextField
            label={t("account.name")}
            hint={t("account.nameHint")}
            maxLength={fieldLimits.updateProfile.displayName}
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="phone" validate={validatePhone}>
        {(field) => (
          <PhoneField
            label={t("account.phone")}
            hint={t(profile.role === "student" ? "account.optional" : "account.parentPhoneHint")}
            {...field}
          />
        )}
      </FormField>
    </Sheet>
  );
}
