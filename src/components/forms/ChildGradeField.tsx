import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { CHILD_GRADES } from "../../constants/domain";
import { ChipField, type ChipFieldProps } from "./ChipField";

export function ChildGradeField(props: Omit<ChipFieldProps<Schemas["ChildGrade"]>, "options">) {
  const { t } = useTranslation();
  const options = CHILD_GRADES.map((value) => ({ value, label: t(`domain.childGrade.${value}`) }));
  return <ChipField options={options} {...props} />;
}
