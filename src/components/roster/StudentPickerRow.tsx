import { memo } from "react";
import { useTranslation } from "react-i18next";
import type { Roster, RosterEntry } from "../../types/roster";
import { describeClasses } from "../../utils/roster/text";
import { Avatar } from "../ui/Avatar";
import { CheckMark } from "../ui/CheckMark";
import { ListRow } from "../ui/ListRow";

interface StudentPickerRowProps {
  entry: RosterEntry;
  title: string;
  classes: Roster["classes"];
  isChecked: boolean;
  onToggle: (rosterEntryIds: string[]) => void;
}

export const StudentPickerRow = memo(function StudentPickerRow({
  entry,
  title,
  classes,
  isChecked,
  onToggle,
}: StudentPickerRowProps) {
  // Renders the memoized row again when the language changes.
  useTranslation();
  return (
    <ListRow
      leading={<Avatar name={entry.name} size={40} />}
      title={title}
      caption={describeClasses(entry, classes)}
      role="checkbox"
      aria-checked={isChecked}
      hasChevron={false}
      trailing={<CheckMark isChecked={isChecked} />}
      onPress={() => onToggle([entry.id])}
    />
  );
});
