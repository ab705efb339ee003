import { useTranslation } from "react-i18next";
import type { Selection } from "../../hooks/useSelection";
import type { Roster, RosterEntry } from "../../types/roster";
import { Chip } from "../ui/Chip";
import { ChipRow } from "../ui/ChipRow";

interface StudentGroupChipsProps extends Roster {
  selection: Selection;
}

const listIds = (entries: RosterEntry[]) => entries.map(({ id }) => id);

/** Selects all of `entries`, or those of one class. */
export function StudentGroupChips({ classes, entries, selection }: StudentGroupChipsProps) {
  const { t } = useTranslation();
  const groups = [
    { id: "all", name: t("roster.filter.all"), entryIds: listIds(entries) },
    ...classes.map(({ id, name }) => ({
      id,
      name,
      entryIds: listIds(entries.filter(({ classIds }) => classIds.includes(id))),
    })),
  ].filter(({ entryIds }) => entryIds.length > 0);

  return (
    <ChipRow>
      {groups.map(({ id, name, entryIds }) => (
        <Chip
          key={id}
          role="checkbox"
          label={`${name} ${entryIds.length}`}
          isSelected={selection.areAllSelected(entryIds)}
          onPress={() => selection.toggleIds(entryIds)}
        />
      ))}
    </ChipRow>
  );
}
