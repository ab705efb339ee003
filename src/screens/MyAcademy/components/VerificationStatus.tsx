import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { SupportContactCard } from "../../../components/account/SupportContactCard";
import { NotificationPrompt } from "../../../components/notifications/NotificationPrompt";
import { Banner } from "../../../components/ui/Banner";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { Column } from "../../../components/ui/Flex";
import { Section } from "../../../components/ui/Section";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { TextButton } from "../../../components/ui/TextButton";
import { useWithdrawVerification } from "../../../hooks/api/useMemberships";
import { showDialog } from "../../../state/dialog";
import { VerificationDetails } from "./VerificationDetails";
import { VerificationSteps } from "./VerificationSteps";

interface VerificationStatusProps {
  verification: Schemas["Verification"];
  reason: Schemas["VerificationReason"];
}

/** A pending or rejected verification. */
export function VerificationStatus({ verification, reason }: VerificationStatusProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withdrawVerification = useWithdrawVerification();
  const isPending = verification.status === "pending";
  const openForm = () => navigation.navigate("Verification");

  async function confirmAndWithdraw() {
    const isConfirmed = await showDialog({
      title: t("verification.withdrawTitle"),
      message: t("verification.withdrawMessage"),
      confirmLabel: t("verification.withdrawConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) await withdrawVerification.mutateAsync();
  }

  return (
    <>
      <Card variant="hero" gap="lg">
        <Column gap="sm" align="flex-start">
          <Tag
            icon={isPending ? "time" : "alert-circle"}
            tone={isPending ? "warning" : "danger"}
            label={t(`verification.status.${verification.status}`)}
          />
          <Text role="heading" variant="title">
            {t(`verification.reason.${reason}.title`)}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t(`verification.reason.${reason}.message`)}
          </Text>
        </Column>
        {verification.operatorNote !== null && (
          <Banner
            icon="chatbox-ellipses-outline"
            tone="neutral"
            message={verification.operatorNote}
          />
        )}
        {isPending ? (
          <VerificationSteps currentIndex={reason === "registryCheck" ? 1 : 2} />
        ) : (
          <Button label={t("verification.retry")} onPress={openForm} />
        )}
      </Card>
      {isPending ? (
        <NotificationPrompt reason="academy" />
      ) : (
        <Section title={t("support.rejectedVerification")}>
          <SupportContactCard />
        </Section>
      )}
      <Section
        title={t("verification.details")}
        action={isPending ? { label: t("common.edit"), onPress: openForm } : undefined}
      >
        <VerificationDetails verification={verification} />
      </Section>
      <TextButton
        color="dangerText"
        label={t("verification.withdraw")}
        onPress={confirmAndWithdraw}
      />
    </>
  );
}
