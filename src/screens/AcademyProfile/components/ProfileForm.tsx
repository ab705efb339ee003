import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../../api/fieldLimits";
import type { RequestBody, Schemas } from "../../../api/types";
import { FormField } from "../../../components/forms/FormField";
import { PhoneField } from "../../../components/forms/PhoneField";
import { TextField } from "../../../components/forms/TextField";
import { validatePhone } from "../../../components/forms/validators";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { GradeBandsField, SubjectsField } from "../../../components/listing/SubjectFields";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { useSubmitEdit } from "../../../hooks/useSubmitEdit";
import {
  createProfileValues,
  findProfileChanges,
  parseCapacity,
  type ProfileValues,
} from "../../../utils/listing/academyProfileForm";
import { formatNumber } from "../../../utils/money";
import { ReviewedField } from "./ReviewedField";

const LIMITS = fieldLimits.updateAcademy;

interface ProfileFormProps {
  listing: Schemas["Listing"];
  /** The input of the refused edit that the form reopens. */
  changes?: RequestBody<"updateAcademy">;
  refusedEditId?: string;
}

export function ProfileForm({ listing, changes, refusedEditId }: ProfileFormProps) {
  const { t } = useTranslation();
  const academyId = useCurrentAcademy().id;
  // A refetch must not turn the fields that the director left alone into changes.
  const [initialProfile] = useState(listing);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: createProfileValues({ ...initialProfile, ...changes }),
  });
  const submitEdit = useSubmitEdit(formState.isDirty, refusedEditId);

  function validateCapacity(text: string) {
    const capacity = parseCapacity(text);
    if (capacity && capacity <= LIMITS.capacity) return undefined;
    return t("listing.profile.invalidCapacity", { maximum: formatNumber(LIMITS.capacity) });
  }

  function saveProfile(values: ProfileValues) {
    submitEdit({
      operationId: "updateAcademy",
      input: { path: { academyId }, body: findProfileChanges(initialProfile, values) },
      label: t("listing.profile.title"),
    });
  }

  return (
    <StackScreen
      title={t("listing.profile.title")}
      footer={<Button label={t("common.save")} onPress={handleSubmit(saveProfile)} />}
    >
      <ScrollContent>
        <Card gap="lg">
          <ReviewedField field="name" value={listing.name} />
          <ReviewedField field="address" value={listing.address} />
        </Card>
        <Card gap="lg">
          <FormField control={control} name="introduction">
            {(field) => (
              <TextField
                multiline
                label={t("listing.profile.introduction")}
                placeholder={t("listing.profile.introductionPlaceholder")}
                hint={`${formatNumber(field.value.length)} / ${formatNumber(LIMITS.introduction)}`}
                maxLength={LIMITS.introduction}
                {...field}
              />
            )}
          </FormField>
          <FormField control={control} name="phone" validate={validatePhone}>
            {(field) => (
              <PhoneField
                label={t("listing.profile.phone")}
                hint={t("listing.profile.phoneHint")}
                {...field}
              />
            )}
          </FormField>
        </Card>
        <Card gap="lg">
          <FormField control={control} name="subjects" isRequired>
            {(field) => <SubjectsField {...field} />}
          </FormField>
          <FormField control={control} name="grades">
            {(field) => <GradeBandsField {...field} />}
          </FormField>
          <FormField control={control} name="capacityText" validate={validateCapacity}>
            {(field) => (
              <TextField
                label={t("listing.profile.capacity")}
                hint={t("listing.profile.capacityHint")}
                unit={t("listing.profile.capacityUnit")}
                inputMode="numeric"
                {...field}
              />
            )}
          </FormField>
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}
