import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui/Banner";
import { TextButton } from "../../../components/ui/TextButton";
import {
  useEndLocationShare,
  useLocationSharingStatus,
} from "../../../hooks/api/useLocationSharing";
import { useIsOnline } from "../../../hooks/device/useIsOnline";
import { useLocationShareStore, usePositionUpdateStore } from "../../../state/locationShare";

export function SharingNotices() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { share, stoppedShare } = useLocationShareStore();
  const { mode, hasSendFailed } = usePositionUpdateStore();
  const serverShare = useLocationSharingStatus().data?.activeShare;
  const ending = useEndLocationShare();

  if (share && (hasSendFailed || !isOnline)) {
    return <Banner icon="warning-outline" message={t("safety.sharing.sendFailed")} />;
  }
  if (mode === "background") {
    return (
      <Banner icon="lock-closed-outline" tone="success" message={t("safety.sharing.background")} />
    );
  }
  if (mode === "foreground") {
    return <Banner icon="phone-portrait-outline" message={t("safety.sharing.foreground")} />;
  }
  if (stoppedShare?.isConfirmed === false) {
    return <Banner icon="time-outline" message={t("safety.sharing.stopPending")} />;
  }
  if (!share && serverShare && serverShare.id !== stoppedShare?.id) {
    return (
      <Banner
        icon="phone-portrait-outline"
        message={t("safety.sharing.notSending")}
        action={
          <TextButton
            color="warningText"
            label={t("safety.sharing.turnOff")}
            onPress={() => ending.mutateAsync(serverShare.id)}
          />
        }
      />
    );
  }
  return null;
}
