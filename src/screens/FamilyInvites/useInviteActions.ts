import { useTranslation } from "react-i18next";
import { useIssueRosterInvites } from "../../hooks/api/useRosterLinks";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { useDeviceServices } from "../../services/DeviceServices";
import { showErrorToast } from "../../state/toast";
import { createSlipsPdf } from "../../utils/roster/createSlipsPdf";
import type { Invitee } from "../../utils/roster/invitees";
import { createInviteMessage } from "../../utils/roster/inviteLinks";

export function useInviteActions() {
  const { t } = useTranslation();
  const { name: academyName } = useCurrentAcademy();
  const { pdf, systemApps } = useDeviceServices();
  const { mutateAsync: issueInvites } = useIssueRosterInvites();

  /** Orders the slips by class, in which they are handed out. */
  async function printSlips(invitees: Invitee[]) {
    const { items } = await issueInvites(invitees.map(({ id }) => id));
    const invitesById = new Map(items.map((invite) => [invite.rosterEntryId, invite]));
    const slips = [...invitees]
      .sort((first, second) => first.classText.localeCompare(second.classText))
      .flatMap(({ id, name, detail }) => {
        const invite = invitesById.get(id);
        return invite ? [{ ...invite, name, detail }] : [];
      });
    if (slips.length === 0) showErrorToast(t("familyInvites.alreadyLinked"));
    else await pdf.share(await createSlipsPdf(academyName, slips));
  }

  /** Without `phone`, opens the share sheet. */
  async function sendInvite({ id, name }: Invitee, phone: string | undefined) {
    const [invite] = (await issueInvites([id])).items;
    if (!invite) {
      showErrorToast(t("familyInvites.alreadyLinked"));
      return;
    }
    const message = createInviteMessage({ academyName, name, code: invite.code });
    await (phone ? systemApps.openTextMessage(phone, message) : systemApps.shareText(message));
  }

  return { printSlips, sendInvite };
}
