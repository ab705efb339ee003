import type { ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { hasVisibleCharacter } from "../../utils/visibleText";

interface InputBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  ref: RefCallBack;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
  isRequired?: boolean;
  /** Returns the error message. It is not called for an empty value. */
  validate?: (
    value: NonNullable<FieldPathValue<Values, Name>>,
    values: Values,
  ) => string | undefined;
  children: (binding: InputBinding<FieldPathValue<Values, Name>>) => ReactNode;
}

function isEmpty(value: unknown): boolean {
  if (typeof value === "string") return value.trim() === "";
  return Array.isArray(value) ? value.length === 0 : value === null;
}

function isInvisibleText(value: unknown): boolean {
  return typeof value === "string" && !hasVisibleCharacter(value);
}

/** Connects one input to react-hook-form: `{(field) => <TextField label="…" {...field} />}`. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  isRequired,
  validate,
  children,
}: FormFieldProps<Values, Name>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate(value, values) {
        if (isEmpty(value)) return isRequired ? t("forms.required") : undefined;
        if (isInvisibleText(value)) return t("forms.invisibleText");
        return validate?.(value, values);
      },
    },
  });
  const { value, onChange, ref } = field;
  return children({ value, onChange, ref, error: fieldState.error?.message });
}
