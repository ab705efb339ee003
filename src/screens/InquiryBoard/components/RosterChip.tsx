import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Chip } from "../../../components/ui/Chip";
import { useRoster } from "../../../hooks/api/useRoster";
import { getInitialEntryValues } from "../../../utils/inquiries";

/** Adds an enrolled inquiry's student to the roster, or opens the student once added. */
export function RosterChip({ inquiry }: { inquiry: Schemas["Inquiry"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { roster } = useRoster();
  const entry = roster?.entries.find(({ id }) => id === inquiry.reservedEntryId);
  if (entry) {
    return (
      <Chip
        isCompact
        icon="checkmark"
        label={t("inquiries.board.openStudent")}
        onPress={() => navigation.navigate("RosterEntry", { rosterEntryId: entry.id })}
      />
    );
  }
  return (
    <Chip
      isCompact
      isSelected
      label={t("roster.form.add")}
      onPress={() =>
        navigation.navigate("RosterEntryForm", { initialValues: getInitialEntryValues(inquiry) })
      }
    />
  );
}
