import { setStringAsync as copyToClipboard } from "expo-clipboard";
import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { useSupportContact } from "../../hooks/api/useSupportContact";
import { useDeviceServices } from "../../services/DeviceServices";
import { showErrorToast, showSuccessToast } from "../../state/toast";
import { SectionFallback } from "../layout/SectionFallback";
import { ListCardShape } from "../skeletons/SkeletonShapes";
import { Card } from "../ui/Card";
import { SettingsRow } from "./SettingsRow";

export function SupportContactCard() {
  const { t } = useTranslation();
  const { systemApps } = useDeviceServices();
  const query = useSupportContact();
  if (!query.data)
    return <SectionFallback query={query} skeleton={<ListCardShape rowCount={2} />} />;
  const { email } = query.data;

  async function openMailApp() {
    const subject = t("support.subject", { version: Constants.expoConfig?.version });
    try {
      await systemApps.openUrl(`mailto:${email}?subject=${encodeURIComponent(subject)}`);
    } catch {
      showErrorToast(t("support.noMailApp"));
    }
  }

  async function copyAddress() {
    await copyToClipboard(email);
    showSuccessToast(t("support.copied"));
  }

  return (
    <Card variant="list">
      <SettingsRow
        icon="mail"
        tone="primary"
        title={t("support.write")}
        caption={email}
        onPress={openMailApp}
      />
      <SettingsRow icon="copy" title={t("support.copy")} hasChevron={false} onPress={copyAddress} />
    </Card>
  );
}
