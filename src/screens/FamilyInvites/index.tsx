import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { QueryFallback } from "../../components/layout/QueryFallback";
import { StackScreen } from "../../components/layout/StackScreen";
import { StaleDataBanner } from "../../components/layout/StaleDataBanner";
import { VirtualSectionList } from "../../components/layout/VirtualSectionList";
import { OptionSheet } from "../../components/overlays/OptionSheet";
import { HeroCardShape, ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { useRoster } from "../../hooks/api/useRoster";
import { useRosterInvites } from "../../hooks/api/useRosterLinks";
import { useIsOnline } from "../../hooks/device/useIsOnline";
import { useNow } from "../../hooks/time/useNow";
import { useRecordSheet } from "../../hooks/useRecordSheet";
import { formatPhone } from "../../utils/phone";
import { listInvitees, type Invitee } from "../../utils/roster/invitees";
import { InviteeRow } from "./components/InviteeRow";
import { LinkedCountCard } from "./components/LinkedCountCard";
import { useInviteActions } from "./useInviteActions";

const SKELETON = (
  <>
    <HeroCardShape />
    <ListCardShape rowCount={5} />
  </>
);

export function FamilyInvitesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const now = useNow();
  const { query, roster } = useRoster();
  const inviteQuery = useRosterInvites();
  const { printSlips, sendInvite } = useInviteActions();
  const { record: selectedInvitee, ...contactSheet } = useRecordSheet<Invitee>();
  const invitees = useMemo(() => (roster ? listInvitees(roster, t) : []), [roster, t]);
  const linkedInvitees = invitees.filter(({ isLinked }) => isLinked);
  const unlinkedInvitees = invitees.filter(({ isLinked }) => !isLinked);
  const expiriesById = new Map(
    inviteQuery.data?.items.map(({ rosterEntryId, expiresAt }) => [rosterEntryId, expiresAt]),
  );

  async function chooseContact(invitee: Invitee) {
    if (invitee.guardianContacts.length > 1) contactSheet.open(invitee);
    else await sendInvite(invitee, invitee.guardianContacts[0]?.phone);
  }

  const footer = unlinkedInvitees.length > 0 && (
    <Button
      icon="print"
      label={t("familyInvites.print", { count: unlinkedInvitees.length })}
      disabled={!isOnline}
      onPress={() => printSlips(unlinkedInvitees)}
    />
  );

  return (
    <StackScreen title={t("familyInvites.title")} footer={footer}>
      <VirtualSectionList
        sections={[
          {
            id: "unlinked",
            title: t("familyInvites.unlinkedSection", { count: unlinkedInvitees.length }),
            items: unlinkedInvitees,
          },
          {
            id: "linked",
            title: t("familyInvites.linkedSection", { count: linkedInvitees.length }),
            items: linkedInvitees,
          },
        ]}
        renderItem={(invitee) => (
          <InviteeRow
            invitee={invitee}
            expiresAt={expiriesById.get(invitee.id)}
            now={now}
            onSend={() => chooseContact(invitee)}
          />
        )}
        header={
          invitees.length > 0 && (
            <>
              <StaleDataBanner query={query} />
              <LinkedCountCard linkedCount={linkedInvitees.length} totalCount={invitees.length} />
            </>
          )
        }
        emptyState={
          roster ? (
            <EmptyState
              title={t("familyInvites.emptyTitle")}
              message={t("familyInvites.emptyMessage")}
              action={{
                label: t("roster.form.add"),
                onPress: () => navigation.navigate("RosterEntryForm"),
              }}
            />
          ) : (
            <QueryFallback query={query} skeleton={SKELETON} />
          )
        }
        onRefresh={() => Promise.all([query.refetch(), inviteQuery.refetch()])}
      />
      {selectedInvitee && (
        <OptionSheet
          {...contactSheet.props}
          title={t("familyInvites.chooseContact")}
          options={selectedInvitee.guardianContacts.map(({ relation, phone }) => ({
            value: phone,
            label: t(`rosterRecord.contacts.relation.${relation}`),
            caption: formatPhone(phone),
          }))}
          value={null}
          onChange={(phone) => sendInvite(selectedInvitee, phone)}
        />
      )}
    </StackScreen>
  );
}
