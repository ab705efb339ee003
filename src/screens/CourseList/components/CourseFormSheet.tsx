import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../../api/fieldLimits";
import type { Schemas } from "../../../api/types";
import { FormField } from "../../../components/forms/FormField";
import { TextField } from "../../../components/forms/TextField";
import { GradeBandsField, SubjectsField } from "../../../components/listing/SubjectFields";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Button } from "../../../components/ui/Button";
import { SwitchRow } from "../../../components/ui/SwitchRow";
import { convertToCourseEdit, type CourseValues } from "../../../utils/listing/courseForm";
import { CourseTotal } from "./CourseTotal";
import { ExtraFields } from "./ExtraFields";
import { PriceFields } from "./PriceFields";

interface CourseFormSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  initialValues: CourseValues;
  onApply: (course: Schemas["CourseEdit"]) => void;
  /** Omit this for a new course. */
  onDelete?: () => void;
}

export function CourseFormSheet({
  initialValues,
  onApply,
  onDelete,
  ...sheetProps
}: CourseFormSheetProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: initialValues });
  const { control, handleSubmit } = form;
  const { isDirty } = form.formState;
  const isNew = initialValues.name === "";

  function applyCourse(values: CourseValues) {
    if (isDirty) onApply(convertToCourseEdit(values));
    sheetProps.onClose();
  }

  function deleteCourse() {
    onDelete?.();
    sheetProps.onClose();
  }

  return (
    <FormProvider {...form}>
      <Sheet
        title={t(isNew ? "listing.courses.add" : "listing.courses.edit")}
        action={
          isNew
            ? undefined
            : { label: t("common.delete"), color: "dangerText", onPress: deleteCourse }
        }
        isDirty={isDirty}
        footer={
          <>
            <CourseTotal />
            <Button label={t("listing.courses.apply")} onPress={handleSubmit(applyCourse)} />
          </>
        }
        {...sheetProps}
      >
        <FormField control={control} name="name" isRequired>
          {(field) => (
            <TextField
              label={t("listing.courses.name")}
              placeholder={t("listing.courses.namePlaceholder")}
              maxLength={fieldLimits.saveCourses["courses.name"]}
              {...field}
            />
          )}
        </FormField>
        <PriceFields />
        <FormField control={control} name="subjects" isRequired>
          {(field) => <SubjectsField {...field} />}
        </FormField>
        <FormField control={control} name="gradeBands">
          {(field) => <GradeBandsField {...field} />}
        </FormField>
        <ExtraFields />
        <FormField control={control} name="isRegular">
          {({ value, onChange }) => (
            <SwitchRow
              title={t("listing.courses.special")}
              caption={t("listing.courses.specialHint")}
              isOn={!value}
              onChange={(isSpecial) => onChange(!isSpecial)}
            />
          )}
        </FormField>
      </Sheet>
    </FormProvider>
  );
}
