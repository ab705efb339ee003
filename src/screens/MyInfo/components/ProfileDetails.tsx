import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { ProfileSheet } from "../../../components/account/ProfileSheet";
import { SettingsRow } from "../../../components/account/SettingsRow";
import { OptionSheet } from "../../../components/overlays/OptionSheet";
import { RegionSheet } from "../../../components/regions/RegionSheet";
import { Avatar } from "../../../components/ui/Avatar";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { TextButton } from "../../../components/ui/TextButton";
import { ROLE_TILES, ROLES } from "../../../constants/account";
import { useSaveProfile } from "../../../hooks/api/useProfile";
import { useSheet } from "../../../hooks/useSheet";
import { useSession } from "../../../state/session";
import { switchMode } from "../../../sync/modeSync";
import { formatRegion, type Region } from "../../../utils/directory/regions";
import { formatPhone } from "../../../utils/phone";

export function ProfileDetails({ profile }: { profile: Schemas["Profile"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveChanges = useSaveProfile();
  const profileSheet = useSheet();
  const roleSheet = useSheet();
  const regionSheet = useSheet();
  const { displayName, email, phone, neighborhood } = profile;
  // The session has a switch of mode before the server does.
  const currentRole = useSession()?.role ?? profile.role;

  async function changeRole(role: Schemas["Role"]) {
    if (role === "student" || currentRole === "student") await saveChanges({ role });
    else switchMode(role);
  }

  async function saveNeighborhood({ sido, sigungu = "", dong }: Region) {
    if (sido && dong) await saveChanges({ neighborhood: { sido, sigungu, dong } });
  }

  return (
    <>
      <Card variant="hero">
        <Row gap="md">
          <Avatar name={displayName} size={60} />
          <Column fill>
            <Text variant="title" numberOfLines={2}>
              {displayName}
            </Text>
            {email === null && (
              <Text variant="secondary" color="textMuted">
                {t("account.signedInByPairing")}
              </Text>
            )}
          </Column>
          <TextButton label={t("common.edit")} onPress={profileSheet.open} />
        </Row>
      </Card>
      <Card variant="list">
        {email !== null && (
          <SettingsRow
            icon="mail"
            title={t("signIn.email.label")}
            caption={email}
            onPress={() => navigation.navigate("ChangeEmail")}
          />
        )}
        <SettingsRow
          {...ROLE_TILES[currentRole]}
          title={t("account.role")}
          caption={t(`domain.role.${currentRole}`)}
          onPress={email === null ? undefined : roleSheet.open}
        />
        <SettingsRow
          icon="call"
          tone="success"
          title={t("account.phone")}
          caption={phone ? formatPhone(phone) : t("account.notSet")}
          onPress={profileSheet.open}
        />
        {currentRole !== "student" && (
          <SettingsRow
            icon="home"
            tone="accent"
            title={t("account.neighborhood")}
            caption={neighborhood ? formatRegion(neighborhood) : t("account.neighborhoodHint")}
            onPress={regionSheet.open}
          />
        )}
      </Card>
      <ProfileSheet {...profileSheet.props} profile={profile} onSave={saveChanges} />
      <OptionSheet
        {...roleSheet.props}
        title={t("account.role")}
        options={ROLES.map((role) => ({
          value: role,
          label: t(`domain.role.${role}`),
          caption: t(`account.roleCaption.${role}`),
        }))}
        value={currentRole}
        onChange={changeRole}
      />
      <RegionSheet
        {...regionSheet.props}
        isDongRequired
        title={t("account.neighborhood")}
        value={neighborhood ?? {}}
        onChange={saveNeighborhood}
      />
    </>
  );
}
