import { useTranslation } from "react-i18next";
import { useComparisonColumns } from "../../../hooks/api/useComparisonColumns";
import type { ComparisonEntry } from "../../../state/comparison";
import type { ComparisonColumn } from "../../../utils/comparison/columns";
import { areEntriesEqual, hasEnteredValues } from "../../../utils/comparison/entries";
import { formatHours } from "../../../utils/directory/courses";
import { formatMoney } from "../../../utils/money";
import { CheckMark } from "../../../components/ui/CheckMark";
import { Column } from "../../../components/ui/Flex";
import { ListRow } from "../../../components/ui/ListRow";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { joinParts } from "../../../utils/joinParts";

interface EntryChecklistProps {
  title: string;
  entries: ComparisonEntry[];
  selectedEntries: ComparisonEntry[];
  onChange: (entry: ComparisonEntry, isSelected: boolean) => void;
}

function formatSummary({ course, cost }: ComparisonColumn): string {
  return joinParts([
    course?.name,
    cost.hours && formatHours(cost.hours),
    cost.totalKRW && formatMoney(cost.totalKRW),
  ]);
}

export function EntryChecklist({ title, entries, selectedEntries, onChange }: EntryChecklistProps) {
  const { t } = useTranslation();
  const { columns } = useComparisonColumns(entries);
  if (entries.length === 0) return null;

  return (
    <Column role="group" aria-label={title}>
      <Text variant="secondary" weight="semiBold" color="primaryText">
        {title}
      </Text>
      {entries.map((entry) => {
        const column = columns.find((candidate) => candidate.entry === entry);
        const isSelected = selectedEntries.some((selected) => areEntriesEqual(selected, entry));
        return (
          <ListRow
            key={entry.academyId}
            role="checkbox"
            aria-checked={isSelected}
            title={column?.academyName ?? t("compare.conflict.unloadedAcademy")}
            caption={column && (formatSummary(column) || t("search.card.undisclosed"))}
            tags={
              hasEnteredValues(entry) && <Tag tone="primary" label={t("compare.conflict.edited")} />
            }
            trailing={<CheckMark isChecked={isSelected} />}
            hasChevron={false}
            onPress={() => onChange(entry, !isSelected)}
          />
        );
      })}
    </Column>
  );
}
