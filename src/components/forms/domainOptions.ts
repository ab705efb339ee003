import { t } from "i18next";
import { GRADE_BANDS, SUBJECTS } from "../../constants/domain";

export function listSubjectOptions(subjects = SUBJECTS) {
  return subjects.map((value) => ({ value, label: t(`domain.subject.${value}`) }));
}

export function listGradeBandOptions(gradeBands = GRADE_BANDS) {
  return gradeBands.map((value) => ({ value, label: t(`domain.gradeBand.${value}`) }));
}
