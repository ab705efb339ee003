import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TabScreen } from "../../components/layout/TabScreen";
import { AcceptMemberInviteRow } from "../../components/members/AcceptMemberInviteRow";
import { SafetyTools } from "../../components/safety/SafetyTools";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Column } from "../../components/ui/Flex";
import { Mascot } from "../../components/ui/Mascot";
import { Section } from "../../components/ui/Section";
import { Text } from "../../components/ui/Text";
import { RoleFeatures } from "./components/RoleFeatures";

export function GuestHomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <TabScreen title={t("tabs.MyFamily")} subtitle={t("family.guest.subtitle")}>
      <ScrollContent>
        <Card variant="hero" gap="lg">
          <Column gap="xs" align="center">
            <Mascot size={104} />
            <Text role="heading" variant="title" align="center">
              {t("family.guest.title")}
            </Text>
            <Text variant="secondary" color="textMuted" align="center">
              {t("family.guest.message")}
            </Text>
          </Column>
          <Column gap="sm">
            <Button label={t("common.signIn")} onPress={() => navigation.navigate("SignIn")} />
            <Button
              variant="dashed"
              label={t("family.guest.pairStudent")}
              onPress={() => navigation.navigate("PairStudent")}
            />
          </Column>
        </Card>
        <SafetyTools />
        <Section title={t("family.guest.featuresTitle")}>
          <RoleFeatures />
        </Section>
        <Section title={t("family.invitesTitle")}>
          <Card variant="list">
            <AcceptMemberInviteRow />
          </Card>
        </Section>
      </ScrollContent>
    </TabScreen>
  );
}
