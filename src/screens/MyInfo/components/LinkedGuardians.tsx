import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { SettingsRow } from "../../../components/account/SettingsRow";
import { Avatar } from "../../../components/ui/Avatar";
import { Card } from "../../../components/ui/Card";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { useEndOwnPairing } from "../../../hooks/api/useLinking";
import { showDialog } from "../../../state/dialog";
import { formatPhone } from "../../../utils/phone";

export function LinkedGuardians({ profile }: { profile: Schemas["Profile"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unpairing = useEndOwnPairing();
  const isPaired = profile.guardians.length > 0;
  // Without a mail address, unpairing deletes the account, which has its own screen.
  const canUnpair = isPaired && profile.email !== null;

  async function confirmAndUnpair() {
    const isConfirmed = await showDialog({
      title: t("linking.phone.unpairTitle"),
      message: t("account.unpairMessage"),
      confirmLabel: t("linking.phone.unpair"),
      isDestructive: true,
    });
    if (isConfirmed) await unpairing.mutateAsync();
  }

  return (
    <Section
      title={t("account.linkedGuardians")}
      action={
        canUnpair
          ? { label: t("linking.phone.unpair"), color: "textMuted", onPress: confirmAndUnpair }
          : undefined
      }
    >
      <Card variant="list">
        {profile.guardians.map(({ id, displayName, phone }) => (
          <ListRow
            key={id}
            leading={<Avatar name={displayName} size={36} />}
            title={displayName}
            caption={phone ? formatPhone(phone) : undefined}
          />
        ))}
        {!isPaired && (
          <SettingsRow
            icon="qr-code"
            tone="primary"
            title={t("account.pairWithGuardian")}
            onPress={() => navigation.navigate("PairStudent")}
          />
        )}
      </Card>
    </Section>
  );
}
