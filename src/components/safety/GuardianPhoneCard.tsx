import { useTranslation } from "react-i18next";
import { useProfile, useSaveProfile } from "../../hooks/api/useProfile";
import { useSheet } from "../../hooks/useSheet";
import { ProfileSheet } from "../account/ProfileSheet";
import { AddPhoneCard } from "./AddPhoneCard";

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
        <AddPhoneCard
          title={t("safety.liveMap.addPhoneTitle")}
          caption={t("safety.liveMap.addPhoneMessage")}
          onPress={sheet.open}
        />
      )}
      <ProfileSheet {...sheet.props} profile={profile} onSave={saveProfile} />
    </>
  );
}
