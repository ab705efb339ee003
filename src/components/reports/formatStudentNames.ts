import { t } from "i18next";

const MAX_NAME_COUNT = 10;

export function formatStudentNames(studentNames: string[]): string {
  const names = studentNames.slice(0, MAX_NAME_COUNT).join(", ");
  const otherCount = studentNames.length - MAX_NAME_COUNT;
  return otherCount > 0 ? t("notices.form.namesAndOthers", { names, otherCount }) : names;
}
