import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { getNamesakeLabels } from "../utils/roster/namesakes";
import { useRoster } from "./api/useRoster";

/**
 * Every list of an academy's students shows `formatStudentName(rosterEntryId, name)`. It returns
 * "김민준 (샛별중)" for a student who shares a name, and `name` for any other.
 */
export function useStudentNames() {
  const { t } = useTranslation();
  const { roster } = useRoster();
  return useMemo(() => {
    const labelsById = roster && getNamesakeLabels(roster, t);
    const getNamesakeLabel = (rosterEntryId: string) => labelsById?.get(rosterEntryId);
    const formatStudentName = (rosterEntryId: string, name: string) => {
      const label = getNamesakeLabel(rosterEntryId);
      return label ? `${name} (${label})` : name;
    };
    return { formatStudentName, getNamesakeLabel };
  }, [roster, t]);
}
