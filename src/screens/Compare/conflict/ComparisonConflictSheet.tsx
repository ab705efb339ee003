import { hashKey } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  MAX_COMPARED_ACADEMIES,
  useComparisonStore,
  type ComparisonEntry,
} from "../../../state/comparison";
import { showComparisonLimit } from "../../../state/comparisonActions";
import {
  setComparisonConflictPostponed,
  useComparisonConflictStore,
} from "../../../state/comparisonConflict";
import { adoptComparison } from "../../../sync/comparisonSync";
import { removeRedundantEntries } from "../../../utils/comparison/entries";
import { Sheet } from "../../../components/overlays/Sheet";
import { Button } from "../../../components/ui/Button";
import { Text } from "../../../components/ui/Text";
import { EntryChecklist } from "./EntryChecklist";

/** Asks which columns to keep when the guest's comparison and the account's do not fit together. */
export function ComparisonConflictSheet() {
  const guestEntries = useComparisonStore((state) => state.entries);
  const { savedEntries, isPostponed } = useComparisonConflictStore();
  if (!savedEntries) return null;

  const candidates = removeRedundantEntries(guestEntries, savedEntries);
  // The key resets the selection when either comparison changes.
  return <ChoiceSheet key={hashKey([candidates])} isOpen={!isPostponed} {...candidates} />;
}

interface ChoiceSheetProps {
  isOpen: boolean;
  guestEntries: ComparisonEntry[];
  savedEntries: ComparisonEntry[];
}

function ChoiceSheet({ isOpen, guestEntries, savedEntries }: ChoiceSheetProps) {
  const { t } = useTranslation();
  const [selectedEntries, setSelectedEntries] = useState(savedEntries);

  function setEntrySelected(entry: ComparisonEntry, isSelected: boolean) {
    const otherEntries = selectedEntries.filter(({ academyId }) => academyId !== entry.academyId);
    if (!isSelected) setSelectedEntries(otherEntries);
    else if (otherEntries.length < MAX_COMPARED_ACADEMIES)
      setSelectedEntries([...otherEntries, entry]);
    else showComparisonLimit();
  }

  const selectionProps = { selectedEntries, onChange: setEntrySelected };
  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => setComparisonConflictPostponed(true)}
      title={t("compare.conflict.title")}
      action={{
        label: t("compare.conflict.later"),
        onPress: () => setComparisonConflictPostponed(true),
      }}
      footer={
        <Button
          label={t("compare.conflict.keep", { count: selectedEntries.length })}
          disabled={selectedEntries.length === 0}
          onPress={() => adoptComparison(selectedEntries)}
        />
      }
    >
      <Text variant="secondary" color="textMuted">
        {t("compare.conflict.message", { count: MAX_COMPARED_ACADEMIES })}
      </Text>
      <EntryChecklist
        title={t("compare.conflict.guest")}
        entries={guestEntries}
        {...selectionProps}
      />
      <EntryChecklist
        title={t("compare.conflict.saved")}
        entries={savedEntries}
        {...selectionProps}
      />
    </Sheet>
  );
}
