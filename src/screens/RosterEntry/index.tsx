import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { invalidateAccountQueries } from "../../cache/queryClient";
import { CalendarLinkRow } from "../../components/attendance/CalendarLinkRow";
import { StudentProgressLinks } from "../../components/grades/StudentProgressLinks";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { MissingEntryState } from "../../components/roster/MissingEntryState";
import { RefusedRosterEdits } from "../../components/roster/RefusedRosterEdits";
import { HeroCardShape, ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Card } from "../../components/ui/Card";
import { Footnote } from "../../components/ui/Footnote";
import { IconButton } from "../../components/ui/IconButton";
import { Section } from "../../components/ui/Section";
import { useRoster, useRosterEntryDetail } from "../../hooks/api/useRoster";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { useStudentNames } from "../../hooks/useStudentNames";
import type { ScreenProps } from "../../types/navigation";
import type { RosterEntry } from "../../types/roster";
import { isUnpaid } from "../../utils/billing/invoices";
import { getRosterEntryValues } from "../../utils/roster/edits";
import { ContactSection } from "./components/ContactSection";
import { DeleteEntryButton } from "./components/DeleteEntryButton";
import { DetailSections } from "./components/DetailSections";
import { FirstInvoiceOffer } from "./components/FirstInvoiceOffer";
import { HistorySection } from "./components/HistorySection";
import { NoteSection } from "./components/NoteSection";
import { ProfileCard } from "./components/ProfileCard";
import { ReceiveButton } from "./components/ReceiveButton";

const SKELETON = (
  <>
    <HeroCardShape bodyHeight={44} />
    <ListCardShape rowCount={3} />
  </>
);

/** The sections that need the entry to exist on the server. */
function RecordSections({ entry }: { entry: RosterEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Section title={t("rosterRecord.progress")}>
        <Card variant="list">
          <CalendarLinkRow
            onPress={() =>
              navigation.navigate("StudentAttendance", {
                rosterEntryId: entry.id,
                studentName: entry.name,
              })
            }
          />
          <StudentProgressLinks entry={entry} />
        </Card>
      </Section>
      <DetailSections entry={entry} />
    </>
  );
}

export function RosterEntryScreen({ navigation, route }: ScreenProps<"RosterEntry">) {
  const { t } = useTranslation();
  const { rosterEntryId } = route.params;
  const { hasPermission } = useCurrentAcademy();
  const { query, roster } = useRoster();
  const { formatStudentName } = useStudentNames();
  const entry = roster?.entries.find(({ id }) => id === rosterEntryId);
  // Started here so that it loads in parallel with the roster. DetailSections shares the result.
  useRosterEntryDetail(rosterEntryId, { isEnabled: !entry?.isLocalOnly });

  const oldestUnpaid = entry?.invoices.find(isUnpaid);
  const paymentDay = entry?.paymentDay ?? null;
  const openForm =
    entry && paymentDay !== null && hasPermission("manageRoster")
      ? () =>
          navigation.navigate("RosterEntryForm", {
            rosterEntryId,
            savedValues: getRosterEntryValues({ ...entry, paymentDay }),
          })
      : undefined;
  const editButton = openForm && (
    <IconButton icon="create-outline" label={t("roster.form.edit")} onPress={openForm} />
  );

  return (
    <StackScreen
      title={
        entry
          ? t("roster.entry.namedTitle", { name: formatStudentName(entry.id, entry.name) })
          : t("roster.entry.title")
      }
      actions={editButton}
      footer={oldestUnpaid && <ReceiveButton invoice={oldestUnpaid} />}
    >
      <ScrollContent onRefresh={invalidateAccountQueries}>
        <RefusedRosterEdits />
        <QueryContent query={query} skeleton={SKELETON}>
          {({ classes }) =>
            entry ? (
              <>
                <ProfileCard entry={entry} classes={classes} />
                <FirstInvoiceOffer entry={entry} />
                <ContactSection contacts={entry.contacts} onAdd={openForm} />
                {entry.note !== null && <NoteSection note={entry.note} />}
                <HistorySection entry={entry} classes={classes} />
                {entry.isLocalOnly ? (
                  <Footnote>{t("roster.entry.localOnly")}</Footnote>
                ) : (
                  <RecordSections entry={entry} />
                )}
                {hasPermission("manageRoster") && <DeleteEntryButton entry={entry} />}
              </>
            ) : (
              <MissingEntryState />
            )
          }
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
