import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Avatar } from "../../../components/ui/Avatar";
import { Banner } from "../../../components/ui/Banner";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { useCancelOwnershipTransfer } from "../../../hooks/api/useOwnership";
import { showDialog } from "../../../state/dialog";
import { formatInstant } from "../../../utils/dates";

export function SuccessorCard({ successor }: { successor: Schemas["Successor"] }) {
  const { t } = useTranslation();
  const cancelTransfer = useCancelOwnershipTransfer();
  const { displayName, namedAt, isVerificationPending } = successor;

  async function confirmAndCancel() {
    const isConfirmed = await showDialog({
      title: t("ownership.transfer.cancelTitle"),
      message: t("ownership.transfer.cancelMessage"),
      confirmLabel: t("ownership.transfer.cancelConfirm"),
      cancelLabel: t("common.close"),
      isDestructive: true,
    });
    if (isConfirmed) await cancelTransfer.mutateAsync();
  }

  return (
    <Card variant="hero" gap="lg">
      <Row gap="md">
        <Avatar name={displayName} size={56} />
        <Column fill>
          <Text role="heading" variant="title">
            {displayName}
          </Text>
          <Text variant="caption" color="textMuted">
            {t("ownership.transfer.namedAt", { time: formatInstant(namedAt, "monthDayTime") })}
          </Text>
        </Column>
      </Row>
      <Banner
        icon="time"
        message={t(`ownership.transfer.${isVerificationPending ? "inReview" : "waiting"}`)}
        caption={t("ownership.transfer.waitingCaption")}
      />
      <Button
        variant="dashed"
        tone="danger"
        label={t("ownership.transfer.cancel")}
        onPress={confirmAndCancel}
      />
    </Card>
  );
}
