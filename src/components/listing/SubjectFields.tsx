import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { listGradeBandOptions, listSubjectOptions } from "../forms/domainOptions";
import { Field, type FieldProps } from "../forms/Field";
import { ChipMultiSelect } from "../ui/ChipMultiSelect";

type ListFieldProps<Value> = Omit<FieldProps<Value[]>, "label">;

export function SubjectsField({ value, onChange, error }: ListFieldProps<Schemas["Subject"]>) {
  const { t } = useTranslation();
  const label = t("listing.subjects");
  return (
    <Field label={label} error={error}>
      <ChipMultiSelect
        label={label}
        options={listSubjectOptions()}
        values={value}
        onChange={onChange}
      />
    </Field>
  );
}

export function GradeBandsField({ value, onChange, error }: ListFieldProps<Schemas["GradeBand"]>) {
  const { t } = useTranslation();
  const label = t("listing.gradeBands");
  return (
    <Field label={label} error={error}>
      <ChipMultiSelect
        label={label}
        options={listGradeBandOptions()}
        values={value}
        onChange={onChange}
      />
    </Field>
  );
}
