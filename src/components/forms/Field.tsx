import type { ReactNode } from "react";
import { Column } from "../ui/Flex";
import { Text } from "../ui/Text";

export interface FieldLabelProps {
  label: string;
  /** Keeps the label for screen readers only, where the layout already names the field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The props of every input. FormField supplies `value`, `onChange` and `error`. */
export interface FieldProps<Value> extends FieldLabelProps {
  value: Value;
  onChange: (value: Value) => void;
}

/** Puts a label above an input, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldLabelProps & { children: ReactNode }) {
  const note = error ?? hint;
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="secondary" weight="semiBold">
          {label}
        </Text>
      )}
      {children}
      {note !== undefined && (
        <Text aria-live="polite" variant="caption" color={error ? "dangerText" : "textMuted"}>
          {note}
        </Text>
      )}
    </Column>
  );
}
