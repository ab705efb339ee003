import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Selection } from "../../hooks/useSelection";
import type { Roster, RosterEntry } from "../../types/roster";
import { matchesName } from "../../utils/names";
import { describeClasses } from "../../utils/roster/text";
import { SearchField } from "../forms/SearchField";
import { Avatar } from "../ui/Avatar";
import { CheckMark } from "../ui/CheckMark";
import { Chip } from "../ui/Chip";
import { ChipRow } from "../ui/ChipRow";
import { EmptyState } from "../ui/EmptyState";
import { ExpandableList } from "../ui/ExpandableList";
import { Column } from "../ui/Flex";
import { ListRow } from "../ui/ListRow";

const PAGE_SIZE = 50;

interface StudentPickerListProps {
  roster: Roster;
  selection: Selection;
}

export function StudentPickerList({ roster, selection }: StudentPickerListProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const activeEntries = roster.entries.filter(({ status }) => status === "active");
  if (activeEntries.length === 0) {
    return <EmptyState title={t("roster.empty.title")} message={t("roster.picker.empty")} />;
  }

  const listIds = (entries: RosterEntry[]) => entries.map(({ id }) => id);
  const groups = [
    { id: "all", name: t("roster.filter.all"), entryIds: listIds(activeEntries) },
    ...roster.classes.map(({ id, name }) => ({
      id,
      name,
      entryIds: listIds(activeEntries.filter(({ classIds }) => classIds.includes(id))),
    })),
  ].filter(({ entryIds }) => entryIds.length > 0);
  const matchingEntries = activeEntries.filter(({ name }) => matchesName(name, searchText));

  function renderEntry(entry: RosterEntry) {
    const isChecked = selection.selectedIds.has(entry.id);
    return (
      <ListRow
        key={entry.id}
        leading={<Avatar name={entry.name} size={40} />}
        title={entry.name}
        caption={describeClasses(entry, roster.classes)}
        role="checkbox"
        aria-checked={isChecked}
        hasChevron={false}
        trailing={<CheckMark isChecked={isChecked} />}
        onPress={() => selection.toggleIds([entry.id])}
      />
    );
  }

  return (
    <Column gap="md">
      <SearchField label={t("roster.search")} value={searchText} onChange={setSearchText} />
      {searchText === "" && (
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
      )}
      {matchingEntries.length === 0 && <EmptyState title={t("roster.noMatch.title")} />}
      <ExpandableList items={matchingEntries} pageSize={PAGE_SIZE} renderItem={renderEntry} />
    </Column>
  );
}
