import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "../../../components/forms/SearchField";
import { StaleDataBanner } from "../../../components/layout/StaleDataBanner";
import { VirtualList } from "../../../components/layout/VirtualList";
import { InviteFamiliesRow } from "../../../components/roster/InviteFamiliesRow";
import { RefusedRosterEdits } from "../../../components/roster/RefusedRosterEdits";
import { CardSegment } from "../../../components/ui/CardSegment";
import { ChipSelect } from "../../../components/ui/ChipSelect";
import { EmptyState } from "../../../components/ui/EmptyState";
import { Column } from "../../../components/ui/Flex";
import { useToday } from "../../../hooks/time/useToday";
import type { Selection } from "../../../hooks/useSelection";
import { useStudentNames } from "../../../hooks/useStudentNames";
import type { Roster } from "../../../types/roster";
import { matchesName } from "../../../utils/names";
import { DEFAULT_FILTER_ID, listRosterFilters } from "../../../utils/roster/filters";
import { useDeselectRemovedEntries } from "../useDeselectRemovedEntries";
import { RosterRow } from "./RosterRow";
import { SelectionHeader } from "./SelectionHeader";

interface RosterListProps {
  query: UseQueryResult;
  roster: Roster;
  selection: Selection;
  initialFilterId?: string;
}

export function RosterList({
  query,
  roster,
  selection,
  initialFilterId = DEFAULT_FILTER_ID,
}: RosterListProps) {
  const { t } = useTranslation();
  const { formatStudentName } = useStudentNames();
  const today = useToday();
  const [searchText, setSearchText] = useState("");
  const [filterId, setFilterId] = useState(initialFilterId);

  const filters = useMemo(() => listRosterFilters(roster, today, t), [roster, today, t]);
  const filterOptions = filters
    .filter(({ id, entries }) => entries.length > 0 || id === filterId)
    .map(({ id, label, entries }) => ({ value: id, label: `${label} ${entries.length}` }));
  const listedEntries = useMemo(() => {
    // A search without a filter also finds paused and withdrawn students.
    const searchedEntries =
      filterId === DEFAULT_FILTER_ID && searchText.trim() !== ""
        ? roster.entries
        : (filters.find(({ id }) => id === filterId)?.entries ?? []);
    return searchedEntries.filter(({ name }) => matchesName(name, searchText));
  }, [roster, filters, filterId, searchText]);

  // A paused or withdrawn student gets a reminder or a notice only when chosen by name.
  const activeIds = listedEntries.filter(({ status }) => status === "active").map(({ id }) => id);
  useDeselectRemovedEntries(
    filters.find(({ id }) => id === filterId),
    selection,
  );

  function resetFilters() {
    setSearchText("");
    setFilterId(DEFAULT_FILTER_ID);
  }

  return (
    <VirtualList
      isContiguous
      items={listedEntries}
      renderItem={(entry, index) => (
        <CardSegment isFirst={index === 0} isLast={index === listedEntries.length - 1}>
          <RosterRow
            entry={entry}
            title={formatStudentName(entry.id, entry.name)}
            classes={roster.classes}
            today={today}
            isSelected={selection.selectedIds.has(entry.id)}
            onToggle={selection.toggleIds}
          />
        </CardSegment>
      )}
      header={
        <>
          <Column gap="sm">
            <StaleDataBanner query={query} />
            <RefusedRosterEdits />
            <InviteFamiliesRow roster={roster} />
            <SearchField label={t("roster.search")} value={searchText} onChange={setSearchText} />
            <ChipSelect
              layout="scroll"
              label={t("roster.filter.label")}
              options={filterOptions}
              value={filterId}
              onChange={setFilterId}
            />
          </Column>
          <SelectionHeader
            listedCount={listedEntries.length}
            selectableIds={activeIds}
            selection={selection}
          />
        </>
      }
      emptyState={
        <EmptyState
          title={t("roster.noMatch.title")}
          action={{ label: t("roster.noMatch.reset"), onPress: resetFilters }}
        />
      }
      onRefresh={query.refetch}
    />
  );
}
