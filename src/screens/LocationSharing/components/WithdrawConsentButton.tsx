import { useTranslation } from "react-i18next";
import { TextButton } from "../../../components/ui/TextButton";
import {
  useLocationSharingStatus,
  useWithdrawLocationConsent,
} from "../../../hooks/api/useLocationSharing";
import { showDialog } from "../../../state/dialog";
import { showSuccessToast } from "../../../state/toast";
import { formatInstant } from "../../../utils/dates";

export function WithdrawConsentButton() {
  const { t } = useTranslation();
  const consentedAt = useLocationSharingStatus().data?.consentedAt;
  const withdrawal = useWithdrawLocationConsent();
  if (!consentedAt) return null;

  const date = formatInstant(consentedAt, "fullDate");

  async function confirmAndWithdraw() {
    const isConfirmed = await showDialog({
      title: t("safety.consent.withdrawTitle"),
      message: t("safety.consent.withdrawMessage", { date }),
      confirmLabel: t("safety.consent.withdraw"),
      cancelLabel: t("safety.consent.keep"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await withdrawal.mutateAsync();
    showSuccessToast(t("safety.consent.withdrawn"));
  }

  return (
    <TextButton color="textMuted" label={t("safety.consent.manage")} onPress={confirmAndWithdraw} />
  );
}
