import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { Column } from "../../../components/ui/Flex";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { TextButton } from "../../../components/ui/TextButton";
import { useMemberships } from "../../../hooks/api/useMemberships";
import { useDeclineOwnershipOffer, useOwnershipOffer } from "../../../hooks/api/useOwnership";
import { showDialog } from "../../../state/dialog";

/** Shown to the member whom the owner named, until their verification's own status replaces it. */
export function OwnershipOfferCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offer = useOwnershipOffer();
  const verification = useMemberships().data?.verification;
  const declineOffer = useDeclineOwnershipOffer();
  if (!offer || verification?.academyId === offer.academy.id) return null;
  const { academy, ownerName } = offer;

  async function confirmAndDecline() {
    const isConfirmed = await showDialog({
      title: t("ownership.offer.declineTitle"),
      message: t("ownership.offer.declineMessage"),
      confirmLabel: t("ownership.offer.declineConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) await declineOffer.mutateAsync(academy.id);
  }

  return (
    <Card variant="hero" gap="md">
      <Column gap="sm" align="flex-start">
        <Tag icon="key" tone="secondary" label={t("ownership.offer.tag")} />
        <Text role="heading" variant="title">
          {t("ownership.offer.title")}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t("ownership.offer.message", { ownerName, academyName: academy.name })}
        </Text>
      </Column>
      <Column>
        <Button
          label={t("ownership.offer.accept")}
          onPress={() => navigation.navigate("Verification", { academy })}
        />
        <TextButton
          color="textMuted"
          label={t("ownership.offer.decline")}
          onPress={confirmAndDecline}
        />
      </Column>
    </Card>
  );
}
