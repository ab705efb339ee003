import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { useTranslation } from "react-i18next";
import { formatRemainingTime } from "../../../components/codes/formatRemainingTime";
import { Avatar } from "../../../components/ui/Avatar";
import { Chip } from "../../../components/ui/Chip";
import { ListRow } from "../../../components/ui/ListRow";
import { Tag } from "../../../components/ui/Tag";
import { useIsOnline } from "../../../hooks/device/useIsOnline";
import type { Action } from "../../../hooks/useAction";
import type { Invitee } from "../../../utils/roster/invitees";

interface InviteeRowProps {
  invitee: Invitee;
  /** The expiry of the student's newest valid code. */
  expiresAt: string | undefined;
  now: Date;
  onSend: Action;
}

export function InviteeRow({ invitee, expiresAt, now, onSend }: InviteeRowProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { name, detail, guardianContacts } = invitee;
  const rowProps = { leading: <Avatar name={name} />, title: name };
  if (invitee.isLinked) {
    return (
      <ListRow
        {...rowProps}
        caption={detail}
        trailing={<Tag tone="success" icon="checkmark" label={t("familyInvites.linked")} />}
      />
    );
  }

  const channel = guardianContacts.length > 0 ? "text" : "share";
  const status = expiresAt
    ? t("familyInvites.pending", {
        time: formatRemainingTime(Math.max(0, differenceInSeconds(expiresAt, now))),
      })
    : guardianContacts
        .map(({ relation }) => t(`rosterRecord.contacts.relation.${relation}`))
        .join(", ");
  return (
    <ListRow
      {...rowProps}
      caption={`${detail} · ${status || t("familyInvites.noContact")}`}
      trailing={
        <Chip
          isCompact
          icon={channel === "text" ? "chatbubble-outline" : "share-outline"}
          label={t(`familyInvites.${channel}.action`)}
          aria-label={t(`familyInvites.${channel}.label`, { name, detail })}
          disabled={!isOnline}
          onPress={onSend}
        />
      }
    />
  );
}
