import { randomUUID } from "expo-crypto";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../api/fieldLimits";
import type { RequestBody, Schemas } from "../../api/types";
import { useCurrentMonth } from "../../hooks/time/useCurrentMonth";
import { enqueueEdit } from "../../sync/editQueue";
import type { Child } from "../../types/household";
import { pickChangedFields } from "../../utils/pickChangedFields";
import { ChildGradeField } from "../forms/ChildGradeField";
import { FormField } from "../forms/FormField";
import { PhoneField } from "../forms/PhoneField";
import { TextField } from "../forms/TextField";
import { validatePhone } from "../forms/validators";
import { Sheet, type SheetProps } from "../overlays/Sheet";
import { Button } from "../ui/Button";

const WINTER_BREAK_MONTHS = ["12", "01", "02"];

interface ChildValues {
  name: string;
  grade: Schemas["ChildGrade"] | null;
  phone: string;
}

export interface ChildFormTarget {
  /** Omit this to add a child. */
  child?: Child;
  /** A refused new child keeps its `id`, because later edits refer to it. */
  initialValues?: Partial<RequestBody<"createChild">>;
  refusedEditId?: string;
}

interface ChildFormSheetProps extends ChildFormTarget, Pick<SheetProps, "isOpen" | "onClose"> {
  onAdded?: (childId: string) => void;
}

export function ChildFormSheet({
  child,
  initialValues,
  refusedEditId,
  isOpen,
  onClose,
  onAdded,
}: ChildFormSheetProps) {
  const { t } = useTranslation();
  // Families then name the coming grade, as in 예비 중1.
  const isWinterBreak = WINTER_BREAK_MONTHS.includes(useCurrentMonth().slice(5));
  const shownValues = { ...child, ...initialValues };
  const { name: initialName = "", grade: initialGrade = null } = shownValues;
  const initialPhone = shownValues.phone ?? "";
  const { control, formState, handleSubmit, reset } = useForm<ChildValues>({
    defaultValues: { name: initialName, grade: initialGrade, phone: initialPhone },
  });

  useEffect(() => {
    if (isOpen) reset();
  }, [isOpen, reset]);
  // Another guardian's edit can arrive while the sheet is open. It changes only the untouched fields.
  useEffect(() => {
    const values = { name: initialName, grade: initialGrade, phone: initialPhone };
    if (isOpen) reset(values, { keepDirtyValues: true });
  }, [isOpen, initialName, initialGrade, initialPhone, reset]);

  function saveChild({ name, grade, phone }: ChildValues) {
    // The button can be pressed again while the sheet slides out.
    if (!isOpen || grade === null) return;
    const body = { name: name.trim(), grade, phone: phone || null };
    const label = body.name;
    const id = initialValues?.id ?? randomUUID();
    enqueueEdit(
      child
        ? {
            operationId: "updateChild",
            input: { path: { childId: child.id }, body: pickChangedFields(child, body) },
            label,
          }
        : { operationId: "createChild", input: { body: { ...body, id } }, label },
      refusedEditId,
    );
    onClose();
    if (!child) onAdded?.(id);
  }

  return (
    <Sheet
      title={t(child ? "family.child.edit" : "family.child.add")}
      isOpen={isOpen}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={<Button label={t("common.save")} onPress={handleSubmit(saveChild)} />}
    >
      <FormField control={control} name="name" isRequired>
        {(field) => (
          <TextField
            label={t("family.child.name")}
            placeholder={t("family.child.namePlaceholder")}
            maxLength={fieldLimits.updateChild.name}
            autoCorrect={false}
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="grade" isRequired>
        {(field) => (
          <ChildGradeField
            label={t("family.child.grade")}
            hint={isWinterBreak ? t("family.child.gradeHint") : undefined}
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="phone" validate={validatePhone}>
        {(field) => (
          <PhoneField
            label={t("alarm.childPhone.label")}
            hint={t("alarm.childPhone.hint")}
            autoComplete="off"
            {...field}
          />
        )}
      </FormField>
    </Sheet>
  );
}
