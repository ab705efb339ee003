import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { StepHeading } from "../../../components/account/StepHeading";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { Footnote } from "../../../components/ui/Footnote";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { TextButton } from "../../../components/ui/TextButton";
import { ACADEMY_ROLE_TILES } from "../../../constants/members";
import { useAcceptMemberInvite } from "../../../hooks/api/useMembers";
import { showSuccessToast } from "../../../state/toast";
import { switchToAcademy } from "../../../sync/modeSync";
import { describeMemberAccess } from "../../../utils/members";

export type EnteredInvite = Schemas["MemberInvitePreview"] & { code: string };

export function ConfirmStep({ invite, onCancel }: { invite: EnteredInvite; onCancel: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const acceptance = useAcceptMemberInvite();

  async function joinAcademy() {
    const { academyId } = await acceptance.mutateAsync(invite.code);
    switchToAcademy(academyId);
    showSuccessToast(t("members.accept.done", { name: invite.academyName }));
    navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
  }

  return (
    <StackScreen
      actions={<TextButton label={t("members.accept.enterAnother")} onPress={onCancel} />}
      footer={<Button label={t("members.accept.submit")} onPress={joinAcademy} />}
    >
      <ScrollContent>
        <StepHeading
          title={t("members.accept.confirmTitle")}
          message={t("members.accept.confirmMessage")}
        />
        <Card variant="list">
          <ListRow
            leading={<IconTile icon="business" />}
            title={invite.academyName}
            caption={invite.academyAddress}
          />
          <ListRow
            leading={<IconTile {...ACADEMY_ROLE_TILES[invite.role]} />}
            title={t(`members.role.${invite.role}`)}
            caption={describeMemberAccess(invite)}
          />
          <ListRow
            leading={<IconTile icon="person" tone="success" />}
            title={invite.name}
            caption={t("members.accept.nameCaption")}
          />
        </Card>
        <Footnote icon="lock-closed-outline">{t("members.accept.privacy")}</Footnote>
      </ScrollContent>
    </StackScreen>
  );
}
