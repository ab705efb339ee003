import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { EmptyState } from "../../../components/ui/EmptyState";
import { Footnote } from "../../../components/ui/Footnote";
import { Section } from "../../../components/ui/Section";
import { useRevokeSession } from "../../../hooks/api/useSessions";
import { showDialog } from "../../../state/dialog";
import { showSuccessToast } from "../../../state/toast";
import { PhoneCard } from "./PhoneCard";

export function OtherPhonesSection({ devices }: { devices: Schemas["SignedInDevice"][] }) {
  const { t } = useTranslation();
  const revocation = useRevokeSession();

  async function confirmAndRevoke(sessionId: string, name: string) {
    const isConfirmed = await showDialog({
      title: t("signedInPhones.signOutTitle", { name }),
      message: t("signedInPhones.signOutMessage"),
      confirmLabel: t("account.signOut.action"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revocation.mutateAsync(sessionId);
    showSuccessToast(t("signedInPhones.signedOut"));
  }

  if (devices.length === 0) {
    return (
      <EmptyState
        title={t("signedInPhones.emptyTitle")}
        message={t("signedInPhones.emptyMessage")}
      />
    );
  }
  return (
    <Section title={t("signedInPhones.otherPhones")}>
      {devices.map((device) => (
        <PhoneCard
          key={device.id}
          device={device}
          onSignOut={(name) => confirmAndRevoke(device.id, name)}
        />
      ))}
      <Footnote icon="lock-closed-outline">{t("signedInPhones.note")}</Footnote>
    </Section>
  );
}
