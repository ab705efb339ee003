import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui/Banner";
import { TextButton } from "../../../components/ui/TextButton";
import { formatInstant } from "../../../utils/dates";

export function AlarmBanner({ alarmAt, onOpen }: { alarmAt: string; onOpen: () => void }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="megaphone"
      tone="danger"
      message={t("safety.family.alarm", { time: formatInstant(alarmAt, "time") })}
      action={<TextButton color="dangerText" label={t("alarm.guardian.open")} onPress={onOpen} />}
    />
  );
}
