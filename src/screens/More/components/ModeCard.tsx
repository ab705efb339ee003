import { useTranslation } from "react-i18next";
import { SettingsRow } from "../../../components/account/SettingsRow";
import { AcceptMemberInviteRow } from "../../../components/members/AcceptMemberInviteRow";
import { ModeSwitcherSheet } from "../../../components/members/ModeSwitcherSheet";
import { Card } from "../../../components/ui/Card";
import { useSheet } from "../../../hooks/useSheet";
import { useIsAdult } from "../../../state/session";

/** For an adult or a guest. */
export function ModeCard() {
  const { t } = useTranslation();
  const isAdult = useIsAdult();
  const switcherSheet = useSheet();

  return (
    <Card variant="list">
      {isAdult && (
        <SettingsRow
          icon="swap-horizontal"
          tone="primary"
          title={t("members.switcher.title")}
          onPress={switcherSheet.open}
        />
      )}
      <AcceptMemberInviteRow />
      <ModeSwitcherSheet {...switcherSheet.props} />
    </Card>
  );
}
