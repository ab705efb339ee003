import { Icon } from "./Icon";

/** The indicator of a row that has the checkbox or radio role. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  if (isChecked) return <Icon name="checkmark-circle" size={24} color="primaryText" />;
  return <Icon name="ellipse-outline" size={24} color="textMuted" />;
}
