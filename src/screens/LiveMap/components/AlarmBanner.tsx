import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui/Banner";
import { TextButton } from "../../../components/ui/TextButton";
import { POLICE_PHONE_NUMBER } from "../../../constants/safety";
import { useDeviceServices } from "../../../services/DeviceServices";
import { formatInstant } from "../../../utils/dates";

export function AlarmBanner({ alarmAt }: { alarmAt: string }) {
  const { t } = useTranslation();
  const { systemApps } = useDeviceServices();
  return (
    <Banner
      icon="megaphone"
      tone="danger"
      message={t("safety.family.alarm", { time: formatInstant(alarmAt, "time") })}
      action={
        <TextButton
          icon="call"
          color="dangerText"
          label={POLICE_PHONE_NUMBER}
          aria-label={t("safety.callPolice")}
          onPress={() => systemApps.openDialer(POLICE_PHONE_NUMBER)}
        />
      }
    />
  );
}
