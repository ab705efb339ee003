import { useTranslation } from "react-i18next";
import { QueryFallback } from "../../components/layout/QueryFallback";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { ReminderSheet } from "../../components/billing/ReminderSheet";
import { RefusedRosterEdits } from "../../components/roster/RefusedRosterEdits";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { EmptyState } from "../../components/ui/EmptyState";
import { useRoster } from "../../hooks/api/useRoster";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { useRecordSheet } from "../../hooks/useRecordSheet";
import { useSelection } from "../../hooks/useSelection";
import { useSheet } from "../../hooks/useSheet";
import type { ScreenProps } from "../../types/navigation";
import type { RosterEntry } from "../../types/roster";
import { BulkPaymentSheet } from "./components/BulkPaymentSheet";
import { HeaderActions } from "./components/HeaderActions";
import { RosterList } from "./components/RosterList";
import { SelectionActions } from "./components/SelectionActions";

export function RosterScreen({ navigation, route }: ScreenProps<"Roster">) {
  const { t } = useTranslation();
  const { query, roster } = useRoster();
  const canManage = useCurrentAcademy().hasPermission("manageRoster");
  const selection = useSelection();
  const reminderSheet = useSheet();
  const paymentSheet = useRecordSheet<RosterEntry[]>();
  const entries = roster?.entries ?? [];
  const selectedEntries = entries.filter(({ id }) => selection.selectedIds.has(id));
  const count = entries.filter(({ status }) => status === "active").length;
  const openImport = () => navigation.navigate("RosterImport");

  return (
    <StackScreen
      title={count > 0 ? t("roster.titleWithCount", { count }) : t("roster.title")}
      actions={canManage && <HeaderActions selectedIds={selectedEntries.map(({ id }) => id)} />}
      footer={
        selectedEntries.length > 0 && (
          <SelectionActions
            entries={selectedEntries}
            onMarkPaid={() => paymentSheet.open(selectedEntries)}
            onRemind={reminderSheet.open}
          />
        )
      }
    >
      {roster && entries.length > 0 ? (
        <RosterList
          query={query}
          roster={roster}
          selection={selection}
          initialFilterId={route.params?.filter}
        />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          <RefusedRosterEdits />
          {roster ? (
            <EmptyState
              title={t("roster.empty.title")}
              message={canManage ? t("roster.empty.message") : undefined}
              action={
                canManage
                  ? {
                      icon: "document-attach-outline",
                      label: t("rosterImport.entry"),
                      onPress: openImport,
                    }
                  : undefined
              }
            />
          ) : (
            <QueryFallback query={query} skeleton={<ListCardShape rowCount={8} />} />
          )}
        </ScrollContent>
      )}
      {paymentSheet.record && (
        <BulkPaymentSheet
          key={paymentSheet.key}
          entries={paymentSheet.record}
          onRecorded={() => selection.replaceIds([])}
          {...paymentSheet.props}
        />
      )}
      <ReminderSheet
        isChosenByName
        rosterEntryIds={selectedEntries.map(({ id }) => id)}
        onSent={() => selection.replaceIds([])}
        {...reminderSheet.props}
      />
    </StackScreen>
  );
}
