import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Mascot } from "../../../components/ui/Mascot";
import { Text } from "../../../components/ui/Text";

export function GuestCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card variant="hero" gap="lg">
      <Row gap="md">
        <Mascot size={68} />
        <Column fill gap="xs">
          <Text variant="heading">{t("more.guestTitle")}</Text>
          <Text variant="secondary" color="textMuted">
            {t("more.guestMessage")}
          </Text>
        </Column>
      </Row>
      <Button label={t("common.signIn")} onPress={() => navigation.navigate("SignIn")} />
    </Card>
  );
}
