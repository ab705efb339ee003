import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { GRADE_BANDS, SUBJECTS } from "../../constants/domain";
import { Field, type FieldProps } from "../forms/Field";
import { ChipMultiSelect } from "../ui/ChipMultiSelect";

type ListFieldProps<Value> = Omit<FieldProps<Value[]>, "label">;

export function SubjectsField({ value, onChange, error }: ListFieldProps<Schemas["Subject"]>) {
  const { t } = useTranslation();
  const label = t("listing.subjects");
  const options = SUBJECTS.map((subject) => ({
    value: subject,
    label: t(`domain.subject.${subject}`),
  }));
  return (
    <Field label={label} error={error}>
      <ChipMultiSelect label={label} options={options} values={value} onChange={onChange} />
    </Field>
  );
}

export function GradeBandsField({ value, onChange, error }: ListFieldProps<Schemas["GradeBand"]>) {
  const { t } = useTranslation();
  const label = t("listing.gradeBands");
  const options = GRADE_BANDS.map((band) => ({
    value: band,
    label: t(`domain.gradeBand.${band}`),
  }));
  return (
    <Field label={label} error={error}>
      <ChipMultiSelect label={label} options={options} values={value} onChange={onChange} />
    </Field>
  );
}
