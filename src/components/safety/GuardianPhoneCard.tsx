import { useTranslation } from "react-i18next";
import { useProfile, useSaveProfile } from "../../hooks/api/useProfile";
import { useSheet } from "../../hooks/useSheet";
import { ProfileSheet } from "../account/ProfileSheet";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";

/** Asks for a missing phone number, without which the child's alarm cannot call this guardian. */
export function GuardianPhoneCard() {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  const saveProfile = useSaveProfile();
  const sheet = useSheet();
  if (!profile) return null;

  return (
    <>
      {profile.phone === null && (
        <Card variant="list">
          <ListRow
            leading={<IconTile icon="call" tone="success" />}
            title={t("safety.liveMap.addPhoneTitle")}
            caption={t("safety.liveMap.addPhoneMessage")}
            onPress={sheet.open}
          />
        </Card>
      )}
      <ProfileSheet {...sheet.props} profile={profile} onSave={saveProfile} />
    </>
  );
}
