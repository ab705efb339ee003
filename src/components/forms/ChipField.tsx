import { ChipSelect, type SelectOption } from "../ui/ChipSelect";
import { Field, type FieldLabelProps } from "./Field";

export interface ChipFieldProps<Value> extends FieldLabelProps {
  options: SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  layout?: "wrap" | "segments" | "grid";
}

export function ChipField<Value>({
  options,
  value,
  onChange,
  layout,
  ...labelProps
}: ChipFieldProps<Value>) {
  return (
    <Field {...labelProps}>
      <ChipSelect
        label={labelProps.label}
        options={options}
        value={value}
        onChange={onChange}
        layout={layout}
      />
    </Field>
  );
}
