import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Selection } from "../../hooks/useSelection";
import { useStudentNames } from "../../hooks/useStudentNames";
import type { Roster } from "../../types/roster";
import { matchesName } from "../../utils/names";
import { SearchField } from "../forms/SearchField";
import { QueryFallback } from "../layout/QueryFallback";
import { StaleDataBanner } from "../layout/StaleDataBanner";
import { VirtualList } from "../layout/VirtualList";
import { ListCardShape } from "../skeletons/SkeletonShapes";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Flex";
import { StudentGroupChips } from "./StudentGroupChips";
import { StudentPickerRow } from "./StudentPickerRow";

interface StudentPickerListProps {
  query: UseQueryResult;
  roster: Roster | undefined;
  selection: Selection;
}

export function StudentPickerList({ query, roster, selection }: StudentPickerListProps) {
  const { t } = useTranslation();
  const { formatStudentName } = useStudentNames();
  const [searchText, setSearchText] = useState("");
  const classes = roster?.classes ?? [];
  const activeEntries = useMemo(
    () => roster?.entries.filter(({ status }) => status === "active") ?? [],
    [roster],
  );
  const matchingEntries = useMemo(
    () => activeEntries.filter(({ name }) => matchesName(name, searchText)),
    [activeEntries, searchText],
  );

  function renderEmptyState() {
    if (!roster) return <QueryFallback query={query} skeleton={<ListCardShape />} />;
    if (activeEntries.length > 0) return <EmptyState title={t("roster.noMatch.title")} />;
    return <EmptyState title={t("roster.empty.title")} message={t("roster.picker.empty")} />;
  }

  return (
    <VirtualList
      isContiguous
      items={matchingEntries}
      renderItem={(entry) => (
        <StudentPickerRow
          entry={entry}
          title={formatStudentName(entry.id, entry.name)}
          classes={classes}
          isChecked={selection.selectedIds.has(entry.id)}
          onToggle={selection.toggleIds}
        />
      )}
      header={
        activeEntries.length > 0 && (
          <Column gap="md">
            <StaleDataBanner query={query} />
            <SearchField label={t("roster.search")} value={searchText} onChange={setSearchText} />
            {searchText === "" && (
              <StudentGroupChips classes={classes} entries={activeEntries} selection={selection} />
            )}
          </Column>
        )
      }
      emptyState={renderEmptyState()}
    />
  );
}
