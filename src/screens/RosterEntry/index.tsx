import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { invalidateAccountQueries } from "../../cache/queryClient";
import { CalendarLinkCard } from "../../components/attendance/CalendarLinkCard";
import { StudentProgressLinks } from "../../components/grades/StudentProgressLinks";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { RefusedRosterEdits } from "../../components/roster/RefusedRosterEdits";
import { HeroCardShape, ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { EmptyState } from "../../components/ui/EmptyState";
import { Footnote } from "../../components/ui/Footnote";
import { IconButton } from "../../components/ui/IconButton";
import { useRoster, useRosterEntryDetail } from "../../hooks/api/useRoster";
import type { ScreenProps } from "../../types/navigation";
import type { RosterEntry } from "../../types/roster";
import { getRosterEntryValues } from "../../utils/roster/edits";
import { DeleteEntryButton } from "./components/DeleteEntryButton";
import { DetailSections } from "./components/DetailSections";
import { ProfileCard } from "./components/ProfileCard";

const SKELETON = (
  <>
    <HeroCardShape bodyHeight={44} />
    <ListCardShape rowCount={3} />
  </>
);

/** The sections that need the entry to exist on the server. */
function RecordSections({ entry }: { entry: RosterEntry }) {
  const navigation = useNavigation();
  return (
    <>
      <CalendarLinkCard
        onPress={() =>
          navigation.navigate("StudentAttendance", {
            rosterEntryId: entry.id,
            studentName: entry.name,
          })
        }
      />
      <StudentProgressLinks entry={entry} />
      <DetailSections entry={entry} />
    </>
  );
}

export function RosterEntryScreen({ navigation, route }: ScreenProps<"RosterEntry">) {
  const { t } = useTranslation();
  const { rosterEntryId } = route.params;
  const { query, roster } = useRoster();
  const entry = roster?.entries.find(({ id }) => id === rosterEntryId);
  // Started here so that it loads in parallel with the roster. DetailSections shares the result.
  useRosterEntryDetail(rosterEntryId, { isEnabled: !entry?.isLocalOnly });

  const paymentDay = entry?.paymentDay ?? null;
  const editButton = entry && paymentDay !== null && (
    <IconButton
      icon="create-outline"
      label={t("roster.form.edit")}
      onPress={() =>
        navigation.navigate("RosterEntryForm", {
          rosterEntryId,
          savedValues: getRosterEntryValues({ ...entry, paymentDay }),
        })
      }
    />
  );

  return (
    <StackScreen title={t("roster.entry.title")} actions={editButton}>
      <ScrollContent onRefresh={invalidateAccountQueries}>
        <RefusedRosterEdits />
        <QueryContent query={query} skeleton={SKELETON}>
          {({ classes }) =>
            entry ? (
              <>
                <ProfileCard entry={entry} classes={classes} />
                {entry.isLocalOnly ? (
                  <Footnote>{t("roster.entry.localOnly")}</Footnote>
                ) : (
                  <RecordSections entry={entry} />
                )}
                <DeleteEntryButton entry={entry} />
              </>
            ) : (
              <EmptyState
                title={t("roster.entry.missingTitle")}
                message={t("roster.entry.missingMessage")}
                action={{ label: t("common.confirm"), onPress: () => navigation.goBack() }}
              />
            )
          }
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
