import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { InviteRows } from "../../../components/codes/InviteRows";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { TextButton } from "../../../components/ui/TextButton";
import {
  useIssueRosterInvite,
  useRevokeRosterInvite,
  useUnlinkRosterEntry,
} from "../../../hooks/api/useRosterLinks";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { showDialog } from "../../../state/dialog";
import type { RosterEntry } from "../../../types/roster";
import { createInviteMessage } from "../../../utils/roster/inviteLinks";

interface FamilySectionProps {
  entry: RosterEntry;
  detail: Schemas["RosterEntryDetail"];
}

export function FamilySection({ entry, detail: { family, inviteExpiresAt } }: FamilySectionProps) {
  const { t } = useTranslation();
  const academy = useCurrentAcademy();
  const codeRequest = useIssueRosterInvite();
  const revocation = useRevokeRosterInvite();
  const unlinking = useUnlinkRosterEntry();
  const path = { academyId: academy.id, rosterEntryId: entry.id };

  async function confirmAndUnlink() {
    const isConfirmed = await showDialog({
      title: t("roster.family.unlinkTitle"),
      message: t("roster.family.unlinkMessage"),
      confirmLabel: t("roster.family.unlink"),
      isDestructive: true,
    });
    if (isConfirmed) await unlinking.mutateAsync(path);
  }

  return (
    <Section title={t("roster.family.title")}>
      <Card variant="list">
        {family ? (
          <ListRow
            leading={<IconTile icon="people" tone="success" />}
            title={family.guardianName}
            caption={t("roster.family.linkedChild", { childName: family.childName })}
            trailing={
              <TextButton
                label={t("roster.family.unlink")}
                color="dangerText"
                onPress={confirmAndUnlink}
              />
            }
          />
        ) : (
          <InviteRows
            expiresAt={inviteExpiresAt}
            title={t("roster.family.invite")}
            caption={t("roster.family.inviteCaption")}
            pendingCaption={t("familyInvites.keepsEarlierCodes")}
            instruction={t("roster.family.instruction", { name: entry.name })}
            warning={t("roster.family.warning")}
            createShareMessage={(code) =>
              createInviteMessage({ academyName: academy.name, name: entry.name, code })
            }
            requestCode={() => codeRequest.mutateAsync(path)}
            revokeCode={() => revocation.mutateAsync(path)}
          />
        )}
      </Card>
    </Section>
  );
}
