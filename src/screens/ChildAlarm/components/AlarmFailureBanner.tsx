import { useTranslation } from "react-i18next";
import { getErrorMessage, isTransientError } from "../../../api/errors";
import { Banner } from "../../../components/ui/Banner";

/** Has no retry button, because the screen polls. */
export function AlarmFailureBanner({ error }: { error: Error }) {
  const { t } = useTranslation();
  if (!isTransientError(error)) {
    return <Banner icon="alert-circle" message={getErrorMessage(error)} />;
  }
  return (
    <Banner
      icon="cloud-offline-outline"
      message={t("alarm.guardian.refreshFailed.title")}
      caption={t("alarm.guardian.refreshFailed.message")}
    />
  );
}
