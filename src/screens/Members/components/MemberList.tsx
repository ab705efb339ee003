import { useNavigation } from "@react-navigation/native";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { formatRemainingTime } from "../../../components/codes/formatRemainingTime";
import { AcademyRoleTag } from "../../../components/members/AcademyRoleTag";
import { Avatar } from "../../../components/ui/Avatar";
import { Card } from "../../../components/ui/Card";
import { Footnote } from "../../../components/ui/Footnote";
import { ListRow } from "../../../components/ui/ListRow";
import { Tag } from "../../../components/ui/Tag";
import { useNow } from "../../../hooks/time/useNow";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { useRecordSheet } from "../../../hooks/useRecordSheet";
import { describeMemberAccess } from "../../../utils/members";
import { InviteSheet } from "./InviteSheet";

export function MemberList({ members, invites }: Omit<Schemas["MemberList"], "classes">) {
  const { t } = useTranslation();
  const now = useNow();
  const inviteSheet = useRecordSheet<Schemas["MemberInvite"]>();

  return (
    <>
      <Card variant="list">
        {members.map((member, index) => (
          <MemberRow key={member.id} member={member} toneIndex={index} />
        ))}
        {invites.map((invite, index) => (
          <ListRow
            key={invite.id}
            leading={<Avatar name={invite.name} toneIndex={members.length + index} />}
            title={invite.name}
            caption={t("members.invite.sent", {
              remainingTime: formatRemainingTime(
                Math.max(0, differenceInSeconds(invite.expiresAt, now)),
              ),
            })}
            trailing={<Tag tone="neutral" label={t("members.invite.waiting")} />}
            onPress={() => inviteSheet.open(invite)}
          />
        ))}
      </Card>
      {members.length + invites.length === 1 && <Footnote>{t("members.aloneHint")}</Footnote>}
      {inviteSheet.record && (
        <InviteSheet key={inviteSheet.key} invite={inviteSheet.record} {...inviteSheet.props} />
      )}
    </>
  );
}

function MemberRow({ member, toneIndex }: { member: Schemas["Member"]; toneIndex: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPermission } = useCurrentAcademy();
  const { name, role, isCurrentUser } = member;
  const isEditable = role !== "owner" && hasPermission("manageMembers");

  return (
    <ListRow
      leading={<Avatar name={name} toneIndex={toneIndex} />}
      title={isCurrentUser ? t("members.currentUser", { name }) : name}
      caption={describeMemberAccess(member)}
      trailing={<AcademyRoleTag academyRole={role} />}
      onPress={
        isEditable
          ? () => navigation.navigate("MemberForm", { member: { ...member, role } })
          : undefined
      }
    />
  );
}
